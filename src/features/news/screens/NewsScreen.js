import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { LeadPostCard, PostRow } from '@/components/PostCards';
import { IconButton, QueryList, Screen, ScreenHeader } from '@/components/ui';
import { useTenant } from '@/lib/session/hooks';
import { useNow } from '@/lib/time/useNow';

import { useMarkAllReadMutation, usePostsQuery } from '../api';
import { NewsSkeleton } from '../components/NewsSkeleton';

function NewsHeader({ unreadCount }) {
  const { t } = useTranslation();
  const tenant = useTenant();
  const markAllRead = useMarkAllReadMutation();
  if (!unreadCount) {
    const eyebrow = unreadCount === 0 ? t('news.caughtUp') : tenant.name;
    return <ScreenHeader eyebrow={eyebrow} title={t('modules.news')} />;
  }
  return (
    <ScreenHeader
      eyebrow={t('common.unreadCount', { count: unreadCount })}
      title={t('modules.news')}
    >
      <IconButton
        icon="check"
        label={t('news.markAllRead')}
        requiresConnection
        onPress={() => markAllRead.mutate()}
      />
    </ScreenHeader>
  );
}

export function NewsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const query = usePostsQuery();
  const sections = useMemo(() => {
    const posts = query.data?.results ?? [];
    return [
      { key: 'lead', layout: 'cards', Item: LeadPostCard, items: posts.slice(0, 1) },
      { key: 'earlier', title: t('news.earlier'), Item: PostRow, items: posts.slice(1) },
    ];
  }, [query.data, t]);

  return (
    <Screen query={query} header={<NewsHeader unreadCount={query.data?.unreadCount} />}>
      <QueryList
        query={query}
        sections={sections}
        renderItem={(post, { Item }) => <Item post={post} now={now} />}
        skeleton={<NewsSkeleton />}
        errorTitle={t('news.loadFailed')}
        empty={{ icon: 'radio', title: t('news.empty.title'), message: t('news.empty.message') }}
      />
    </Screen>
  );
}
