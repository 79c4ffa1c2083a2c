import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlertCard } from '@/components/AlertCard';
import { Button, FormTextField, Headline, ScrollContent } from '@/components/ui';
import { useIsOffline } from '@/lib/session/hooks';
import { requireText } from '@/lib/ui/formRules';

import { IDLE_TIMEOUT_MS, useTimer } from '../useTimer';
import { HostField } from './HostField';
import { KioskFrame } from './KioskFrame';

// Autofill and keyboard suggestions would offer one visitor's details to the next.
const INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  autoCapitalize: 'words',
  maxLength: 100,
};

function RequestError({ step, error }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline && !error) return null;
  const code = isOffline ? 'offline' : error.code;
  return <AlertCard message={t([`kiosk.${step}.error.${code}`, `kiosk.${step}.error.unknown`])} />;
}

/**
 * Asks for the visitor's name, and with `hasDetails` for their company and host too.
 *
 * @param {{step: 'arrival' | 'departure'}} props
 */
export function VisitorForm({ step, hasDetails, mutation, onSuccess, onBack, onReset }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const restartIdleTimer = useTimer(onReset, IDLE_TIMEOUT_MS);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { visitorName: '', company: '', host: null },
  });
  const fieldProps = { ...INPUT_PROPS, control, onChange: restartIdleTimer };

  useEffect(restartIdleTimer, [restartIdleTimer]);

  const submitForm = handleSubmit(({ host, ...visitor }) => {
    restartIdleTimer();
    mutation.mutate({ ...visitor, hostId: host?.id }, { onSuccess: () => onSuccess(host) });
  }, restartIdleTimer);

  const footer = (
    <>
      <RequestError step={step} error={mutation.error} />
      <View className="flex-row gap-2">
        <Button label={t('common.back')} tone="muted" onPress={onBack} />
        <Button
          label={t(`kiosk.${step}.confirm`)}
          className="flex-1"
          requiresConnection
          isPending={mutation.isPending}
          onPress={submitForm}
        />
      </View>
    </>
  );

  return (
    <KioskFrame footer={footer}>
      <ScrollContent ref={scrollRef} gap={14} onTouchStart={restartIdleTimer}>
        <View className="pb-1 pt-4 md:pb-4 lg:pt-10">
          <Headline title={t(`kiosk.${step}.title`)} subtitle={t(`kiosk.${step}.subtitle`)} />
        </View>
        <FormTextField
          {...fieldProps}
          name="visitorName"
          rules={requireText(t('kiosk.nameRequired'))}
          label={t('kiosk.name')}
          enterKeyHint={hasDetails ? 'next' : 'done'}
          submitBehavior="submit"
          onSubmitEditing={hasDetails ? () => setFocus('company') : submitForm}
        />
        {hasDetails && (
          <>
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
          </>
        )}
      </ScrollContent>
    </KioskFrame>
  );
}
