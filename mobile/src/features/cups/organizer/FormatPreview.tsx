import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/api';
import { Card, Notice, Skeleton, Text } from '@/components';

import { formatCupOutline } from '../labels';
import { MissingMembersNotice } from '../MissingMembersNotice';
import { Trophy } from '../Trophy';
import type { CupPreview } from '../types';

export function FormatPreview({ query }: { query: UseQueryResult<CupPreview> }): ReactElement {
  const { t } = useTranslation();
  const { data: preview, error } = query;
  if (error) {
    return (
      <Notice
        tone="warning"
        title={t('cups.form.previewUnavailable')}
        message={getErrorMessage(error)}
        action={{ label: t('common.actions.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  if (preview?.violation) {
    const message = t(`cups.form.violations.${preview.violation}`);
    return <Notice tone="danger" title={t('cups.form.invalid')} message={message} />;
  }
  if (!preview?.format) return <Skeleton className="h-24" />;

  const { format, missingMemberCount } = preview;
  return (
    <>
      <Card accessible aria-live="polite" className="flex-row items-center gap-3">
        <Trophy size={28} />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong">{formatCupOutline(format)}</Text>
          <Text variant="caption" tone="muted">
            {t('cups.outline.duration', { count: format.roundKinds.length })}
            {format.byeCount > 0 && ` ${t('cups.outline.byes', { count: format.byeCount })}`}
          </Text>
        </View>
      </Card>
      {missingMemberCount > 0 && (
        <MissingMembersNotice
          missingMemberCount={missingMemberCount}
          admitTopN={format.admitTopN}
        />
      )}
    </>
  );
}
