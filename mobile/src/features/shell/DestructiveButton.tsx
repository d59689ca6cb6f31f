import { type ComponentProps, type ReactElement, useState } from 'react';

import { Button } from '@/components';

import { MutationDialog, type MutationDialogProps } from './MutationDialog';

interface DestructiveButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'icon' | 'disabledReason' | 'className'
> {
  dialog: Pick<MutationDialogProps, 'title' | 'message' | 'confirmLabel' | 'mutation'>;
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
      <MutationDialog
        {...dialog}
        destructive
        visible={isConfirming}
        onConfirm={() => onConfirm(closeDialog)}
        onCancel={closeDialog}
      />
    </>
  );
}
