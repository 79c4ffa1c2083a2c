import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, QueryList, RowGroupSkeleton } from '@/components/ui';
import { buildQuestionAction } from '@/lib/navigation/questionAction';
import { useNow } from '@/lib/time/useNow';

import { SubmissionPill } from './SubmissionPill';
import { formatFormSummary } from '../formSummary';

export function FormList({ query, drafts }) {
  const { t } = useTranslation();
  const now = useNow();

  function renderForm(listedForm) {
    const { id, title } = listedForm;
    const draft = drafts.find(
      ({ form, status, review }) => form.id === id && status === 'editing' && !review,
    );
    return (
      <ListRow
        icon="clipboard"
        iconTone="soft"
        title={title}
        subtitle={formatFormSummary(listedForm, now)}
        status={draft && <SubmissionPill draft={draft} />}
        onPress={() => router.navigate(`/forms/${id}`)}
      />
    );
  }

  return (
    <QueryList
      query={query}
      sections={[{ key: 'forms', items: query.data?.results ?? [] }]}
      renderItem={renderForm}
      skeleton={<RowGroupSkeleton />}
      errorTitle={t('forms.loadFailed')}
      empty={{
        icon: 'edit-3',
        title: t('forms.empty.title'),
        message: t('forms.empty.message'),
        action: buildQuestionAction(),
      }}
    />
  );
}
