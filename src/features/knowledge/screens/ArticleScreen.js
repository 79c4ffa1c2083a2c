import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RichTextScreen } from '@/components/richText/RichTextScreen';
import { Button } from '@/components/ui';
import { i18n } from '@/i18n';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { capitalizeText } from '@/lib/locale/text';
import { formatLongDay } from '@/lib/time/dates';
import { formatDeadline } from '@/lib/time/deadlines';
import { useNow } from '@/lib/time/useNow';

import { useArticleQuery, useConfirmArticleMutation } from '../api';

function buildConfirmationCallout({ dueOn, confirmedAt }, now) {
  if (confirmedAt) {
    const title = i18n.t('knowledge.confirmation.done');
    return { tone: 'success', title, message: capitalizeText(formatLongDay(confirmedAt)) };
  }
  const title = i18n.t('knowledge.confirmation.request');
  return { tone: 'warning', title, message: dueOn && formatDeadline(dueOn, now) };
}

export function ArticleScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const now = useNow();
  const query = useArticleQuery(id);
  const mutation = useConfirmArticleMutation(id);
  const confirmation = getAvailableData(query)?.confirmation;
  const confirmButton = confirmation?.confirmedAt === null && (
    <Button
      requiresConnection
      icon="check"
      label={t('knowledge.confirmation.action')}
      isPending={mutation.isPending}
      onPress={() => mutation.mutate(confirmation.version)}
    />
  );
  return (
    <RichTextScreen
      query={query}
      errorTitle={t('knowledge.articleLoadFailed')}
      footer={confirmButton}
      getContent={({ title, bodyHtml, categoryName, updatedAt }) => ({
        title,
        bodyHtml,
        eyebrow: categoryName,
        callout: confirmation && buildConfirmationCallout(confirmation, now),
        footnote: t('knowledge.updated', { day: formatLongDay(updatedAt) }),
      })}
    />
  );
}
