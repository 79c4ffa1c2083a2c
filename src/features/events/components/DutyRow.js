import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, RowGroup, Sheet, StatusPill } from '@/components/ui';
import { i18n } from '@/i18n';
import { getDependant, getDependantOptions, splitByMember } from '@/lib/events/family';
import { formatMemberName } from '@/lib/events/formatting';
import { joinDetails } from '@/lib/locale/text';
import { useMembership } from '@/lib/session/hooks';
import { showToast } from '@/lib/ui/toast';

import { useDutyMutation } from '../api';
import { ActionRow } from './ActionRow';

function formatClaim(memberDuty) {
  return memberDuty.isClaimed && i18n.t('events.duties.claimed', getDependantOptions(memberDuty));
}

/** An ActionRow whose button claims or releases one person's `memberDuty`. */
function ClaimRow({ eventId, memberDuty, onSaved, ...rowProps }) {
  const { t } = useTranslation();
  const mutation = useDutyMutation(eventId, memberDuty.id, getDependant(memberDuty)?.id);
  const [action] = memberDuty.permittedActions;
  const textOptions = { title: memberDuty.title, ...getDependantOptions(memberDuty) };
  const label = action && t(`events.duties.${action}`, textOptions);

  function showResult() {
    const undoAction = { label: t('common.undo'), onPress: () => mutation.mutate('claim') };
    onSaved?.();
    showToast(t(`events.duties.saved.${action}`, textOptions), {
      icon: 'check',
      action: action === 'release' ? undoAction : undefined,
    });
  }

  return (
    <ActionRow
      {...rowProps}
      action={
        action && {
          label,
          accessibilityLabel: t('events.actionFor', { action: label, ...textOptions }),
          tone: action === 'claim' ? 'soft' : 'muted',
          requiresConnection: true,
          isPending: mutation.isPending,
          onPress: () => mutation.mutate(action, { onSuccess: showResult }),
        }
      }
    />
  );
}

/** An ActionRow whose button opens a sheet with a ClaimRow for each of `memberDuties`. */
function FamilyClaimRow({ eventId, memberDuties, ...rowProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const actions = memberDuties.flatMap(({ permittedActions }) => permittedActions);
  const label = t(actions.includes('release') ? 'events.duties.change' : 'events.duties.choose');
  const accessibilityLabel = t('events.actionFor', { action: label, title: rowProps.title });
  return (
    <>
      <ActionRow
        {...rowProps}
        action={actions.length > 0 && { label, accessibilityLabel, onPress: () => setIsOpen(true) }}
      />
      <Sheet
        isOpen={isOpen}
        eyebrow={rowProps.title}
        title={t('events.duties.sheetTitle')}
        onClose={closeSheet}
      >
        <RowGroup>
          {memberDuties.map((memberDuty) => (
            <ClaimRow
              key={memberDuty.member.id}
              eventId={eventId}
              memberDuty={memberDuty}
              leading={<Avatar id={memberDuty.member.id} name={memberDuty.member.name} size={40} />}
              title={formatMemberName(memberDuty.member)}
              subtitle={formatClaim(memberDuty)}
              onSaved={closeSheet}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

/** `isOpen` is false once the event has started, when cached `permittedActions` no longer hold. */
export function DutyRow({ eventId, duty, isOpen }) {
  const { t } = useTranslation();
  const { title, capacity, claimedCount } = duty;
  const memberDuties = splitByMember(duty, useMembership().membershipId);
  const claimTexts = memberDuties.map(formatClaim).filter(Boolean);
  const isFull = claimedCount >= capacity;
  const rowProps = {
    icon: claimTexts.length > 0 ? 'check' : 'life-buoy',
    iconTone: claimTexts.length > 0 || isFull ? 'success' : 'warning',
    title,
    subtitle: joinDetails(
      ...claimTexts,
      t('events.duties.claimedCount', { claimedCount, capacity }),
    ),
    status: isFull && <StatusPill label={t('events.duties.full')} tone="inactive" />,
  };
  if (!isOpen) return <ActionRow {...rowProps} />;
  if (memberDuties.length === 1)
    return <ClaimRow eventId={eventId} memberDuty={duty} {...rowProps} />;
  return <FamilyClaimRow eventId={eventId} memberDuties={memberDuties} {...rowProps} />;
}
