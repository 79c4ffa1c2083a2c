import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RichTextScreen } from '@/components/richText/RichTextScreen';
import { formatLongDay } from '@/lib/time/dates';

import { useMarkPostRead, usePostQuery } from '../api';

function getPostContent({ title, bodyHtml, publishedAt, coverImage }) {
  return { title, bodyHtml, eyebrow: formatLongDay(publishedAt), coverUrl: coverImage?.url };
}

export function PostScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = usePostQuery(id);
  useMarkPostRead(id, query.data);
  return (
    <RichTextScreen
      query={query}
      errorTitle={t('news.postLoadFailed')}
      getContent={getPostContent}
    />
  );
}
