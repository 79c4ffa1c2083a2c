import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkedText } from '@/components/LinkedText';
import { BarTextLimit, Card, RowGroup, Section, Text } from '@/components/ui';

function renderAgendaItem(text, index) {
  return (
    <View key={index} className="flex-row items-center gap-3 px-4 py-3.5">
      <View className="min-h-[30px] min-w-[30px] items-center justify-center rounded-full bg-surface-muted">
        <BarTextLimit>
          <Text variant="caption" weight="bold">
            {index + 1}
          </Text>
        </BarTextLimit>
      </View>
      <LinkedText text={text} variant="rowTitle" className="flex-1" />
    </View>
  );
}

export function AgendaSection({ agendaItems }) {
  const { t } = useTranslation();
  return (
    <Section title={t('meetings.agenda')}>
      {agendaItems.length > 0 ? (
        <RowGroup>{agendaItems.map(renderAgendaItem)}</RowGroup>
      ) : (
        <Card>
          <Text color="textMuted">{t('meetings.noAgenda')}</Text>
        </Card>
      )}
    </Section>
  );
}
