import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen, ScreenHeader, SegmentedControl } from '@/components/ui';
import { useDraftState } from '@/lib/drafts/hooks';
import { useMembership } from '@/lib/session/hooks';

import { useFormsListQuery } from '../api';
import { FormList } from '../components/FormList';
import { SubmissionList } from '../components/SubmissionList';

const VIEWS = ['forms', 'submissions'];

export function FormsScreen() {
  const { t } = useTranslation();
  const { membershipId } = useMembership();
  const [view, setView] = useState('forms');
  const query = useFormsListQuery(view);
  const drafts = useDraftState((state) => state.drafts)
    .filter((draft) => draft.membershipId === membershipId)
    .sort((first, second) => second.updatedAt - first.updatedAt);
  const count = drafts.length;
  const eyebrow = count > 0 ? t('forms.unsentCount', { count }) : t('forms.eyebrow');

  return (
    <Screen query={query} header={<ScreenHeader eyebrow={eyebrow} title={t('modules.forms')} />}>
      <View className="px-4 pb-2.5">
        <SegmentedControl
          label={t('modules.forms')}
          options={VIEWS.map((value) => ({ value, label: t(`forms.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'forms' ? (
        <FormList query={query} drafts={drafts} />
      ) : (
        <SubmissionList query={query} drafts={drafts} onBrowseForms={() => setView('forms')} />
      )}
    </Screen>
  );
}
