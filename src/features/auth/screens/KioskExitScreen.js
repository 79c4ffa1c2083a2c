import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Headline, Screen, ScreenHeader, ScrollContent, Text } from '@/components/ui';
import { navigateBack } from '@/lib/navigation/navigation';
import { useSessionState } from '@/lib/session/hooks';
import { selectBrandTenant } from '@/lib/session/selectors';

import { IdentifierForm } from '../components/IdentifierForm';

export function KioskExitScreen() {
  const { t } = useTranslation();
  const { name } = useSessionState(selectBrandTenant);
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollContent gap={14}>
        <View className="max-h-20 flex-1" />
        <Headline title={t('auth.kioskExit.title')} />
        <Text color="textMuted" className="-mt-2.5 px-1">
          {t('auth.kioskExit.message', { name })}
        </Text>
        <IdentifierForm
          label={t('auth.kioskExit.field')}
          invalidMessage={t('auth.kioskExit.invalid')}
          autoComplete="off"
          codePathname="/kiosk/code"
        />
        <Button label={t('auth.kioskExit.cancel')} tone="plain" onPress={navigateBack} />
      </ScrollContent>
    </Screen>
  );
}
