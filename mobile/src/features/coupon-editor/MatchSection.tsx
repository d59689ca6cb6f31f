import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Icon, Notice, SectionHeader, Text } from '@/components';

import { EditableMatchList } from './EditableMatchList';
import { MAX_MATCH_COUNT } from './matches';
import { MatchTeamsSheet } from './MatchTeamsSheet';
import { PasteSheet } from './PasteSheet';
import { RepeatedTeamsNotice } from './RepeatedTeamsNotice';
import { SourceImportButton } from './SourceImportButton';
import type { CouponForm } from './useCouponForm';
import type { EditorDashboard, Fixture } from './types';

function NoMatchesCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} className="items-center gap-1.5 py-6">
      <Icon name="clipboard-outline" size={28} tone="muted" />
      <Text variant="heading">{t('editor.matches.emptyTitle')}</Text>
      <Text variant="caption" tone="muted" className="text-center">
        {t('editor.matches.emptyMessage')}
      </Text>
    </Card>
  );
}

export function MatchSection({
  form,
  editor,
}: {
  form: CouponForm;
  editor: EditorDashboard;
}): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'paste' | 'teams' | null>(null);
  const { matches, matchday } = form.values;
  const isFull = matches.length >= MAX_MATCH_COUNT;
  const closeSheet = (): void => setOpenSheet(null);
  const setMatches = (value: Fixture[]): void => form.setValue('matches', value);
  const addMatches = (added: Fixture[]): void => setMatches([...matches, ...added]);

  return (
    <View className="gap-3">
      <SectionHeader
        title={t('editor.matches.title', { count: matches.length, max: MAX_MATCH_COUNT })}
        action={
          isFull
            ? undefined
            : {
                label: t('editor.paste.open'),
                icon: 'clipboard-outline',
                onPress: () => setOpenSheet('paste'),
              }
        }
      />
      {form.errors.matches !== undefined && <Notice tone="danger" message={form.errors.matches} />}
      {matches.length === 0 ? (
        <NoMatchesCard onPress={() => setOpenSheet('paste')} />
      ) : (
        <EditableMatchList matches={matches} teams={editor.teams} onChange={setMatches} />
      )}
      <RepeatedTeamsNotice matches={matches} />
      <Button
        variant="secondary"
        icon="add"
        label={t('editor.matches.add')}
        disabledReason={isFull ? t('editor.matches.full', { max: MAX_MATCH_COUNT }) : undefined}
        onPress={() => setOpenSheet('teams')}
      />
      {editor.hasFixtureSource && !isFull && (
        <SourceImportButton matchday={matchday} couponMatches={matches} onAdd={addMatches} />
      )}
      {openSheet === 'paste' && (
        <PasteSheet couponMatches={matches} onAdd={addMatches} onClose={closeSheet} />
      )}
      {openSheet === 'teams' && (
        <MatchTeamsSheet
          teams={editor.teams}
          couponMatches={matches}
          onComplete={(match) => addMatches([match])}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
