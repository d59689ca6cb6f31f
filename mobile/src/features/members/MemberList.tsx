import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, SearchField, SectionHeader, VirtualizedListCard } from '@/components';
import { matchesSearch } from '@/utils/text';

import { formatMemberCount } from './labels';
import { LeagueSettingsCard } from './LeagueSettingsCard';
import { MemberActions } from './MemberActions';
import { MemberRow } from './MemberRow';
import type { Member } from './queries';

interface MemberListProps {
  members: Member[];
  onRefresh: () => Promise<unknown>;
}

export function MemberList({ members, onRefresh }: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedPlayerId, setSelectedPlayerId] = useState<string>();
  const isSearching = searchText.trim() !== '';
  return (
    <>
      <View className="px-4 pb-1 pt-2">
        <SearchField label={t('members.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <VirtualizedListCard
        // A new key scrolls back to the top when a search starts or ends.
        key={String(isSearching)}
        data={members.filter(({ displayName }) => matchesSearch(displayName, searchText))}
        keyExtractor={({ playerId }) => playerId}
        renderRow={(member) => (
          <MemberRow member={member} onPress={() => setSelectedPlayerId(member.playerId)} />
        )}
        header={
          !isSearching && (
            <>
              <LeagueSettingsCard />
              <SectionHeader title={formatMemberCount(members)} />
            </>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('members.noMatchTitle')}
            message={t('members.noMatchMessage')}
          />
        }
        keyboardDismissMode="on-drag"
        onRefresh={onRefresh}
      />
      <MemberActions
        member={members.find(({ playerId }) => playerId === selectedPlayerId)}
        organizerCount={members.filter(({ role }) => role === 'organizer').length}
        onClose={() => setSelectedPlayerId(undefined)}
      />
    </>
  );
}
