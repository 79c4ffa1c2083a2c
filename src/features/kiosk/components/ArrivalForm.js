import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FormTextField, Headline, ScrollContent } from '@/components/ui';
import { requireText } from '@/lib/ui/formRules';

import { useArrivalMutation } from '../api';
import { useTimer } from '../useTimer';
import { ArrivalError } from './ArrivalError';
import { HostField } from './HostField';
import { KioskFrame } from './KioskFrame';

const IDLE_TIMEOUT_MS = 60_000;

// Autofill and keyboard suggestions would offer one visitor's details to the next.
const INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  autoCapitalize: 'words',
  maxLength: 100,
};

export function ArrivalForm({ onArrived, onReset }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const arrival = useArrivalMutation();
  const restartIdleTimer = useTimer(onReset, IDLE_TIMEOUT_MS);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { visitorName: '', company: '', host: null },
  });
  const fieldProps = { ...INPUT_PROPS, control, onChange: restartIdleTimer };

  const submitForm = handleSubmit(({ host, ...visitor }) => {
    restartIdleTimer();
    arrival.mutate({ ...visitor, hostId: host.id }, { onSuccess: () => onArrived(host) });
  }, restartIdleTimer);

  const footer = (
    <>
      <ArrivalError error={arrival.error} />
      <Button
        label={t('kiosk.confirm')}
        requiresConnection
        isPending={arrival.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <KioskFrame footer={footer}>
      <ScrollContent ref={scrollRef} gap={14} onTouchStart={restartIdleTimer}>
        <View className="pb-1 pt-4 md:pb-4 lg:pt-16">
          <Headline title={t('kiosk.title')} subtitle={t('kiosk.subtitle')} />
        </View>
        <FormTextField
          {...fieldProps}
          name="visitorName"
          rules={requireText(t('kiosk.nameRequired'))}
          label={t('kiosk.name')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('company')}
        />
        <FormTextField
          {...fieldProps}
          name="company"
          label={t('kiosk.company')}
          isOptional
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('host')}
        />
        <HostField {...fieldProps} onExpand={(y) => scrollRef.current.scrollTo({ y })} />
      </ScrollContent>
    </KioskFrame>
  );
}
