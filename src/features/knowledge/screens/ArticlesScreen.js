import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Icon,
  QueryList,
  RowGroupSkeleton,
  Screen,
  ScreenHeader,
  Text,
  Touchable,
} from '@/components/ui';

import { useArticlesQuery, useCachedCategory } from '../api';

function ArticleRow({ article }) {
  return (
    <Touchable
      onPress={() => router.navigate(`/knowledge/articles/${article.id}`)}
      className="flex-row items-center gap-3 px-4 py-3.5"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">{article.title}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {article.excerpt}
        </Text>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

export function ArticlesScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useArticlesQuery(id);
  const category = useCachedCategory(id);
  const articles = query.data?.results ?? [];
  const title = articles[0]?.categoryName ?? category?.name ?? t('knowledge.articles');
  return (
    <Screen query={query} header={<ScreenHeader eyebrow={t('knowledge.title')} title={title} />}>
      <QueryList
        query={query}
        sections={[{ key: 'articles', items: articles }]}
        renderItem={(article) => <ArticleRow article={article} />}
        skeleton={<RowGroupSkeleton hasIcons={false} />}
        errorTitle={t('knowledge.articlesLoadFailed')}
      />
    </Screen>
  );
}
