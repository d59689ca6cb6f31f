import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, ListRow, SearchField, TeamShield, VirtualizedListCard } from '@/components';
import { matchesSearch } from '@/utils/text';

import { EditTeamSheet } from './EditTeamSheet';
import type { TeamListItem } from './queries';

interface TeamListProps {
  teams: TeamListItem[];
  onRefresh: () => Promise<unknown>;
}

export function TeamList({ teams, onRefresh }: TeamListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedTeam = teams.find(({ id }) => id === selectedId);

  return (
    <>
      <View className="px-4 pb-1 pt-2">
        <SearchField label={t('teams.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <VirtualizedListCard
        data={teams.filter(({ name }) => matchesSearch(name, searchText))}
        keyExtractor={(team) => team.id}
        keyboardDismissMode="on-drag"
        onRefresh={onRefresh}
        renderRow={(team) => (
          <ListRow
            title={team.name}
            leading={<TeamShield {...team} size={26} />}
            value={
              team.matchCount > 0
                ? t('common.matches', { count: team.matchCount })
                : t('teams.unused')
            }
            onPress={() => setSelectedId(team.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('teams.noResultsTitle')}
            message={t('teams.noResultsMessage')}
          />
        }
      />
      {selectedTeam && <EditTeamSheet team={selectedTeam} onClose={() => setSelectedId(null)} />}
    </>
  );
}
