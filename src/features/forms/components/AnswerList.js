import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Attachment } from '@/components/attachments/Attachment';
import { RowGroup, Text } from '@/components/ui';

import { formatAnswer, isAttachmentField } from '../answers';

function AnswerValue({ question, value }) {
  const { t } = useTranslation();
  if (value === undefined && question.format !== 'checkbox') {
    return <Text color="textMuted">{t('forms.notAnswered')}</Text>;
  }
  if (!isAttachmentField(question)) {
    return (
      <Text selectable variant={question.format === 'long_text' ? 'body' : 'rowTitle'}>
        {formatAnswer(question, value)}
      </Text>
    );
  }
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
        <View key={question.key} className="gap-0.5 px-4 py-3.5">
          <Text variant="caption" color="textMuted">
            {question.label}
          </Text>
          <AnswerValue question={question} value={answers[question.key]} />
        </View>
      ))}
    </RowGroup>
  );
}
