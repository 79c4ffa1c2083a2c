import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Headline,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
  Text,
} from '@/components/ui';
import { useDraftState } from '@/lib/drafts/hooks';
import { useMembership } from '@/lib/session/hooks';
import { formatShortDay } from '@/lib/time/dates';
import { formatDeadline } from '@/lib/time/deadlines';
import { useNow } from '@/lib/time/useNow';

import { SubmissionPill } from './SubmissionPill';
import { getDraftPath } from '../drafts';

function MemberRow({ form, member }) {
  const { t } = useTranslation();
  const { membershipId } = useMembership();
  const { membershipId: memberId, name, submittedAt } = member;
  const draft = useDraftState(({ drafts }) =>
    drafts.find(
      (item) => item.form.id === form.id && (item.dependantId ?? item.membershipId) === memberId,
    ),
  );
  const path = draft ? getDraftPath(draft) : `/forms/fill/${form.id}?memberId=${memberId}`;
  return (
    <ListRow
      leading={<Avatar id={memberId} name={name} />}
      title={memberId === membershipId ? t('forms.family.you') : name}
      subtitle={
        submittedAt
          ? t('forms.family.sentOn', { day: formatShortDay(submittedAt) })
          : t('forms.family.notSent')
      }
      status={(draft || submittedAt) && <SubmissionPill draft={draft} />}
      onPress={() => router.navigate(path)}
    />
  );
}

/** Asks a guardian for which family member they fill in `form`. */
export function MemberChoice({ query, form }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Screen query={query} header={<ScreenHeader />}>
      <ScrollContent>
        <Headline
          eyebrow={form.dueOn ? formatDeadline(form.dueOn, now) : t('forms.form')}
          title={form.title}
        />
        {form.description !== '' && (
          <Text color="textMuted" className="px-1">
            {form.description}
          </Text>
        )}
        <Section title={t('forms.family.question')}>
          <RowGroup>
            {form.family.map((member) => (
              <MemberRow key={member.membershipId} form={form} member={member} />
            ))}
          </RowGroup>
        </Section>
        <Text variant="caption" color="textMuted" className="px-1">
          {t('forms.family.privacy')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
