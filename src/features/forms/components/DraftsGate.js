import { useTranslation } from 'react-i18next';

import { DetailSkeleton, ErrorState, Screen, ScreenHeader, ScrollContent } from '@/components/ui';
import { useDraftState, useDraftStore } from '@/lib/drafts/hooks';
import { useMembership } from '@/lib/session/hooks';

/** Renders its children once the stored drafts have been read. */
export function DraftsGate({ children }) {
  const { t } = useTranslation();
  const { membershipId } = useMembership();
  const { loadDrafts } = useDraftStore();
  const loadStatus = useDraftState((state) => state.loadStatuses[membershipId]);
  if (loadStatus === 'loaded') return children;
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollContent>
        {loadStatus === 'failed' ? (
          <ErrorState
            title={t('forms.draftsLoadFailed')}
            error={{ code: 'unknown' }}
            onRetry={() => loadDrafts(membershipId)}
          />
        ) : (
          <DetailSkeleton />
        )}
      </ScrollContent>
    </Screen>
  );
}
