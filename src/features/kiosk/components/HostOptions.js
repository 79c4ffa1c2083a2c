import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, Card, Icon, ListRow, RowGroup, Spinner, Text } from '@/components/ui';
import { useDebouncedValue } from '@/lib/ui/useDebouncedValue';

import { useHostsQuery } from '../api';

const DEBOUNCE_DELAY_MS = 150;

function HostOption({ host, isSelected, onSelect }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={host.displayName}
      leading={<Avatar name={host.displayName} tone={isSelected ? 'primary' : 'muted'} />}
      trailing={isSelected && <Icon name="check" color="primaryText" />}
      onPress={() => onSelect(host)}
    />
  );
}

export function HostOptions({ text, selectedHost, onSelect }) {
  const { t } = useTranslation();
  const query = useHostsQuery(useDebouncedValue(text, DEBOUNCE_DELAY_MS));
  const matches = query.data?.results ?? [];
  // A response that arrives after the tap may omit the selected host, who must stay in view.
  const isSelectionOmitted = selectedHost && !matches.some(({ id }) => id === selectedHost.id);
  const hosts = isSelectionOmitted ? [selectedHost, ...matches] : matches;

  if (query.isPending) return <Spinner />;
  if (hosts.length === 0) {
    return (
      <Card className="gap-3">
        <Text color="textMuted">
          {t(query.isError ? 'kiosk.host.searchFailed' : 'kiosk.host.noMatches')}
        </Text>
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
    </View>
  );
}
