import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeEntry } from '@/components/code/CodeEntry';
import { Button, EmptyState, Screen, ScreenHeader, ScrollContent } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { navigateBack } from '@/lib/navigation/navigation';
import { useMembership } from '@/lib/session/hooks';
import { showErrorToast } from '@/lib/ui/toast';

import { useConfirmEmailChangeMutation, useStartEmailChangeMutation } from '../api';
import { EmailForm } from '../components/EmailForm';

function CodeStep({ change, onResent, onAddressRefused, onCancel }) {
  const { t } = useTranslation();
  const resend = useStartEmailChangeMutation();
  const confirmation = useConfirmEmailChangeMutation(change.changeId, onAddressRefused);

  function resendCode(onSent) {
    resend.mutate(change.email, {
      onError: showErrorToast,
      onSuccess(nextChange) {
        onResent(nextChange);
        onSent();
      },
    });
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('profile.email.useAnother')}
          tone="plain"
          size="small"
          onPress={onCancel}
        />
      }
    >
      <CodeEntry
        email={change.email}
        verification={confirmation}
        isResending={resend.isPending}
        onResend={resendCode}
      />
    </Screen>
  );
}

function SuccessStep({ email }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="check"
        title={t('profile.email.changedTitle')}
        message={t('profile.email.changedMessage', { email })}
        action={{ label: t('profile.email.done'), onPress: navigateBack }}
      />
    </ScrollContent>
  );
}

export function ChangeEmailScreen() {
  const { t } = useTranslation();
  const { user } = useMembership();
  const form = useForm({ defaultValues: { email: '' } });
  const [change, setChange] = useState(null);

  function returnToForm(error) {
    setChange(null);
    form.setError('email', { message: getErrorMessage(error) });
  }

  if (change && change.email !== user.email) {
    return (
      <CodeStep
        change={change}
        onResent={setChange}
        onAddressRefused={returnToForm}
        onCancel={() => setChange(null)}
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader eyebrow={t('profile.eyebrow')} title={t('profile.email.title')} />}
    >
      {change ? (
        <SuccessStep email={user.email} />
      ) : (
        <EmailForm form={form} onCodeSent={(response) => setChange(response)} />
      )}
    </Screen>
  );
}
