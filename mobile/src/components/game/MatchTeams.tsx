import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../Text';
import { TeamShield } from './TeamShield';

interface TeamLabelProps {
  name: string;
  primaryColor: string;
  secondaryColor: string;
}

function TeamLabel({ name, primaryColor, secondaryColor }: TeamLabelProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <TeamShield primaryColor={primaryColor} secondaryColor={secondaryColor} />
      <Text variant="bodyStrong" className="flex-1">
        {name}
      </Text>
    </View>
  );
}

/** The home team above the away team. It takes the free width of its row. */
export function MatchTeams({
  home,
  away,
}: {
  home: TeamLabelProps;
  away: TeamLabelProps;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.match', { home: home.name, away: away.name })}
      className="flex-1 gap-1"
    >
      <TeamLabel {...home} />
      <TeamLabel {...away} />
    </View>
  );
}
