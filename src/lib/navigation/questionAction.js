import { router } from 'expo-router';

import { i18n } from '@/i18n';

/** Returns Button props that open Feedback, for a list that only the organisation can fill. */
export function buildQuestionAction() {
  return {
    label: i18n.t('feedback.askQuestion'),
    onPress: () => router.navigate('/feedback?channel=organisation'),
  };
}
