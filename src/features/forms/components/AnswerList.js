import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocalAttachment } from '@/components/attachments/LocalAttachment';
import { RowGroup, Text } from '@/components/ui';

import { SubmittedAttachment } from './SubmittedAttachment';
import { formatAnswer, isAttachmentField } from '../answers';

function AnswerValue({ question, value }) {
  const { t } = useTranslation();
  if (value === undefined) return <Text color="textMuted">{t('forms.notAnswered')}</Text>;
  if (!isAttachmentField(question)) return <Text selectable>{formatAnswer(question, value)}</Text>;
  const Attachment = value.path ? LocalAttachment : SubmittedAttachment;
  return (
    <View className="pt-1">
      <Attachment attachment={value} />
    </View>
  );
}

/** The answers of a draft or a submission, by the keys of `questions`. */
export function AnswerList({ questions, answers }) {
  return (
    <RowGroup>
      {questions.map((question) => (
        <View key={question.key} className="gap-1 px-4 py-3.5">
          <Text variant="caption" weight="bold" color="textMuted">
            {question.label}
          </Text>
          <AnswerValue question={question} value={answers[question.key]} />
        </View>
      ))}
    </RowGroup>
  );
}
