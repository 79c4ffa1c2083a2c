import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RetryCard } from '@/components/RetryCard';
import { TenantLogo } from '@/components/TenantLogo';
import {
  Button,
  ButtonRow,
  Card,
  ConfirmSheet,
  ListRow,
  Skeleton,
  SkeletonBlock,
  StatusPill,
} from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';
import { showFailureToast } from '@/lib/ui/toast';
import { useServices } from '@/services/ServicesContext';

import { useCalendarFeedQuery, useDisableFeedMutation, useEnableFeedMutation } from '../api';
import { formatFeedStatus } from '../formatting';

function FeedSkeleton() {
  return (
    <Skeleton>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <SkeletonBlock className="h-11 w-11" />
          <SkeletonBlock className="h-4 w-1/2" />
        </View>
        <SkeletonBlock className="h-11" />
      </Card>
    </Skeleton>
  );
}

function FeedActions({ tenant, feed }) {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const enableFeed = useEnableFeedMutation(tenant.id, { onSuccess: openInCalendar });
  const disableFeed = useDisableFeedMutation(tenant.id);

  function openInCalendar({ url }) {
    const action = { label: t('calendarFeed.share'), onPress: () => linkOpener.shareUrl(url) };
    linkOpener
      .openUrl(url.replace(/^https?:/, 'webcal:'))
      .catch(() => showFailureToast(t('calendarFeed.noCalendarApp'), { action }));
  }

  function renderButton(label, props) {
    const accessibilityLabel = joinDetails(label, tenant.name);
    return <Button label={label} accessibilityLabel={accessibilityLabel} size="small" {...props} />;
  }

  return (
    <View className="gap-2 px-4">
      {!feed.url &&
        renderButton(t('calendarFeed.subscribe'), {
          requiresConnection: true,
          isPending: enableFeed.isPending,
          onPress: () => enableFeed.mutate(),
        })}
      {feed.url &&
        !feed.lastFetchedAt &&
        renderButton(t('calendarFeed.add'), { onPress: () => openInCalendar(feed) })}
      {feed.url && (
        <ButtonRow>
          {renderButton(t('calendarFeed.turnOff.action'), {
            tone: 'muted',
            className: 'flex-1',
            requiresConnection: true,
            onPress: () => setIsConfirming(true),
          })}
          {renderButton(t('calendarFeed.share'), {
            tone: 'muted',
            className: 'flex-1',
            onPress: () => linkOpener.shareUrl(feed.url),
          })}
        </ButtonRow>
      )}
      <ConfirmSheet
        title={t('calendarFeed.turnOff.title')}
        message={t('calendarFeed.turnOff.message')}
        confirmLabel={t('calendarFeed.turnOff.action')}
        isOpen={isConfirming}
        onConfirm={() => disableFeed.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

export function FeedCard({ tenant, now }) {
  const { t } = useTranslation();
  const query = useCalendarFeedQuery(tenant.id);
  const feed = query.data;
  if (!feed) {
    const hasFailed = query.error && !query.isFetching;
    return hasFailed ? <RetryCard title={tenant.name} query={query} /> : <FeedSkeleton />;
  }
  return (
    <View className="rounded-card bg-surface pb-4 pt-1">
      <ListRow
        leading={<TenantLogo tenant={tenant} />}
        title={tenant.name}
        subtitle={formatFeedStatus(feed, now)}
        status={feed.url && <StatusPill label={t('calendarFeed.on')} tone="success" />}
      />
      <FeedActions tenant={tenant} feed={feed} />
    </View>
  );
}
