import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, Section } from '@/components/ui';

import { usePreferenceMutation } from '../api';
import { isKnownKind } from '../kinds';

/** The kinds whose e-mail the member stopped with its unsubscribe link, if there are any. */
export function UnsubscribedSection({ allPreferences }) {
  const { t } = useTranslation();
  const { mutate: setPreference } = usePreferenceMutation();
  const preferences = allPreferences.filter(
    ({ kind, isEmailEnabled }) => isEmailEnabled === false && isKnownKind(kind),
  );
  if (preferences.length === 0) return null;

  function renderRow({ kind }) {
    const title = t(`notifications.kinds.${kind}`);
    const button = (
      <Button
        requiresConnection
        size="small"
        tone="soft"
        label={t('notifications.unsubscribed.action')}
        accessibilityLabel={t('notifications.unsubscribed.actionFor', { title })}
        onPress={() => setPreference({ kind, isEnabled: true, isEmailOnly: true })}
      />
    );
    return <ListRow key={kind} title={title} status={button} />;
  }

  return (
    <Section title={t('notifications.unsubscribed.title')}>
      <RowGroup>{preferences.map(renderRow)}</RowGroup>
    </Section>
  );
}
