import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  Icon,
  ListRow,
  RowGroup,
  ScrollContent,
  Section,
} from '@/components/ui';
import { useTenant } from '@/lib/session/hooks';

export function RecentSearches({ searches, onSelect, onClear }) {
  const { t } = useTranslation();
  const { name } = useTenant();
  return (
    <ScrollContent>
      {searches.length === 0 ? (
        <EmptyState
          icon="search"
          title={t('search.intro.title')}
          message={t('search.intro.message', { name })}
        />
      ) : (
        <Section title={t('search.recent.title')}>
          <RowGroup>
            {searches.map((text) => (
              <ListRow
                key={text}
                icon="rotate-ccw"
                title={text}
                trailing={<Icon name="arrow-up-left" color="textMuted" />}
                onPress={() => onSelect(text)}
              />
            ))}
          </RowGroup>
          <Button label={t('search.recent.clear')} tone="plain" size="small" onPress={onClear} />
        </Section>
      )}
    </ScrollContent>
  );
}
