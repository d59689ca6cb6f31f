import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components';
import { useCurrentLeague } from '@/features/shell';

import { getDisabledReason, listMemberActions, MEMBER_ACTIONS, type MemberAction } from './actions';
import { formatMembership } from './labels';
import { MemberActionDialog } from './MemberActionDialog';
import type { Member } from './queries';

interface MemberActionsProps {
  /** The menu is visible while this is defined. */
  member: Member | undefined;
  organizerCount: number;
  onClose: () => void;
}

/** A member's menu, and the dialog that confirms the action chosen in it. */
export function MemberActions({
  member,
  organizerCount,
  onClose,
}: MemberActionsProps): ReactElement {
  const { t } = useTranslation();
  const ownPlayerId = useCurrentLeague().playerId;
  const [selection, setSelection] = useState<{ member: Member; action: MemberAction }>();
  return (
    <>
      {member && (
        <ActionSheet
          visible
          title={member.displayName}
          subtitle={formatMembership(member)}
          actions={listMemberActions(member, ownPlayerId).map((action) => ({
            label: t(`members.${action}.action`),
            icon: MEMBER_ACTIONS[action].icon,
            destructive: MEMBER_ACTIONS[action].destructive,
            disabledReason: getDisabledReason(action, member, organizerCount),
            onPress: () => setSelection({ member, action }),
          }))}
          onClose={onClose}
        />
      )}
      {selection && <MemberActionDialog {...selection} onClose={() => setSelection(undefined)} />}
    </>
  );
}
