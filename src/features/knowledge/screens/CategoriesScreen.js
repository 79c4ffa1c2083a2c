import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, QueryList, Screen, ScreenHeader } from '@/components/ui';

import { useCategoriesQuery } from '../api';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const query = useCategoriesQuery();
  return (
    <Screen
      query={query}
      header={<ScreenHeader eyebrow={t('knowledge.eyebrow')} title={t('knowledge.title')} />}
    >
      <QueryList
        query={query}
        sections={[{ key: 'categories', items: query.data?.results ?? [] }]}
        renderItem={({ id, name, articleCount }) => (
          <ListRow
            icon="book-open"
            iconTone="soft"
            title={name}
            subtitle={t('knowledge.articleCount', { count: articleCount })}
            onPress={() => router.navigate(`/knowledge/categories/${id}`)}
          />
        )}
        errorTitle={t('knowledge.loadFailed')}
        empty={{
          icon: 'book-open',
          title: t('knowledge.empty.title'),
          message: t('knowledge.empty.message'),
          action: {
            label: t('knowledge.empty.action'),
            onPress: () => router.navigate('/feedback'),
          },
        }}
      />
    </Screen>
  );
}
