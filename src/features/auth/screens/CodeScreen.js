import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { CodeEntry } from '@/components/code/CodeEntry';
import { Screen, ScreenHeader } from '@/components/ui';
import { showErrorToast } from '@/lib/ui/toast';

import { useStartSignInMutation, useVerifyCodeMutation } from '../api';

export function CodeScreen({ signInPathname = '/sign-in' }) {
  const { signInId, emailHint, identifier } = useLocalSearchParams();
  const verification = useVerifyCodeMutation(signInId);
  const resend = useStartSignInMutation();

  function resendCode(onSent) {
    resend.mutate(identifier, {
      onError: showErrorToast,
      onSuccess(signIn) {
        router.setParams(signIn);
        onSent();
      },
    });
  }

  if (!signInId) return <Redirect href={signInPathname} />;
  return (
    <Screen header={<ScreenHeader />}>
      <CodeEntry
        email={emailHint}
        verification={verification}
        isResending={resend.isPending}
        onResend={resendCode}
      />
    </Screen>
  );
}
