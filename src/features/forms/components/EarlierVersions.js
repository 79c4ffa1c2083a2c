import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, RowGroup, Section } from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';
import { formatShortDay, formatTime } from '@/lib/time/dates';

import { AnswerList } from './AnswerList';
import { DecisionCard } from './DecisionCard';

function EarlierVersion({ version, number }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { submittedAt, decidedAt, questions, answers } = version;
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('forms.version', { number })}
          subtitle={joinDetails(formatShortDay(submittedAt), formatTime(submittedAt))}
          aria-expanded={isExpanded}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowGroup>
      {isExpanded && decidedAt !== null && <DecisionCard review={version} />}
      {isExpanded && <AnswerList questions={questions} answers={answers} />}
    </>
  );
}

/** `versions` are ordered latest first. */
export function EarlierVersions({ versions }) {
  const { t } = useTranslation();
  if (versions.length === 0) return null;
  return (
    <Section title={t('forms.earlierVersions')}>
      {versions.map((version, index) => (
        <EarlierVersion
          key={version.submittedAt}
          version={version}
          number={versions.length - index}
        />
      ))}
    </Section>
  );
}
