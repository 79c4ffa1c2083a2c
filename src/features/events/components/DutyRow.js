import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';
import { showToast } from '@/lib/ui/toast';

import { useDutyMutation } from '../api';
import { ActionRow } from './ActionRow';

/** `isOpen` is false once the event has started, when cached `permittedActions` no longer hold. */
export function DutyRow({ eventId, duty, isOpen }) {
  const { t } = useTranslation();
  const mutation = useDutyMutation(eventId, duty.id);
  const { title, capacity, claimedCount, isClaimed } = duty;
  const action = isOpen && duty.permittedActions[0];
  const label = action && t(`events.duties.${action}`);

  function showResult() {
    const undoAction = { label: t('common.undo'), onPress: () => mutation.mutate('claim') };
    showToast(t(`events.duties.saved.${action}`, { title }), {
      icon: 'check',
      action: action === 'release' ? undoAction : undefined,
    });
  }

  return (
    <ActionRow
      icon={isClaimed ? 'check' : 'life-buoy'}
      iconTone={isClaimed || claimedCount >= capacity ? 'success' : 'warning'}
      title={title}
      subtitle={joinDetails(
        isClaimed && t('events.duties.claimed'),
        t('events.duties.claimedCount', { claimedCount, capacity }),
      )}
      trailing={
        claimedCount >= capacity && <StatusPill label={t('events.duties.full')} tone="inactive" />
      }
      action={
        action && {
          label,
          accessibilityLabel: t('events.actionFor', { action: label, title }),
          tone: action === 'claim' ? 'soft' : 'muted',
          requiresConnection: true,
          isPending: mutation.isPending,
          onPress: () => mutation.mutate(action, { onSuccess: showResult }),
        }
      }
    />
  );
}
