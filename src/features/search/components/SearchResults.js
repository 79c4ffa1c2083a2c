import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, QueryList, SectionHeading, Text } from '@/components/ui';
import { groupItems } from '@/lib/data/collections';
import { isModuleEnabled, findTarget } from '@/lib/navigation/modules';
import { useTenant } from '@/lib/session/hooks';
import { useDebouncedValue } from '@/lib/ui/useDebouncedValue';

import { useSearchQuery } from '../api';
import { ResultRow } from './ResultRow';

const DEBOUNCE_DELAY_MS = 150;
const TRUNCATION_ITEM = { id: 'truncation' };

function buildSections(data, tenant) {
  return groupItems(data?.results ?? [], (result) => result.type)
    .filter(({ key }) => isModuleEnabled(tenant, findTarget(key)?.moduleKey))
    .map(({ key, items }) => ({
      key,
      items: data.truncatedTypes.includes(key) ? [...items, TRUNCATION_ITEM] : items,
    }));
}

function TruncationRow({ type, isExpanded, onExpand }) {
  const { t } = useTranslation();
  if (isExpanded) {
    return (
      <Text variant="caption" color="textMuted" className="p-4 text-center">
        {t('search.refine')}
      </Text>
    );
  }
  const label = t('search.showMore', { group: t(`search.groups.${type}`) });
  return <Button label={label} tone="plain" onPress={() => onExpand(type)} />;
}

export function SearchResults({ text, onOpenResult }) {
  const { t } = useTranslation();
  const tenant = useTenant();
  const debouncedText = useDebouncedValue(text, DEBOUNCE_DELAY_MS);
  const [search, setSearch] = useState({ text: debouncedText });
  // A new text is searched in all types again.
  if (search.text !== debouncedText) setSearch({ text: debouncedText });
  const selectType = (type) => setSearch({ text: search.text, type });
  const query = useSearchQuery(search.text, search.type);
  const sections = useMemo(() => buildSections(query.data, tenant), [query.data, tenant]);

  function openResult({ type, id }) {
    Keyboard.dismiss();
    onOpenResult();
    router.navigate(findTarget(type).getPath(id));
  }

  function renderItem(item, { key: type }) {
    if (item !== TRUNCATION_ITEM) return <ResultRow result={item} onOpen={openResult} />;
    return (
      <TruncationRow type={type} isExpanded={type === query.data.type} onExpand={selectType} />
    );
  }

  const header = query.data?.type && (
    <Button
      label={t('search.showAll')}
      icon="arrow-left"
      tone="soft"
      size="small"
      className="mt-1 self-start"
      onPress={() => selectType(undefined)}
    />
  );

  return (
    <QueryList
      // The key returns the list to its top when other results arrive.
      key={`${query.data?.type}:${query.data?.text}`}
      query={query}
      sections={sections}
      header={header}
      renderHeading={({ key }) => <SectionHeading title={t(`search.groups.${key}`)} />}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      errorTitle={t('search.loadFailed')}
      empty={{
        icon: 'search',
        tone: 'muted',
        title: t('search.empty.title', { text: query.data?.text }),
        message: t('search.empty.message'),
      }}
    />
  );
}
