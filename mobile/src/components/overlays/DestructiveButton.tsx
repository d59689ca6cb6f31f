import { type ComponentProps, type ReactElement, useState } from 'react';

import { Button } from '../Button';
import { ConfirmDialog } from './ConfirmDialog';

interface DestructiveButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'icon' | 'disabledReason' | 'className'
> {
  dialog: Pick<
    ComponentProps<typeof ConfirmDialog>,
    'title' | 'message' | 'confirmLabel' | 'loading'
  >;
  onConfirm: (closeDialog: () => void) => void;
}

/** A button that asks for confirmation in a dialog before it calls `onConfirm`. */
export function DestructiveButton({
  dialog,
  onConfirm,
  ...buttonProps
}: DestructiveButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <>
      <Button {...buttonProps} variant="danger" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        {...dialog}
        destructive
        visible={isConfirming}
        onConfirm={() => onConfirm(closeDialog)}
        onCancel={closeDialog}
      />
    </>
  );
}
