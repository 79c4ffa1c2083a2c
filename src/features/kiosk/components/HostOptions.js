import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, Card, Icon, ListRow, RowGroup, Spinner, Text } from '@/components/ui';
import { useDebouncedValue } from '@/lib/ui/useDebouncedValue';

import { useHostsQuery } from '../api';

const DEBOUNCE_DELAY_MS = 300;
// The server matches shorter text only against whole words.
const MIN_PREFIX_LENGTH = 3;

function getEmptyMessageKey(text, error) {
  if (error?.code === 'lookup_rate_limited') return 'kiosk.host.rateLimited';
  if (error) return 'kiosk.host.searchFailed';
  return text.length < MIN_PREFIX_LENGTH ? 'kiosk.host.hint' : 'kiosk.host.noMatches';
}

function HostOption({ host, isSelected, onSelect }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={host.displayName}
      subtitle={host.detail}
      leading={<Avatar id={host.id} name={host.displayName} isHighlighted={isSelected} />}
      trailing={isSelected && <Icon name="check" color="primaryText" />}
      onPress={() => onSelect(host)}
    />
  );
}

export function HostOptions({ text, selectedHost, onSelect }) {
  const { t } = useTranslation();
  const debouncedText = useDebouncedValue(text, DEBOUNCE_DELAY_MS);
  const query = useHostsQuery(debouncedText);
  const matches = query.data?.results ?? [];
  // A response that arrives after the tap may omit the selected host, who must stay in view.
  const isSelectionOmitted = selectedHost && !matches.some(({ id }) => id === selectedHost.id);
  const hosts = isSelectionOmitted ? [selectedHost, ...matches] : matches;

  if (hosts.length === 0) {
    if (query.isFetching || text !== debouncedText) return <Spinner />;
    return (
      <Card className="gap-3">
        <Text color="textMuted">{t(getEmptyMessageKey(text, query.error))}</Text>
        {query.isError && (
          <Button
            label={t('common.retry')}
            tone="muted"
            size="small"
            onPress={() => query.refetch()}
          />
        )}
      </Card>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('kiosk.host.matches')}>
      <RowGroup>
        {hosts.map((host) => (
          <HostOption
            key={host.id}
            host={host}
            isSelected={host.id === selectedHost?.id}
            onSelect={onSelect}
          />
        ))}
      </RowGroup>
      {query.data?.hasMore && (
        <Text variant="caption" color="textMuted" className="px-1 pt-2">
          {t('kiosk.host.hasMore')}
        </Text>
      )}
    </View>
  );
}
