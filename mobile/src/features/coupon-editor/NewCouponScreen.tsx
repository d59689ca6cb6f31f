import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, SkeletonForm } from '@/components';
import { QueryBoundary } from '@/features/shell';

import { CouponEditor } from './CouponEditor';
import { useEditorQuery } from './queries';

export function NewCouponScreen(): ReactElement {
  const { t } = useTranslation();
  const editorQuery = useEditorQuery();
  return (
    <Screen header={<ScreenHeader title={t('editor.titles.new')} fallbackHref="/organizer" />}>
      <QueryBoundary query={editorQuery} skeleton={<SkeletonForm />}>
        {(editor) => <CouponEditor editor={editor} />}
      </QueryBoundary>
    </Screen>
  );
}
