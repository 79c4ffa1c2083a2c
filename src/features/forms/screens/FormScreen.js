import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  QueryPlaceholder,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  SkeletonHeadline,
} from '@/components/ui';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { useMembership } from '@/lib/session/hooks';

import { useFormQuery } from '../api';
import { DraftsGate } from '../components/DraftsGate';
import { FormEditor } from '../components/FormEditor';
import { MemberChoice } from '../components/MemberChoice';
import { useDraftEditor } from '../useDraftEditor';

const LABEL_WIDTH_CLASSES = ['w-24', 'w-40', 'w-32', 'w-36'];

function FormSkeleton() {
  return (
    <Skeleton>
      <SkeletonHeadline />
      {LABEL_WIDTH_CLASSES.map((widthClass) => (
        <View key={widthClass} className="gap-2 pt-2">
          <SkeletonBlock className={`ml-1 h-3.5 ${widthClass}`} />
          <View className="h-[52px] rounded-field bg-surface-muted" />
        </View>
      ))}
    </Skeleton>
  );
}

export function FormScreen() {
  const { t } = useTranslation();
  const { id, draftId, memberId } = useLocalSearchParams();
  const { membershipId } = useMembership();
  const query = useFormQuery(id);
  const editor = useDraftEditor(id, draftId, memberId === membershipId ? undefined : memberId);
  // A draft has its own copy of the form, so it opens even when the form does not load.
  const form = getAvailableData(query) ?? editor.draft?.form;
  const isForDependants = form?.family?.some((member) => member.membershipId !== membershipId);
  if (isForDependants && !memberId && !draftId) return <MemberChoice query={query} form={form} />;
  return (
    <DraftsGate>
      {form ? (
        <FormEditor query={query} form={form} editor={editor} />
      ) : (
        <Screen query={query} header={<ScreenHeader />}>
          <ScrollContent>
            <QueryPlaceholder
              query={query}
              errorTitle={t('forms.formLoadFailed')}
              skeleton={<FormSkeleton />}
            />
          </ScrollContent>
        </Screen>
      )}
    </DraftsGate>
  );
}
