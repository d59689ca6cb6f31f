import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api';
import { TextEditSheet } from '@/components';
import { nameSchema } from '@/utils/nameSchema';

type CategoryNameSheetProps = Omit<
  ComponentProps<typeof TextEditSheet>,
  'field' | 'schema' | 'getErrorMessage'
>;

export function CategoryNameSheet(props: CategoryNameSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextEditSheet
      field={{
        label: t('categories.name'),
        placeholder: t('categories.namePlaceholder'),
        autoCapitalize: 'words',
      }}
      schema={nameSchema}
      getErrorMessage={getErrorMessage}
      {...props}
    />
  );
}
