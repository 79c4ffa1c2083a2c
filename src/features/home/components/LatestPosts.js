import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LeadPostCard, PostRow } from '@/components/PostCards';
import { RowGroup, Section } from '@/components/ui';

export function LatestPosts({ entries, now }) {
  const { t } = useTranslation();
  const [leadPost, ...earlierPosts] = entries.map(({ detail }) => detail);
  if (!leadPost) return null;
  return (
    <Section
      title={t('home.news.title')}
      link={{ label: t('home.news.seeAll'), onPress: () => router.navigate('/news') }}
    >
      <LeadPostCard post={leadPost} now={now} />
      {earlierPosts.length > 0 && (
        <RowGroup>
          {earlierPosts.map((post) => (
            <PostRow key={post.id} post={post} now={now} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
