import type { ReactElement, ReactNode } from 'react';

import type { ButtonAction } from '../Button';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';
import { BottomSheet, type SheetProps } from './BottomSheet';

export interface SheetAction extends ButtonAction {
  description?: string;
  destructive?: boolean;
  /** Disables the action and replaces its description. */
  disabledReason?: string;
}

interface ActionSheetProps extends SheetProps {
  actions: readonly SheetAction[];
  /** Shown above the actions. */
  children?: ReactNode;
}

/** A menu in a sheet. Pressing an action calls `onClose`, then the action's `onPress`. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      {children}
      <ListCard>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.disabledReason ?? action.description}
            icon={action.icon}
            tone={action.destructive ? 'danger' : 'default'}
            chevron={false}
            disabled={action.disabledReason !== undefined}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
