import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { capitalizeText, joinDetails } from '@/lib/locale/text';
import { formatRelativeDay } from '@/lib/time/dates';
import { useHasLargeText } from '@/lib/ui/useHasLargeText';

import { CoverImage } from './CoverImage';
import { Text, Touchable } from './ui';

const LEAD_COVER_STYLE = { width: '100%', aspectRatio: 2, borderRadius: 18 };
const THUMBNAIL_STYLE = { width: 72, height: 72, borderRadius: 16 };

function PostLink({ post, now, ...props }) {
  const { t } = useTranslation();
  const day = formatRelativeDay(post.publishedAt, now);
  return (
    <Touchable
      label={joinDetails(!post.isRead && t('news.unread'), post.title, day, post.excerpt)}
      onPress={() => router.navigate(`/news/${post.id}`)}
      {...props}
    />
  );
}

function PostDate({ post, now }) {
  return (
    <View className="flex-row items-center gap-1.5">
      {!post.isRead && <View className="h-2.5 w-2.5 rounded-full bg-primary" />}
      <Text variant="caption" color="textMuted">
        {capitalizeText(formatRelativeDay(post.publishedAt, now))}
      </Text>
    </View>
  );
}

export function LeadPostCard({ post, now }) {
  return (
    <PostLink post={post} now={now} className="rounded-card bg-surface p-2">
      <CoverImage image={post.coverImage} style={LEAD_COVER_STYLE} />
      <View className="gap-1 px-2 pb-2 pt-3">
        <PostDate post={post} now={now} />
        <Text variant="heading">{post.title}</Text>
        <Text color="textMuted" numberOfLines={2}>
          {post.excerpt}
        </Text>
      </View>
    </PostLink>
  );
}

export function PostRow({ post, now }) {
  const hasLargeText = useHasLargeText();
  return (
    <PostLink post={post} now={now} className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1 gap-0.5">
        <PostDate post={post} now={now} />
        <Text variant="rowTitle" weight={post.isRead ? 'medium' : 'bold'}>
          {post.title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {post.excerpt}
        </Text>
      </View>
      {!hasLargeText && <CoverImage image={post.coverImage} style={THUMBNAIL_STYLE} />}
    </PostLink>
  );
}
