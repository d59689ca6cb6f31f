import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName, ListCard, ListRow } from '@/components';
import { useColors } from '@/theme';

import { type ExportKind, useExportMutation } from './queries';

const EXPORT_OPTIONS: { kind: ExportKind; icon: IconName }[] = [
  { kind: 'standings', icon: 'podium-outline' },
  { kind: 'scores', icon: 'grid-outline' },
  { kind: 'coupons', icon: 'receipt-outline' },
];

export function ExportList({ seasonId }: { seasonId: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { mutate, isPending, variables: requestedKind } = useExportMutation(seasonId);
  return (
    <ListCard>
      {EXPORT_OPTIONS.map(({ kind, icon }) => (
        <ListRow
          key={kind}
          icon={icon}
          title={t(`exports.${kind}.title`)}
          subtitle={t(`exports.${kind}.description`)}
          trailing={
            isPending && requestedKind === kind ? (
              <ActivityIndicator
                aria-label={t('common.loading')}
                size="small"
                color={colors.muted}
              />
            ) : (
              <Icon name="share-outline" tone={isPending ? 'muted' : 'primary'} />
            )
          }
          chevron={false}
          // Android rejects a share request while another one is pending.
          disabled={isPending}
          onPress={() => mutate(kind)}
        />
      ))}
    </ListCard>
  );
}
