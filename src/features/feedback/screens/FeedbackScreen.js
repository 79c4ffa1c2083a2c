import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AlertCard } from '@/components/AlertCard';
import {
  Button,
  EmptyState,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '@/components/ui';
import { getFieldErrorMessage } from '@/lib/api/errorMessages';
import { navigateBack } from '@/lib/navigation/navigation';
import { useTenant } from '@/lib/session/hooks';

import { useSendFeedbackMutation } from '../api';
import { FeedbackFields } from '../components/FeedbackFields';
import { useFeedbackForm } from '../useFeedbackForm';

function SendButton({ control, mutation, onPress }) {
  const { t } = useTranslation();
  const channel = useWatch({ control, name: 'channel' });
  return (
    <>
      {mutation.error && (
        <AlertCard
          tone="danger"
          message={t('feedback.sendFailed', {
            reason: getFieldErrorMessage(mutation.error, 'screenshotUrl'),
          })}
        />
      )}
      <Button
        label={t(`feedback.${channel}.send`)}
        isPending={mutation.isPending}
        requiresConnection
        onPress={onPress}
      />
    </>
  );
}

function Confirmation({ header, channel }) {
  const { t } = useTranslation();
  const tenant = useTenant();
  return (
    <Screen header={header} footer={<Button label={t('common.done')} onPress={navigateBack} />}>
      <ScrollContent>
        <EmptyState
          icon="check"
          tone="success"
          title={t('feedback.sentTitle')}
          message={t(`feedback.${channel}.sent`, { organisation: tenant.name })}
        />
      </ScrollContent>
    </Screen>
  );
}

/** `?message=` prefills the text, and `?channel=organisation` selects that recipient. */
export function FeedbackScreen() {
  const { t } = useTranslation();
  const { message = '', channel } = useLocalSearchParams();
  const { form, saveValues, isDraftUnsaved } = useFeedbackForm({
    prefilledMessage: String(message),
    isForOrganisation: channel === 'organisation',
  });
  const [sentChannel, setSentChannel] = useState(null);
  const mutation = useSendFeedbackMutation({
    onSuccess(feedback) {
      saveValues(null);
      setSentChannel(feedback.channel);
    },
  });

  const sendFeedback = form.handleSubmit((values) => {
    Keyboard.dismiss();
    mutation.mutate({ ...values, id: saveValues(values) });
  });

  const header = <ScreenHeader eyebrow={t('feedback.eyebrow')} title={t('feedback.title')} />;
  if (form.formState.isLoading) return <Screen header={header} />;
  if (sentChannel) return <Confirmation header={header} channel={sentChannel} />;
  return (
    <Screen
      header={header}
      footer={
        <>
          {isDraftUnsaved && <AlertCard tone="danger" message={t('feedback.draftNotSaved')} />}
          <SendButton control={form.control} mutation={mutation} onPress={sendFeedback} />
        </>
      }
    >
      <ScrollContent>
        <View className="gap-4" style={{ pointerEvents: mutation.isPending ? 'none' : 'auto' }}>
          <FeedbackFields control={form.control} prefilledMessage={String(message)} />
          <RowGroup>
            <ListRow
              icon="inbox"
              title={t('feedback.sent.title')}
              subtitle={t('feedback.sent.subtitle')}
              onPress={() => router.navigate('/feedback/sent')}
            />
          </RowGroup>
        </View>
      </ScrollContent>
    </Screen>
  );
}
