import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, getMedal, type Medal, RankBadge, Text } from '@/components';

import type { StandingRow } from './queries';

const appearances: Record<Medal, { avatarSize: number; stepClasses: string }> = {
  gold: { avatarSize: 50, stepClasses: 'h-[68px] border-gold bg-gold/15' },
  silver: { avatarSize: 42, stepClasses: 'h-[52px] border-silver bg-silver/15' },
  bronze: { avatarSize: 42, stepClasses: 'h-10 border-bronze bg-bronze/15' },
};

/** The height and colour of a step follow the rank, so tied players stand level. */
export function PodiumStep({ row }: { row: StandingRow }): ReactElement | null {
  const { t } = useTranslation();
  const medal = getMedal(row.rank);
  if (!medal) return null;
  const { avatarSize, stepClasses } = appearances[medal];
  return (
    <View
      accessible
      role="group"
      aria-label={t(`standings.podium.${medal}`, {
        name: row.displayName,
        points: t('common.points', { count: row.points }),
      })}
      className="w-1/3 items-center gap-1 px-[3px]"
    >
      <Avatar name={row.displayName} size={avatarSize} medal={medal} />
      <Text variant="label" numberOfLines={2} className="self-stretch text-center">
        {row.displayName}
      </Text>
      <View
        className={clsx(
          'flex-row items-center justify-center gap-1.5 self-stretch rounded-t-xl border-t-[3px]',
          stepClasses,
        )}
      >
        <RankBadge rank={row.rank} />
        <Text tabular weight="bold" maxFontSizeMultiplier={1.3}>
          {row.points}
        </Text>
      </View>
    </View>
  );
}
