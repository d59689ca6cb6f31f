import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';

interface TabHeaderProps {
  title: string;
  /** Shown above the title as a button that calls `onLeaguePress`. */
  leagueName?: string;
  onLeaguePress?: () => void;
  /** IconButton elements. */
  actions?: ReactNode;
}

export function TabHeader({
  title,
  leagueName,
  onLeaguePress,
  actions,
}: TabHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      {/* Reversed, so that the league button is drawn last and its touch target covers the title. */}
      <View className="flex-1 flex-col-reverse items-start">
        <Text role="heading" variant="screenTitle" numberOfLines={1} adjustsFontSizeToFit dense>
          {title}
        </Text>
        {leagueName !== undefined && (
          <Pressable
            role="button"
            aria-label={t('common.switchLeague', { leagueName })}
            onPress={onLeaguePress}
            className="-mb-[26px] min-w-32 max-w-full flex-row items-center gap-1 pb-[26px] active:opacity-60"
          >
            <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
              {leagueName}
            </Text>
            <Icon name="chevron-down" size={13} tone="muted" />
          </Pressable>
        )}
      </View>
      {actions}
    </View>
  );
}
