import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api';
import { ConfirmDialog, type IconName, ListRow } from '@/components';

interface DestructiveRowProps {
  icon: IconName;
  label: string;
  dialog: { title: string; message: string; confirmLabel: string };
  /** Its success must remove the screen, which is what closes the dialog. */
  mutation: UseMutationResult<unknown, Error, void>;
}

/** A row that runs `mutation` after confirmation, and shows a failure in the dialog. */
export function DestructiveRow({
  icon,
  label,
  dialog,
  mutation,
}: DestructiveRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog(): void {
    setIsConfirming(false);
    mutation.reset();
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        tone="danger"
        chevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        {...dialog}
        destructive
        visible={isConfirming}
        loading={mutation.isPending}
        error={mutation.error ? getErrorMessage(mutation.error) : undefined}
        onConfirm={mutation.mutate}
        onCancel={closeDialog}
      />
    </>
  );
}
