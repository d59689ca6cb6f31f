import { getStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api';
import { BottomSheet, Button, TextField } from '@/components';

import { type FixtureImportProps, FixturePreviewSheet } from './FixturePreviewSheet';
import { useParseFixturesMutation } from './queries';

const MAX_TEXT_LENGTH = 20_000;

/** Takes a list from the clipboard or the keyboard, then previews what the server read in it. */
export function PasteSheet(props: FixtureImportProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const parseFixturesMutation = useParseFixturesMutation();
  const hasText = text.trim() !== '';

  function changeText(value: string): void {
    setText(value);
    setError(undefined);
  }

  function parseText(value: string): void {
    if (value.length > MAX_TEXT_LENGTH)
      return setError(t('editor.paste.tooLong', { max: MAX_TEXT_LENGTH }));
    parseFixturesMutation.mutate(value, {
      onSuccess: ({ matches }) =>
        setError(matches.length > 0 ? undefined : t('editor.paste.noMatches')),
      onError: (cause) => setError(getErrorMessage(cause)),
    });
  }

  async function pasteClipboard(): Promise<void> {
    // When the user denies access, iOS resolves to an empty string and other platforms reject.
    const value = await getStringAsync().catch(() => '');
    if (value.trim() === '') return setError(t('editor.paste.emptyClipboard'));
    changeText(value);
    parseText(value);
  }

  if (parseFixturesMutation.data?.matches.length) {
    return (
      <FixturePreviewSheet
        {...props}
        fixtures={parseFixturesMutation.data}
        onEditText={parseFixturesMutation.reset}
      />
    );
  }
  return (
    <BottomSheet
      visible
      title={t('editor.paste.open')}
      subtitle={t('editor.paste.subtitle')}
      hasUnsavedChanges={hasText}
      onClose={props.onClose}
      footer={
        hasText ? (
          <Button
            label={t('editor.paste.parse')}
            loading={parseFixturesMutation.isPending}
            onPress={() => parseText(text)}
          />
        ) : (
          <Button
            icon="clipboard-outline"
            label={t('editor.paste.fromClipboard')}
            onPress={() => void pasteClipboard()}
          />
        )
      }
    >
      <TextField
        multiline
        autoCorrect={false}
        label={t('editor.paste.field')}
        placeholder={t('editor.paste.placeholder')}
        hint={t('editor.paste.hint')}
        value={text}
        error={error}
        onChangeText={changeText}
      />
      {hasText && (
        <Button
          variant="link"
          className="-my-3 self-start"
          label={t('editor.paste.clear')}
          onPress={() => changeText('')}
        />
      )}
    </BottomSheet>
  );
}
