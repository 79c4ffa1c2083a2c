import { useTranslation } from 'react-i18next';

import { AlertCard } from '@/components/AlertCard';
import { Button, DetailSkeleton, QueryScroll, Screen, ScreenHeader } from '@/components/ui';
import { useDraftStore } from '@/lib/drafts/hooks';
import { navigateBack } from '@/lib/navigation/navigation';
import { useMembership, useTenant } from '@/lib/session/hooks';
import { formatLongDay, formatTime } from '@/lib/time/dates';
import { useServices } from '@/services/ServicesContext';

import { DecisionCard } from './DecisionCard';
import { EarlierVersions } from './EarlierVersions';
import { StatusCard, SubmissionContent } from './SubmissionContent';
import { useSubmission } from '../api';
import { buildCorrectionDraft } from '../drafts';

function SubmissionStatus({ submission }) {
  const { t } = useTranslation();
  const tenant = useTenant();
  if (submission.decidedAt) return <DecisionCard review={submission} />;
  const status = submission.decision ?? submission.status;
  const message = t(`forms.statusMessages.${status}`, {
    organisation: tenant.name,
    day: formatLongDay(submission.submittedAt),
    time: formatTime(submission.submittedAt),
  });
  return <StatusCard status={status} message={message} />;
}

function MainAction({ submission }) {
  const { t } = useTranslation();
  const { generateUuid } = useServices();
  const membership = useMembership();
  const draftStore = useDraftStore();

  // SubmissionScreen redirects to the editor as soon as the draft exists.
  function startCorrection() {
    if (draftStore.listDrafts().some(({ submissionId }) => submissionId === submission.id)) return;
    draftStore.addDraft(buildCorrectionDraft(membership, submission, generateUuid));
  }

  if (submission.decision !== 'sent_back') {
    return <Button label={t('common.done')} onPress={navigateBack} />;
  }
  if (!submission.correctionForm) {
    return <AlertCard tone="warning" message={t('forms.notCorrectable')} />;
  }
  return <Button label={t('forms.correct')} onPress={startCorrection} />;
}

/** A submission that the server has. */
export function SentSubmission({ id }) {
  const { t } = useTranslation();
  const { query, submission } = useSubmission(id);
  const footer = submission && <MainAction submission={submission} />;
  return (
    <Screen query={query} header={<ScreenHeader />} footer={footer}>
      <QueryScroll
        query={query}
        skeleton={<DetailSkeleton hasIcons={false} />}
        errorTitle={t('forms.submissionLoadFailed')}
      >
        {() => (
          <>
            <SubmissionContent
              title={submission.formTitle}
              dependantId={submission.dependantId}
              questions={submission.questions}
              answers={submission.answers}
            >
              <SubmissionStatus submission={submission} />
            </SubmissionContent>
            <EarlierVersions versions={submission.earlierVersions} />
          </>
        )}
      </QueryScroll>
    </Screen>
  );
}
