import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  getMedal,
  type Medal,
  RankBadge,
  Text,
  useDenseFontScale,
  useIsNarrowScreen,
} from '@/components';
import { formatPlayerName } from '@/utils/labels';
import { abbreviateLongName } from '@/utils/text';

import type { StandingRow } from './queries';

const NAME_HEIGHT = 36;

const appearances: Record<Medal, { avatarSize: number; stepClasses: string }> = {
  gold: { avatarSize: 50, stepClasses: 'h-16 border-gold bg-gold/15' },
  silver: { avatarSize: 42, stepClasses: 'h-[50px] border-silver bg-silver/15' },
  bronze: { avatarSize: 42, stepClasses: 'h-[38px] border-bronze bg-bronze/15' },
};

/** The height and colour of a step follow the rank, so tied players stand level. */
export function PodiumStep({ row }: { row: StandingRow }): ReactElement | null {
  const { t } = useTranslation();
  const fontScale = useDenseFontScale();
  const isNarrowScreen = useIsNarrowScreen();
  const medal = getMedal(row.rank);
  if (!medal) return null;
  const { avatarSize, stepClasses } = appearances[medal];
  return (
    <View
      accessible
      role="group"
      aria-label={t(`standings.podium.${medal}`, {
        name: formatPlayerName(row),
        points: t('common.points', { count: row.points }),
      })}
      className="w-1/3 items-center px-[3px]"
    >
      <Avatar name={row.displayName} size={avatarSize} medal={medal} />
      {/* Always two lines high, so that a long name does not lift its avatar above a better rank. */}
      <View className="justify-center self-stretch" style={{ minHeight: NAME_HEIGHT * fontScale }}>
        <Text
          variant={isNarrowScreen ? 'micro' : 'footnote'}
          weight="semibold"
          numberOfLines={2}
          dense
          className="text-center"
        >
          {abbreviateLongName(formatPlayerName(row))}
        </Text>
      </View>
      <View
        className={clsx(
          'flex-row items-center justify-center gap-1.5 self-stretch rounded-t-xl border-t-[3px]',
          stepClasses,
        )}
      >
        <RankBadge rank={row.rank} />
        <Text tabular weight="bold" dense>
          {row.points}
        </Text>
      </View>
    </View>
  );
}
