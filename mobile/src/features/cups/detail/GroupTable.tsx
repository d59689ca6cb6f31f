import { clsx } from 'clsx';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/components';

import { formatGroupName } from '../labels';
import type { Cup, CupGroup } from '../types';
import { CutLine } from './CutLine';
import { GROUP_COLUMNS, GroupTableRow } from './GroupTableRow';

export function GroupTable({ cup, group }: { cup: Cup; group: CupGroup }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padded={false}>
      <View className="min-h-11 flex-row items-center pl-4 pr-2">
        <Text role="heading" variant="heading" className="flex-1">
          {formatGroupName(group.groupNo)}
        </Text>
        {GROUP_COLUMNS.map(({ key, widthClass }) => (
          <Text
            key={key}
            aria-hidden
            variant="overline"
            dense
            className={clsx('text-center', widthClass)}
          >
            {t(`cups.groups.columns.${key}`)}
          </Text>
        ))}
      </View>
      {group.rows.map((row, index) => (
        <Fragment key={row.seed}>
          <GroupTableRow cup={cup} row={row} position={index + 1} />
          {index + 1 === cup.qualifiersPerGroup && (
            <CutLine label={t('cups.groups.cut', { count: cup.qualifiersPerGroup })} />
          )}
        </Fragment>
      ))}
    </Card>
  );
}
