import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, showToast } from '@/components';
import { useDevice } from '@/device';

interface ShareImageSheetProps {
  visible: boolean;
  title: string;
  fileName: string;
  onClose: () => void;
  /** The content of the image. */
  children: ReactNode;
}

/**
 * Previews `children` and shares them as a PNG. The preview itself is captured, because iOS can
 * return a blank image for a view that is off screen.
 */
export function ShareImageSheet({
  fileName,
  children,
  ...sheetProps
}: ShareImageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { shareView } = useDevice();
  const imageRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage(): Promise<void> {
    setIsSharing(true);
    try {
      await shareView(fileName, imageRef);
      sheetProps.onClose();
    } catch {
      showToast(t('sharing.failed'), 'error');
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <Button
          icon="share-outline"
          label={t('sharing.shareImage')}
          loading={isSharing}
          onPress={() => void shareImage()}
        />
      }
    >
      {/* The corners are rounded outside the captured view, so the PNG has no transparent pixels. */}
      <View className="overflow-hidden rounded-2xl border border-border">
        <View ref={imageRef} collapsable={false} className="bg-background">
          {children}
        </View>
      </View>
    </BottomSheet>
  );
}
