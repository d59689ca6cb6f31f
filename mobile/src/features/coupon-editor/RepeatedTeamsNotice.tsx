import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { formatList } from '@/utils/text';

import { listRepeatedTeamNames } from './matches';
import type { Fixture } from './types';

export function RepeatedTeamsNotice({ matches }: { matches: Fixture[] }): ReactElement | null {
  const { t } = useTranslation();
  const names = listRepeatedTeamNames(matches);
  if (names.length === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('editor.matches.repeatedTeams', { count: names.length, names: formatList(names) })}
    />
  );
}
