import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RichTextScreen } from '@/components/richText/RichTextScreen';
import { formatLongDay } from '@/lib/time/dates';

import { useArticleQuery } from '../api';

export function ArticleScreen() {
  const { t } = useTranslation();
  const query = useArticleQuery(useLocalSearchParams().id);
  return (
    <RichTextScreen
      query={query}
      errorTitle={t('knowledge.articleLoadFailed')}
      getContent={({ title, bodyHtml, categoryName, updatedAt }) => ({
        title,
        bodyHtml,
        eyebrow: categoryName,
        footnote: t('knowledge.updated', { day: formatLongDay(updatedAt) }),
      })}
    />
  );
}
