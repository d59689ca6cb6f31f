import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ListCard,
  Notice,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { QueryBoundary } from '@/features/shell';

import { CategoryRow } from './CategoryRow';
import { CreateCategorySheet } from './CreateCategorySheet';
import { useCategoriesQuery } from './queries';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCategoriesQuery();
  const [isCreating, setIsCreating] = useState(false);
  const createAction = {
    label: t('categories.create'),
    icon: 'add',
    onPress: () => setIsCreating(true),
  } as const;

  return (
    <Screen header={<ScreenHeader title={t('categories.title')} fallbackHref="/organizer" />}>
      <QueryBoundary query={query}>
        {(categories) =>
          categories.length === 0 ? (
            <ScrollBody onRefresh={query.refetch}>
              <EmptyState
                icon="pricetags-outline"
                title={t('categories.emptyTitle')}
                message={t('categories.description')}
                action={createAction}
              />
            </ScrollBody>
          ) : (
            <>
              <ScrollBody onRefresh={query.refetch}>
                <ListCard>
                  {categories.map((category) => (
                    <CategoryRow key={category.id} {...category} />
                  ))}
                </ListCard>
                <Notice message={t('categories.description')} />
              </ScrollBody>
              <ScreenFooter>
                <Button {...createAction} />
              </ScreenFooter>
            </>
          )
        }
      </QueryBoundary>
      <CreateCategorySheet visible={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}
