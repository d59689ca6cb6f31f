import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';

import { getErrorMessage } from '@/api';
import { ConfirmDialog } from '@/components';

export interface MutationDialogProps extends Omit<
  ComponentProps<typeof ConfirmDialog>,
  'loading' | 'error'
> {
  /** The mutation that `onConfirm` starts. It needs `meta.skipErrorToast`. */
  mutation: Pick<UseMutationResult, 'isPending' | 'error' | 'reset'>;
}

/** A ConfirmDialog that shows the progress of `mutation`, and its failure until it is cancelled. */
export function MutationDialog({
  mutation,
  onCancel,
  ...dialogProps
}: MutationDialogProps): ReactElement {
  function handleCancel(): void {
    mutation.reset();
    onCancel();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      loading={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onCancel={handleCancel}
    />
  );
}
