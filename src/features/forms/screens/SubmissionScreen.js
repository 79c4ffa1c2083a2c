import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, QueryScroll, Screen, ScreenHeader } from '@/components/ui';
import { useDraftState } from '@/lib/drafts/hooks';
import { navigateBack } from '@/lib/navigation/navigation';
import { useMembership, useTenant } from '@/lib/session/hooks';
import { formatLongDay, formatTime } from '@/lib/time/dates';

import { useSubmissionQuery } from '../api';
import { DraftsGate } from '../components/DraftsGate';
import { QueuedSubmission } from '../components/QueuedSubmission';
import { SubmissionContent } from '../components/SubmissionContent';
import { getDraftPath } from '../drafts';

function SentSubmission({ id }) {
  const { t } = useTranslation();
  const tenant = useTenant();
  const query = useSubmissionQuery(id);
  const footer = query.data && <Button label={t('common.done')} onPress={navigateBack} />;
  return (
    <Screen query={query} header={<ScreenHeader />} footer={footer}>
      <QueryScroll query={query} errorTitle={t('forms.submissionLoadFailed')}>
        {({ formTitle, status, submittedAt, questions, answers }) => (
          <SubmissionContent
            title={formTitle}
            status={status}
            message={t('forms.statusMessages.submitted', {
              organisation: tenant.name,
              day: formatLongDay(submittedAt),
              time: formatTime(submittedAt),
            })}
            questions={questions}
            answers={answers}
          />
        )}
      </QueryScroll>
    </Screen>
  );
}

/** Follows one submission id from the outbox to the server. */
export function SubmissionScreen() {
  const { id } = useLocalSearchParams();
  const { membershipId } = useMembership();
  const draft = useDraftState(({ drafts }) =>
    drafts.find((item) => item.submissionId === id && item.membershipId === membershipId),
  );
  if (draft?.status === 'editing') return <Redirect href={getDraftPath(draft)} />;
  return (
    <DraftsGate>
      {draft ? <QueuedSubmission draft={draft} /> : <SentSubmission id={id} />}
    </DraftsGate>
  );
}
