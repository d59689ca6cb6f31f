import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListCard, SectionHeader, Text } from '@/components';

import type { SkippedLine } from './types';

/** A whole pasted web page can have thousands of lines. */
const PAGE_SIZE = 30;

export function SkippedLines({ lines }: { lines: SkippedLine[] }): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <View className="gap-3">
      <SectionHeader title={t('editor.preview.skipped', { count: lines.length })} />
      <ListCard>
        {lines.slice(0, visibleCount).map(({ lineNumber, text }) => (
          <View key={lineNumber} accessible className="flex-row gap-3 px-4 py-2.5">
            <Text variant="label" tone="muted" tabular className="min-w-12">
              {t('editor.preview.line', { lineNumber })}
            </Text>
            <Text variant="caption" numberOfLines={3} className="flex-1">
              {text}
            </Text>
          </View>
        ))}
        {lines.length > visibleCount && (
          <Button
            variant="link"
            label={t('editor.preview.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </View>
  );
}
