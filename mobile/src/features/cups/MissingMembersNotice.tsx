import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';

interface MissingMembersNoticeProps {
  missingMemberCount: number;
  admitTopN: number;
}

export function MissingMembersNotice({
  missingMemberCount,
  admitTopN,
}: MissingMembersNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="people-outline"
      title={t('cups.notices.tooFewMembersTitle', { count: missingMemberCount })}
      message={t('cups.notices.tooFewMembers', { count: admitTopN })}
    />
  );
}
