import { useTranslation } from 'react-i18next';

import { useOpenLink } from '@/lib/navigation/useOpenLink';
import { useServices } from '@/services/ServicesContext';

import { IconLabel, Touchable } from './ui';

/** Opens the server's public privacy page in the browser. */
export function PrivacyPolicyLink() {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const openLink = useOpenLink();
  return (
    <Touchable
      role="link"
      label={t('privacy.policy')}
      className="justify-center self-center px-4"
      onPress={() => openLink(`${apiUrl}/privacy`)}
    >
      <IconLabel
        icon="external-link"
        label={t('privacy.policy')}
        color="primaryText"
        weight="bold"
      />
    </Touchable>
  );
}
