import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ListCard, Notice } from '@/components';
import { formatList } from '@/utils/text';

import { FixtureOption } from './FixtureOption';
import { isSameMatch, listNewTeamNames, MAX_MATCH_COUNT } from './matches';
import { SkippedLines } from './SkippedLines';
import type { FixtureList, Fixture } from './types';

export interface FixtureImportProps {
  couponMatches: Fixture[];
  onAdd: (matches: Fixture[]) => void;
}

interface FixturePreviewSheetProps extends FixtureImportProps {
  fixtures: FixtureList;
  /** Returns to the pasted text. */
  onEditText?: () => void;
  onClose: () => void;
}

export function FixturePreviewSheet({
  fixtures: { matches, skippedLines },
  couponMatches,
  onAdd,
  onEditText,
  onClose,
}: FixturePreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const capacity = MAX_MATCH_COUNT - couponMatches.length;
  const available = matches.filter(
    (match) => !couponMatches.some((other) => isSameMatch(match, other)),
  );
  const [selected, setSelected] = useState(available.slice(0, capacity));
  const newTeamNames = listNewTeamNames(selected);

  function toggleMatch(toggled: Fixture): void {
    setSelected(
      matches.filter((match) =>
        match === toggled ? !selected.includes(match) : selected.includes(match),
      ),
    );
  }

  function addSelected(): void {
    onAdd(selected);
    onClose();
  }

  return (
    <BottomSheet
      visible
      title={t('editor.preview.title', { count: matches.length })}
      subtitle={t('editor.preview.subtitle', { count: skippedLines.length })}
      hasUnsavedChanges={onEditText !== undefined}
      onClose={onClose}
      footer={
        <Button
          label={t('editor.preview.add', { count: selected.length })}
          disabled={selected.length === 0}
          onPress={addSelected}
        />
      }
    >
      {available.length > capacity && (
        <Notice tone="warning" message={t('editor.preview.capacity', { count: capacity })} />
      )}
      {newTeamNames.length > 0 && (
        <Notice
          icon="shield-outline"
          title={t('editor.preview.newTeams', { count: newTeamNames.length })}
          message={formatList(newTeamNames)}
        />
      )}
      <ListCard>
        {matches.map((match, index) => (
          <FixtureOption
            key={index}
            match={match}
            order={index + 1}
            isOnCoupon={!available.includes(match)}
            checked={selected.includes(match)}
            disabled={!selected.includes(match) && selected.length >= capacity}
            onToggle={() => toggleMatch(match)}
          />
        ))}
      </ListCard>
      {skippedLines.length > 0 && <SkippedLines lines={skippedLines} />}
      {onEditText && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('editor.paste.editText')}
          onPress={onEditText}
        />
      )}
    </BottomSheet>
  );
}
