import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/api';
import { Notice } from '@/components';
import { formatMatch } from '@/utils/labels';
import { formatList } from '@/utils/text';

export function PostponedMatchesNotice({ matches }: { matches: Match[] }): ReactElement | null {
  const { t } = useTranslation();
  const matchLabels = matches.filter(({ postponed }) => postponed).map(formatMatch);
  if (matchLabels.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="calendar-outline"
      title={t('results.postponedNotice.title', { matches: formatList(matchLabels) })}
      message={t('results.postponedNotice.message')}
    />
  );
}
