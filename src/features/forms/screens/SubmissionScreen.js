import { Redirect, useLocalSearchParams } from 'expo-router';

import { useDraftState } from '@/lib/drafts/hooks';
import { useMembership } from '@/lib/session/hooks';

import { DraftsGate } from '../components/DraftsGate';
import { QueuedSubmission } from '../components/QueuedSubmission';
import { SentSubmission } from '../components/SentSubmission';
import { getDraftPath } from '../drafts';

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
