import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftStore } from '@/lib/drafts/hooks';
import { useSession } from '@/lib/session/hooks';
import { showToast } from '@/lib/ui/toast';
import { useServices } from '@/services/ServicesContext';

import { getDraftPath } from './drafts';
import { startOutbox } from './outbox/startOutbox';

/** Runs the outbox on every screen, and says how each send ended. */
export function OutboxRuntime() {
  const { t } = useTranslation();
  const services = useServices();
  const session = useSession();
  const draftStore = useDraftStore();
  const pathname = usePathname();
  const { memberId } = useGlobalSearchParams();

  const announceResult = useEffectEvent((draft, isSent) => {
    const { tenantId, membershipId, dependantId, form, submissionId } = draft;
    session.updates.emit({ tenantId, type: 'form', id: form.id });
    session.updates.emit({ tenantId, type: 'submission', id: null });
    const isInEditor =
      pathname.endsWith(form.id) && (memberId ?? membershipId) === (dependantId ?? membershipId);
    const isOnScreen = pathname.endsWith(submissionId) || (!isSent && isInEditor);
    if (isOnScreen) return;
    const isActiveTenant = tenantId === session.store.getState().activeTenantId;
    const action = { label: t('forms.view'), onPress: () => router.navigate(getDraftPath(draft)) };
    showToast(t(isSent ? 'forms.sentToast' : 'forms.notSentToast', { title: form.title }), {
      icon: isSent ? 'check' : 'alert-circle',
      action: isActiveTenant ? action : undefined,
    });
  });

  useEffect(
    () =>
      startOutbox(
        { services, session, draftStore },
        {
          onSent: (draft) => announceResult(draft, true),
          onStopped: (draft) => announceResult(draft, false),
        },
      ),
    [services, session, draftStore],
  );
  return null;
}
