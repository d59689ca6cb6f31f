import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, showToast } from '@/components';

import { validateMatchday } from './couponValues';
import { type FixtureImportProps, FixturePreviewSheet } from './FixturePreviewSheet';
import { useImportFixturesMutation } from './queries';

export function SourceImportButton({
  matchday,
  ...importProps
}: FixtureImportProps & { matchday: string }): ReactElement {
  const { t } = useTranslation();
  const { data: fixtures, isPending, mutate, reset } = useImportFixturesMutation();

  function importFixtures(): void {
    mutate(Number(matchday), {
      onSuccess: ({ matches }) => {
        if (matches.length === 0) showToast(t('editor.source.noMatches', { matchday }), 'info');
      },
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="cloud-download-outline"
        label={t('editor.source.open')}
        loading={isPending}
        disabledReason={validateMatchday(matchday) && t('editor.source.needsMatchday')}
        onPress={importFixtures}
      />
      {fixtures && fixtures.matches.length > 0 && (
        <FixturePreviewSheet {...importProps} fixtures={fixtures} onClose={reset} />
      )}
    </>
  );
}
