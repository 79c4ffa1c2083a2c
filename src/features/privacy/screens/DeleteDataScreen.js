import { useTranslation } from 'react-i18next';

import {
  ListSkeleton,
  QueryScroll,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  Text,
} from '@/components/ui';
import { useMembership } from '@/lib/session/hooks';

import { useDeletionRequestsQuery } from '../api';
import { DeletionOption, DependantDeletionOption } from '../components/DeletionOption';
import {
  PendingDeletionCard,
  PendingDependantDeletionCard,
} from '../components/PendingDeletionCard';
import { useManagedDependants } from '../useManagedDependants';

function DeletionRequests({ requests, formerTenants = [] }) {
  const { t } = useTranslation();
  // A person without an organisation reaches this screen too.
  const tenant = useMembership()?.tenant;
  const dependants = useManagedDependants();
  const scheduledDependants = dependants.filter(({ deletionDueAt }) => deletionDueAt);
  const otherDependants = dependants.filter(({ deletionDueAt }) => !deletionDueAt);
  const isRequested = (tenantId) => requests.some((request) => request.tenantId === tenantId);
  return (
    <>
      <Text color="textMuted" className="px-1">
        {t('privacy.deletion.intro')}
      </Text>
      {requests.length + scheduledDependants.length > 0 && (
        <Section title={t('privacy.deletion.pending')}>
          {requests.map((request) => (
            <PendingDeletionCard key={request.id} request={request} />
          ))}
          {scheduledDependants.map((dependant) => (
            <PendingDependantDeletionCard key={dependant.id} dependant={dependant} />
          ))}
        </Section>
      )}
      {!isRequested(null) && (
        <Section title={t('privacy.deletion.choose')}>
          <RowGroup>
            {tenant && !isRequested(tenant.id) && <DeletionOption scope="tenant" tenant={tenant} />}
            {formerTenants
              .filter(({ id }) => !isRequested(id))
              .map((formerTenant) => (
                <DeletionOption key={formerTenant.id} scope="formerTenant" tenant={formerTenant} />
              ))}
            <DeletionOption scope="account" />
          </RowGroup>
        </Section>
      )}
      {otherDependants.length > 0 && (
        <Section title={t('privacy.family.title')}>
          <RowGroup>
            {otherDependants.map((dependant) => (
              <DependantDeletionOption key={dependant.id} dependant={dependant} />
            ))}
          </RowGroup>
          <Text variant="caption" color="textMuted" className="px-1">
            {t('privacy.family.ownDeletion')}
          </Text>
        </Section>
      )}
    </>
  );
}

export function DeleteDataScreen() {
  const { t } = useTranslation();
  const query = useDeletionRequestsQuery();
  return (
    <Screen
      query={query}
      header={<ScreenHeader eyebrow={t('privacy.eyebrow')} title={t('profile.deleteData')} />}
    >
      <QueryScroll
        query={query}
        errorTitle={t('privacy.deletion.loadFailed')}
        skeleton={<ListSkeleton />}
      >
        {({ results, formerTenants }) => (
          <DeletionRequests requests={results} formerTenants={formerTenants} />
        )}
      </QueryScroll>
    </Screen>
  );
}
