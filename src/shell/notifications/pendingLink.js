import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { router, useGlobalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useOpenNotification } from '@/features/notifications/useOpenNotification';
import { i18n } from '@/i18n';
import { navigateHome, navigateTo } from '@/lib/navigation/navigation';
import { linkStore, setPendingLink } from '@/lib/navigation/pendingLinkStore';
import { useMembership, useSession, useSessionState } from '@/lib/session/hooks';
import { selectSessionPhase } from '@/lib/session/selectors';
import { showToast } from '@/lib/ui/toast';
import { useServices } from '@/services/ServicesContext';

import { getDeferredPath } from './deepLinks';
import { findMembership, selectCanOpenNotifications } from './selectors';

function deferDeepLink(session, url) {
  const path = getDeferredPath(url, selectSessionPhase(session.store.getState()));
  if (path) setPendingLink({ paths: [path] });
}

async function activateLinkTenant(session, link) {
  const { getState } = session.store;
  // The stored account lacks a membership that was accepted on another device.
  if (!findMembership(getState(), link.membershipId)) await session.syncWithServer();
  if (linkStore.getState().link !== link) return;
  const membership = findMembership(getState(), link.membershipId);
  const { activeTenantId } = getState();
  if (!membership) {
    setPendingLink(null);
    showToast(i18n.t('common.unavailable.title'));
  } else if (membership.tenantId !== activeTenantId) {
    if (activeTenantId) navigateHome();
    await session.selectTenant(membership.tenantId);
  }
}

/** Holds notification taps and deferred deep links, and switches to a tap's organisation. */
export function usePendingLinkCapture() {
  const { pushGateway } = useServices();
  const session = useSession();
  const { link } = useStore(linkStore);
  const canOpen = useSessionState(selectCanOpenNotifications);
  const [launchUrl] = useState(getLinkingURL);

  useEffect(() => {
    deferDeepLink(session, launchUrl);
    const urlSubscription = addEventListener('url', ({ url }) => deferDeepLink(session, url));
    const unsubscribeFromTaps = pushGateway.onTap(setPendingLink);
    return () => {
      urlSubscription.remove();
      unsubscribeFromTaps();
      setPendingLink(null);
    };
  }, [pushGateway, session, launchUrl]);

  useEffect(() => {
    if (canOpen && link?.membershipId) activateLinkTenant(session, link);
  }, [session, canOpen, link]);
}

/** An e-mail links to the bell with these parameters. Its target opens as a tapped push does. */
export function useEmailLinkCapture() {
  const { membershipId, targetType, targetId } = useGlobalSearchParams();

  useEffect(() => {
    if (!membershipId || !targetType || !targetId) return;
    router.setParams({ membershipId: undefined, targetType: undefined, targetId: undefined });
    setPendingLink({ membershipId, targetType, targetId });
  }, [membershipId, targetType, targetId]);
}

/** Opens the held link once its membership's screens are mounted. */
export function usePendingLinkNavigation() {
  const { membershipId } = useMembership();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const openNotification = useOpenNotification();
  const { link } = useStore(linkStore);

  useEffect(() => {
    if (!link || (link.membershipId && link.membershipId !== membershipId)) return;
    setPendingLink(null);
    dismissSheets();
    if (link.paths) link.paths.forEach(navigateTo);
    else openNotification(link);
  }, [link, membershipId, dismissSheets, openNotification]);
}
