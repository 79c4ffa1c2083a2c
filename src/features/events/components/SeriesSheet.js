import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ChipGroup, ConfirmSheet, RowGroup, Sheet, Text, Touchable } from '@/components/ui';
import { useClashFinder } from '@/lib/agenda/useClashFinder';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { findMemberEvent, getDependant, splitByMember } from '@/lib/events/family';
import { formatMemberName } from '@/lib/events/formatting';
import { getEventState, isRsvpOpen, needsConfirmation } from '@/lib/events/rsvp';
import { joinDetails } from '@/lib/locale/text';
import { useMembership } from '@/lib/session/hooks';
import { formatTime } from '@/lib/time/dates';
import { showToast } from '@/lib/ui/toast';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

import { useSeriesQuery, useSeriesRsvpMutation } from '../api';
import { formatSeriesRule } from '../formatting';
import { formatSeriesResult, isSelectedByDefault, listChangeableDates } from '../seriesReply';
import { buildMemberOption } from './MemberChips';
import { SeriesDateRow } from './SeriesDateRow';
import { SheetPlaceholder } from './SheetPlaceholder';

function SelectionBar({ isAllSelected, onChange }) {
  const { t } = useTranslation();
  return (
    <View className="-my-3 flex-row items-center gap-2 px-1">
      <Text variant="caption" color="textMuted" className="flex-1 py-3">
        {t('events.series.hint')}
      </Text>
      <Touchable onPress={() => onChange(!isAllSelected)} className="justify-center">
        <Text variant="caption" weight="bold" color="primaryText">
          {t(isAllSelected ? 'events.series.selectNone' : 'events.series.selectAll')}
        </Text>
      </Touchable>
    </View>
  );
}

/** Replies to the selected dates of the series of `event` in one request, for one person. */
export function SeriesSheet({ event, now, isOpen, onClose }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const findClashes = useClashFinder();
  const query = useSeriesQuery(event);
  const mutation = useSeriesRsvpMutation(event.id);
  const memberEvents = splitByMember(event, useMembership().membershipId);
  const [memberId, setMemberId] = useState(memberEvents.find(({ rsvp }) => !rsvp)?.member?.id);
  const memberEvent = memberEvents.find(({ member }) => member?.id === memberId) ?? memberEvents[0];
  const { member } = memberEvent;
  const dependant = getDependant(memberEvent);
  const [selectionById, setSelectionById] = useState({});
  const [isConfirming, setIsConfirming] = useState(false);

  const page = getAvailableData(query);
  const dates = (page?.results ?? [])
    .flatMap((date) => findMemberEvent(date, member) ?? [])
    .filter((date) => isRsvpOpen(getEventState(date, now)));
  const isSelected = (date) =>
    selectionById[date.id] ?? isSelectedByDefault(date, findClashes(date, dependant));
  const datesToAttend = listChangeableDates(dates, 'going').filter(isSelected);
  const declinableDates = listChangeableDates(dates, 'not_going');
  const datesToDecline = declinableDates.filter(isSelected);
  const irreversibleCount = datesToDecline.filter((date) =>
    date.permittedActions.some((action) => needsConfirmation(date, action)),
  ).length;

  function selectMember(id) {
    setMemberId(id);
    setSelectionById({});
  }

  function selectAll(value) {
    setSelectionById(Object.fromEntries(dates.map(({ id }) => [id, value])));
  }

  function sendReply(status, selectedDates) {
    const eventIds = selectedDates.map(({ id }) => id);
    function showResult({ results }) {
      const savedDates = results
        .filter(({ id }) => eventIds.includes(id))
        .flatMap((date) => findMemberEvent(date, member) ?? []);
      const message = joinDetails(
        dependant && formatMemberName(dependant),
        formatSeriesResult(savedDates, status),
      );
      // The sheet stays open for the next family member, and the toast clear of its buttons.
      const isFinished = memberEvents.length === 1;
      if (isFinished) onClose();
      showToast(message, { icon: 'check', position: isFinished ? 'bottom' : 'top' });
    }
    mutation.mutate({ status, eventIds, membershipId: dependant?.id }, { onSuccess: showResult });
  }

  const declineDates = () => sendReply('not_going', datesToDecline);
  const pendingStatus = mutation.isPending && mutation.variables.status;
  const footer = (
    <View className={isNarrow ? 'flex-col-reverse gap-2' : 'flex-row gap-2'}>
      <Button
        label={
          declinableDates.every(isSelected)
            ? t('events.series.declineAll')
            : t('events.series.decline', { count: datesToDecline.length })
        }
        tone="muted"
        className="shrink grow"
        requiresConnection
        isDisabled={datesToDecline.length === 0}
        isPending={pendingStatus === 'not_going'}
        onPress={irreversibleCount > 0 ? () => setIsConfirming(true) : declineDates}
      />
      <Button
        label={t('events.series.attend', { count: datesToAttend.length })}
        className="shrink grow"
        requiresConnection
        isDisabled={datesToAttend.length === 0}
        isPending={pendingStatus === 'going'}
        onPress={() => sendReply('going', datesToAttend)}
      />
    </View>
  );

  return (
    <>
      <Sheet
        isOpen={isOpen}
        eyebrow={joinDetails(
          formatSeriesRule(event.series),
          !event.allDay && formatTime(event.startsAt),
        )}
        title={t('events.series.title')}
        footer={dates.length > 0 && footer}
        onClose={onClose}
      >
        {member && (
          <ChipGroup
            label={t('events.family.label')}
            options={memberEvents.map((item) => buildMemberOption(item.member))}
            value={member.id}
            onChange={selectMember}
          />
        )}
        {page === undefined ? (
          <SheetPlaceholder query={query} errorTitle={t('events.series.loadFailed')} />
        ) : (
          <>
            {dates.length > 0 ? (
              <SelectionBar isAllSelected={dates.every(isSelected)} onChange={selectAll} />
            ) : (
              <Text color="textMuted" className="px-1">
                {t('events.series.empty')}
              </Text>
            )}
            <RowGroup>
              {dates.map((date) => (
                <SeriesDateRow
                  key={date.id}
                  date={date}
                  openedEvent={event}
                  state={getEventState(date, now)}
                  clashes={findClashes(date, dependant)}
                  isSelected={isSelected(date)}
                  onChange={(value) => setSelectionById({ ...selectionById, [date.id]: value })}
                />
              ))}
            </RowGroup>
          </>
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('events.series.confirm.title', { count: irreversibleCount })}
        message={t('events.series.confirm.message', { count: irreversibleCount })}
        confirmLabel={t('events.series.confirm.confirm', { count: irreversibleCount })}
        onConfirm={declineDates}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
