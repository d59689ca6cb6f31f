import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ContentSizedScrollView } from '../layout/ContentSizedScrollView';
import { DiscardDialog } from './DiscardDialog';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';

export interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen and does not scroll, for content that has its own list. */
  fullHeight?: boolean;
  /** Asks before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean;
  /** Mounted only while the sheet is visible. */
  children: ReactNode;
}

export function BottomSheet({
  visible,
  title,
  subtitle,
  onClose,
  footer,
  fullHeight = false,
  hasUnsavedChanges = false,
  children,
}: BottomSheetProps): ReactElement | null {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  function discardChanges(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  if (!visible) return null;
  return (
    <Overlay title={title} onDismiss={requestClose}>
      <SheetPanel
        title={title}
        subtitle={subtitle}
        fullHeight={fullHeight}
        onDismiss={requestClose}
      >
        {fullHeight ? (
          <View className="flex-1 gap-3 px-4 pt-2">{children}</View>
        ) : (
          <ContentSizedScrollView contentContainerClassName="gap-4 px-4 pb-4 pt-2">
            {children}
          </ContentSizedScrollView>
        )}
        {footer ? (
          <View className="gap-2.5 border-t border-border px-4 py-2.5">{footer}</View>
        ) : null}
      </SheetPanel>
      <DiscardDialog
        visible={isConfirmingDiscard}
        onConfirm={discardChanges}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Overlay>
  );
}
