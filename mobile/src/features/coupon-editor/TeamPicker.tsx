import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage, type Team } from '@/api';
import {
  Button,
  ListRow,
  Notice,
  SearchField,
  TeamShield,
  VirtualizedListCard,
} from '@/components';
import { useCreateTeamMutation } from '@/features/teams/queries';
import { MAX_NAME_LENGTH } from '@/utils/nameSchema';
import { matchesSearch } from '@/utils/text';

import { countTeamMatches, isSameTeam } from './matches';
import type { FixtureTeam, Fixture } from './types';

interface TeamPickerProps {
  teams: Team[];
  couponMatches: Fixture[];
  opponent?: FixtureTeam;
  onSelect: (team: Team) => void;
}

/** Lists the teams that are not on the coupon first, and creates a team from the search text. */
export function TeamPicker({
  teams,
  couponMatches,
  opponent,
  onSelect,
}: TeamPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const createTeamMutation = useCreateTeamMutation();
  const name = searchText.trim();
  const isOnCoupon = (team: Team): boolean => countTeamMatches(couponMatches, team) > 0;
  const results = teams
    .filter((team) => matchesSearch(team.name, searchText))
    .sort((first, second) => Number(isOnCoupon(first)) - Number(isOnCoupon(second)));
  const canCreate =
    name !== '' && ![...teams, opponent].some((team) => team && isSameTeam(team, { name }));

  function changeSearchText(text: string): void {
    setSearchText(text);
    createTeamMutation.reset();
  }

  function selectTeam(team: Team): void {
    setSearchText('');
    onSelect(team);
  }

  function renderTeam(team: Team): ReactElement {
    const isOpponent = opponent !== undefined && isSameTeam(team, opponent);
    return (
      <ListRow
        title={team.name}
        subtitle={isOpponent ? t('editor.teamPicker.isOpponent') : undefined}
        value={!isOpponent && isOnCoupon(team) ? t('editor.matches.alreadyAdded') : undefined}
        leading={<TeamShield {...team} size={24} />}
        chevron={false}
        disabled={isOpponent}
        onPress={() => selectTeam(team)}
      />
    );
  }

  return (
    <>
      <SearchField
        label={t('editor.teamPicker.search')}
        autoCapitalize="words"
        autoFocus={teams.length === 0}
        maxLength={MAX_NAME_LENGTH}
        value={searchText}
        onChangeText={changeSearchText}
      />
      {createTeamMutation.error && (
        <Notice tone="danger" message={getErrorMessage(createTeamMutation.error)} />
      )}
      {teams.length < 2 && name === '' && <Notice message={t('editor.teamPicker.empty')} />}
      <View className="-mx-4 -mt-2 flex-1">
        <VirtualizedListCard
          data={results}
          keyExtractor={(team) => team.id}
          renderRow={renderTeam}
          footer={
            canCreate && (
              <Button
                variant="secondary"
                icon="add"
                label={t('editor.teamPicker.create', { name })}
                loading={createTeamMutation.isPending}
                onPress={() => createTeamMutation.mutate(name, { onSuccess: selectTeam })}
              />
            )
          }
        />
      </View>
    </>
  );
}
