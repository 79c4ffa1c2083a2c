import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  ListRow,
  QueryList,
  RowGroup,
  RowGroupSkeleton,
  Screen,
  ScreenHeader,
  Section,
} from '@/components/ui';
import { buildQuestionAction } from '@/lib/navigation/questionAction';

import { useCategoriesQuery } from '../api';

function HelpSection() {
  const { t } = useTranslation();
  const questionAction = buildQuestionAction();
  return (
    <Section title={t('knowledge.help.title')}>
      <RowGroup>
        <ListRow
          icon="search"
          title={t('knowledge.help.search')}
          subtitle={t('knowledge.help.searchCaption')}
          onPress={() => router.navigate('/search')}
        />
        <ListRow
          icon="message-square"
          title={questionAction.label}
          subtitle={t('knowledge.help.askCaption')}
          onPress={questionAction.onPress}
        />
      </RowGroup>
    </Section>
  );
}

export function CategoriesScreen() {
  const { t } = useTranslation();
  const query = useCategoriesQuery();
  const categories = query.data?.results ?? [];
  return (
    <Screen
      query={query}
      header={<ScreenHeader eyebrow={t('knowledge.eyebrow')} title={t('knowledge.title')} />}
    >
      <QueryList
        query={query}
        sections={[{ key: 'categories', items: categories }]}
        renderItem={({ id, name, articleCount }) => (
          <ListRow
            icon="book-open"
            iconTone="soft"
            title={name}
            subtitle={t('knowledge.articleCount', { count: articleCount })}
            onPress={() => router.navigate(`/knowledge/categories/${id}`)}
          />
        )}
        footer={categories.length > 0 && <HelpSection />}
        skeleton={<RowGroupSkeleton />}
        errorTitle={t('knowledge.loadFailed')}
        empty={{
          icon: 'book-open',
          title: t('knowledge.empty.title'),
          message: t('knowledge.empty.message'),
          action: buildQuestionAction(),
        }}
      />
    </Screen>
  );
}
