import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar, Badge, Icon, Text } from '@/components';
import { useCurrentLeague } from '@/features/shell';

import { formatMembership } from './labels';
import type { Member } from './queries';

function ActivityBadge({ member }: { member: Member }): ReactElement | null {
  const { t } = useTranslation();
  if (!member.active) {
    return (
      <Badge className="mt-1.5" label={t(member.removed ? 'members.removed' : 'members.left')} />
    );
  }
  if (member.carriedOverStreak === 0) return null;
  return (
    <Badge
      className="mt-1.5"
      tone="warning"
      icon="repeat"
      label={t('members.carriedOverStreak', { count: member.carriedOverStreak })}
    />
  );
}

interface MemberRowProps {
  member: Member;
  onPress: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isOwn = member.playerId === useCurrentLeague().playerId;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-[60px] flex-row items-center gap-3 bg-surface px-4 py-2.5 active:bg-inset"
    >
      <View className={member.active ? 'opacity-100' : 'opacity-50'}>
        <Avatar name={member.displayName} size={36} />
      </View>
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text variant="bodyStrong" tone={member.active ? 'default' : 'muted'} className="shrink">
            {member.displayName}
          </Text>
          {isOwn && (
            <Text variant="caption" tone="muted">
              {t('common.you')}
            </Text>
          )}
          {member.role === 'organizer' && <Icon name="key" size={14} tone="muted" />}
        </View>
        <Text variant="caption" tone="muted">
          {formatMembership(member)}
        </Text>
        <ActivityBadge member={member} />
      </View>
      <Icon name="ellipsis-horizontal" size={18} tone="muted" />
    </Pressable>
  );
}
