import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnderlineTabs } from '@/components';

import { BracketTab } from '../bracket/BracketTab';
import { buildRoundViews } from '../roundViews';
import { ScheduleTab } from '../schedule/ScheduleTab';
import type { Cup } from '../types';
import { CandidatesTab } from './CandidatesTab';
import { EntrantsTab } from './EntrantsTab';
import { GroupsTab } from './GroupsTab';
import type { CupTabProps } from './tabProps';

const TAB_NAMES = ['entrants', 'groups', 'bracket', 'schedule'] as const;

type TabName = (typeof TAB_NAMES)[number];

const DEFAULT_TABS: Record<Cup['status'], TabName> = {
  setup: 'entrants',
  groups: 'groups',
  knockout: 'bracket',
  finished: 'bracket',
};

export function CupTabs({ cup, onRefresh }: Omit<CupTabProps, 'rounds'>): ReactElement {
  const { t } = useTranslation();
  const [selectedTabName, setSelectedTabName] = useState<TabName>();
  // Derived on each render, because the first `cup` can be a cached one of an earlier stage.
  const tabName = selectedTabName ?? DEFAULT_TABS[cup.status];
  const rounds = useMemo(() => buildRoundViews(cup), [cup]);
  const Tab = {
    entrants: cup.status === 'setup' ? CandidatesTab : EntrantsTab,
    groups: GroupsTab,
    bracket: BracketTab,
    schedule: ScheduleTab,
  }[tabName];
  return (
    <>
      <UnderlineTabs
        label={t('cups.tabs.label')}
        options={TAB_NAMES.map((value) => ({ value, label: t(`cups.tabs.${value}`) }))}
        value={tabName}
        onChange={setSelectedTabName}
      />
      <View className="flex-1 pt-1">
        <Tab cup={cup} rounds={rounds} onRefresh={onRefresh} />
      </View>
    </>
  );
}
