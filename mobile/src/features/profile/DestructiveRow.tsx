import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { type IconName, ListRow } from '@/components';
import { MutationDialog } from '@/features/shell';

interface DestructiveRowProps {
  icon: IconName;
  label: string;
  dialog: { title: string; message: string; confirmLabel: string };
  /** Its success must remove the screen, which is what closes the dialog. */
  mutation: UseMutationResult<unknown, Error, void>;
}

/** A row that runs `mutation` after confirmation. */
export function DestructiveRow({
  icon,
  label,
  dialog,
  mutation,
}: DestructiveRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        tone="danger"
        chevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <MutationDialog
        {...dialog}
        destructive
        visible={isConfirming}
        mutation={mutation}
        onConfirm={mutation.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
