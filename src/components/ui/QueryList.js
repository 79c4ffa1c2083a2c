import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAvailableData } from '@/lib/api/getAvailableData';

import { Button } from './Button';
import { ListCell } from './ListCell';
import { Divider } from './RowGroup';
import { useContentPadding } from './Screen';
import { SectionHeading } from './Section';
import { ListSkeleton } from './Skeleton';
import { Spinner } from './Spinner';
import { EmptyState, QueryPlaceholder } from './StateViews';
import { useRefreshControl } from './useRefreshControl';

// The default keeps the scroll anchor, which leaves prepended rows off-screen.
const SCROLL_ANCHORING = { disabled: true };

function getItemId(item) {
  return item.id;
}

function renderDefaultHeading({ title, detail }) {
  return title ? <SectionHeading title={title} detail={detail} /> : null;
}

function flattenSections(sections, getItemKey) {
  return sections
    .filter(({ items }) => items.length > 0)
    .flatMap((section) => [
      { type: 'heading', key: `heading:${section.key}`, section },
      ...section.items.map((item, index) => ({
        type: 'item',
        key: `${section.key}:${getItemKey(item)}`,
        section,
        item,
        isFirst: index === 0,
        isLast: index === section.items.length - 1,
      })),
    ]);
}

function ItemFrame({ layout, isFirst, isLast, children }) {
  if (layout === 'cards') return <View className="pb-2">{children}</View>;
  const topClass = isFirst ? 'rounded-t-card' : 'rounded-t-none';
  const bottomClass = isLast ? 'mb-2.5 rounded-b-card' : 'mb-0 rounded-b-none';
  return (
    <View className={`overflow-hidden bg-surface ${topClass} ${bottomClass}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <Spinner />;
  if (!query.isFetchNextPageError) return null;
  return <Button label={t('common.retry')} tone="plain" onPress={() => query.fetchNextPage()} />;
}

/**
 * The body of a list screen in all its states. It pulls to refresh and pages as it scrolls.
 *
 * @param {{key: string, title?: string, detail?: string, layout?: string, items: any[]}[]} props.sections
 * @param {'grouped' | 'cards'} props.layout A section's rows share a card, or each draws its own.
 * @param {object} props.empty EmptyState props, shown when no section has items.
 */
export function QueryList({
  query,
  sections,
  renderItem,
  renderHeading = renderDefaultHeading,
  getItemKey = getItemId,
  layout = 'grouped',
  skeleton = <ListSkeleton />,
  empty,
  errorTitle,
  header,
  footer,
  ...listProps
}) {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(query);
  const hasData = getAvailableData(query) !== undefined;
  const rows = useMemo(
    () => (hasData ? flattenSections(sections, getItemKey) : []),
    [hasData, sections, getItemKey],
  );

  function renderRow({ item: row }) {
    if (row.type === 'heading')
      return <View className="min-h-px">{renderHeading(row.section)}</View>;
    return (
      <ItemFrame layout={row.section.layout ?? layout} isFirst={row.isFirst} isLast={row.isLast}>
        {renderItem(row.item, row.section)}
      </ItemFrame>
    );
  }

  function loadNextPage() {
    // A hidden screen's rows can measure zero, which puts its list at the end.
    if (query.isEnabled && query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={padding}
      ListHeaderComponent={header}
      ListEmptyComponent={
        hasData ? (
          empty && <EmptyState {...empty} />
        ) : (
          <QueryPlaceholder query={query} errorTitle={errorTitle} skeleton={skeleton} />
        )
      }
      ListFooterComponent={
        <>
          <NextPageStatus query={query} />
          {hasData && footer}
        </>
      }
      {...listProps}
    />
  );
}
