import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlertCard } from '@/components/AlertCard';
import {
  Button,
  ButtonRow,
  ProgressBar,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { useDraftStore, useHasDraftWriteError } from '@/lib/drafts/hooks';
import { formatFileSize } from '@/lib/locale/text';
import { navigateBack } from '@/lib/navigation/navigation';
import { useIsOffline } from '@/lib/session/hooks';

import { DiscardDraftButton } from './DiscardDraftButton';
import { StatusCard, SubmissionContent } from './SubmissionContent';
import { QUEUED_STATE } from '../drafts';
import { useOutboxStore, useSubmissionStatus } from '../outbox/outboxStore';

function UploadProgress() {
  const { t } = useTranslation();
  const progress = useOutboxStore((state) => state.progress);
  if (!progress?.totalBytes) return null;
  const { sentBytes, totalBytes } = progress;
  return (
    <View className="gap-1.5">
      <ProgressBar label={t('forms.uploadProgress')} progress={sentBytes / totalBytes} />
      <Text variant="caption" color="textMuted">
        {t('forms.sentBytes', {
          sent: formatFileSize(sentBytes),
          total: formatFileSize(totalBytes),
        })}
      </Text>
    </View>
  );
}

/** A submitted form that the server does not have yet. */
export function QueuedSubmission({ draft }) {
  const { t } = useTranslation();
  const { updateDraft } = useDraftStore();
  const isOffline = useIsOffline();
  const status = useSubmissionStatus(draft);
  const isUploading = status === 'uploading';
  const hasWriteError = useHasDraftWriteError();
  const messageKey = status === 'waiting' && hasWriteError ? 'unsaved' : status;
  const message = t(`forms.statusMessages.${messageKey}`, {
    context: isOffline ? 'offline' : undefined,
    reason: getErrorMessage({ code: draft.errorCode }),
  });
  const mainAction =
    status === 'failed'
      ? { label: t('common.retry'), onPress: () => updateDraft(draft, QUEUED_STATE) }
      : { label: t('common.done'), onPress: navigateBack };

  return (
    <Screen
      header={<ScreenHeader>{!isUploading && <DiscardDraftButton draft={draft} />}</ScreenHeader>}
      footer={
        <>
          {hasWriteError && <AlertCard tone="danger" message={t('forms.draftNotSaved')} />}
          <ButtonRow>
            <Button
              label={t('forms.edit')}
              tone="muted"
              className="flex-1"
              isDisabled={isUploading}
              onPress={() => updateDraft(draft, { status: 'editing', errorCode: null })}
            />
            <Button className="flex-1" {...mainAction} />
          </ButtonRow>
        </>
      }
    >
      <ScrollContent>
        <SubmissionContent
          title={draft.form.title}
          dependantId={draft.dependantId}
          questions={draft.form.fields}
          answers={draft.answers}
        >
          <StatusCard status={status} message={message}>
            {isUploading && <UploadProgress />}
          </StatusCard>
        </SubmissionContent>
      </ScrollContent>
    </Screen>
  );
}
