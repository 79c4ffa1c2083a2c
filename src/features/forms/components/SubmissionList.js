import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BarTextLimit,
  Button,
  Icon,
  ListSkeleton,
  QueryList,
  RowGroup,
  Section,
  Text,
  Touchable,
} from '@/components/ui';
import { useDraftStore } from '@/lib/drafts/hooks';
import { capitalizeText, joinDetails } from '@/lib/locale/text';
import { formatRelativeDay } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';

import { SubmissionPill } from './SubmissionPill';
import { getDraftPath, QUEUED_STATE } from '../drafts';
import { useDependantLabel } from '../family';

function SubmissionRow({ title, dependantId, day, path, draft, decision }) {
  const { t } = useTranslation();
  const { updateDraft } = useDraftStore();
  const dependantLabel = useDependantLabel(dependantId);
  const isFailed = draft?.status === 'failed';
  return (
    <View className="flex-row items-center gap-3 pr-4">
      <Touchable
        onPress={() => router.navigate(path)}
        className="flex-1 flex-row items-center gap-3 py-3.5 pl-4"
      >
        <View className="flex-1 gap-1.5">
          <Text variant="rowTitle">{title}</Text>
          <View className="flex-row flex-wrap items-center gap-2">
            <SubmissionPill draft={draft} decision={decision} />
            <Text variant="caption" color="textMuted">
              {capitalizeText(joinDetails(dependantLabel, day))}
            </Text>
          </View>
        </View>
        {!isFailed && <Icon name="chevron-right" color="textMuted" />}
      </Touchable>
      {isFailed && (
        <BarTextLimit>
          <Button
            label={t('common.retry')}
            accessibilityLabel={`${t('common.retry')}: ${title}`}
            size="small"
            onPress={() => updateDraft(draft, QUEUED_STATE)}
          />
        </BarTextLimit>
      )}
    </View>
  );
}

export function SubmissionList({ query, drafts, onBrowseForms }) {
  const { t } = useTranslation();
  const now = useNow();
  const hasDrafts = drafts.length > 0;

  // A header rather than a section, so that drafts also show when the query has no data.
  const draftSection = (
    <View className="pb-2.5">
      <Section title={t('forms.unsent')}>
        <RowGroup>
          {drafts.map((draft) => (
            <SubmissionRow
              key={draft.id}
              title={draft.form.title}
              dependantId={draft.dependantId}
              day={formatRelativeDay(draft.updatedAt, now)}
              path={getDraftPath(draft)}
              draft={draft}
            />
          ))}
        </RowGroup>
      </Section>
    </View>
  );
  const empty = {
    icon: 'send',
    title: t('forms.noSubmissions.title'),
    message: t('forms.noSubmissions.message'),
    action: { label: t('forms.noSubmissions.action'), onPress: onBrowseForms },
  };

  return (
    <QueryList
      query={query}
      header={hasDrafts ? draftSection : null}
      sections={[{ key: 'sent', title: t('forms.sent'), items: query.data?.results ?? [] }]}
      renderItem={({ id, formTitle, dependantId, submittedAt, decision }) => (
        <SubmissionRow
          title={formTitle}
          dependantId={dependantId}
          day={formatRelativeDay(submittedAt, now)}
          path={`/forms/submissions/${id}`}
          decision={decision}
        />
      )}
      skeleton={<ListSkeleton hasIcons={false} />}
      errorTitle={t('forms.submissionsLoadFailed')}
      empty={hasDrafts ? null : empty}
    />
  );
}
