import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentField } from '@/components/attachments/AttachmentField';
import { TenantLogo } from '@/components/TenantLogo';
import { Card, FormTextField, IconCircle, SegmentedControl, Text } from '@/components/ui';
import { useTenant } from '@/lib/session/hooks';
import { useHasLargeText } from '@/lib/ui/useHasLargeText';

const CHANNELS = ['organisation', 'app_maker'];
const MAX_MESSAGE_LENGTH = 5000;

function RecipientCard({ channel }) {
  const { t } = useTranslation();
  const tenant = useTenant();
  const textValues = { organisation: tenant.name };
  const hasLargeText = useHasLargeText();
  const logo =
    channel === 'organisation' ? (
      <TenantLogo tenant={tenant} />
    ) : (
      <IconCircle icon="smartphone" tone="inverse" />
    );
  return (
    <Card accessible aria-live="polite" tone="soft" className="flex-row items-center gap-3">
      {!hasLargeText && logo}
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">{t(`feedback.${channel}.recipient`, textValues)}</Text>
        <Text variant="caption" color="textMuted">
          {t(`feedback.${channel}.readers`, textValues)}
        </Text>
      </View>
    </Card>
  );
}

export function FeedbackFields({ control, prefilledMessage }) {
  const { t } = useTranslation();
  const { field: channel } = useController({ control, name: 'channel' });
  const { field: screenshot } = useController({ control, name: 'screenshot' });

  function validateMessage(message) {
    const text = message.trim();
    if (text === '') return t('feedback.messageRequired');
    return text !== prefilledMessage.trim() || t('feedback.detailsRequired');
  }

  return (
    <>
      <View className="gap-2.5">
        <SegmentedControl
          label={t('feedback.recipient')}
          options={CHANNELS.map((value) => ({ value, label: t(`feedback.${value}.choice`) }))}
          value={channel.value}
          onChange={channel.onChange}
        />
        <RecipientCard channel={channel.value} />
      </View>
      <FormTextField
        control={control}
        name="message"
        rules={{ validate: validateMessage }}
        label={t('feedback.message')}
        placeholder={t(`feedback.${channel.value}.placeholder`)}
        maxLength={MAX_MESSAGE_LENGTH}
        multiline
      />
      <AttachmentField
        kind="screenshot"
        pickerId="feedback"
        label={t('feedback.screenshot')}
        isOptional
        value={screenshot.value}
        onChange={screenshot.onChange}
      />
    </>
  );
}
