from collections.abc import Collection, Mapping
from datetime import date, timedelta
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import OuterRef, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.formats import number_format
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from foyer.accounts.models import User
from foyer.challenges import notifications, queries, releases, rules
from foyer.challenges.models import (
    Challenge,
    ChallengeEntry,
    ChallengeMetric,
    ChallengeParticipant,
    EntrySource,
)
from foyer.core.errors import ConflictError
from foyer.core.writes import Values, delete_row, lock_row, save_values
from foyer.notifications.access_changes import publish_withdrawal
from foyer.notifications.live import publish_update
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.tenants.queries import list_user_memberships
from foyer.tenants.scope import activate_tenant


def get_today(membership: Membership, utc_offset_min: int | None = None) -> date:
    """Return the current day at `utc_offset_min`, or in the tenant's zone when that is None."""
    if utc_offset_min is None:
        return timezone.localdate(timezone=membership.tenant.zone_info)
    return (timezone.now() + timedelta(minutes=utc_offset_min)).date()


def recompute_totals(challenge: Challenge, participants: QuerySet[ChallengeParticipant]) -> None:
    """The caller holds the row locks of `participants`, so the sums include every commit."""
    totals = (
        ChallengeEntry.objects.filter(queries.build_counted_entry_filter(challenge))
        .filter(membership_id=OuterRef("membership_id"))
        .values("membership_id")
        .annotate(total=Sum("value"))
        .values("total")
    )
    participants.update(total=Coalesce(Subquery(totals), 0))
    publish_update(TargetType.CHALLENGE, challenge.id)


def recompute_total(participant: ChallengeParticipant) -> None:
    recompute_totals(participant.challenge, ChallengeParticipant.objects.filter(id=participant.id))


def list_participant_entries(participant: ChallengeParticipant) -> QuerySet[ChallengeEntry]:
    return participant.challenge.entries.filter(membership_id=participant.membership_id)


@transaction.atomic
def join_challenge(membership: Membership, challenge_id: UUID) -> None:
    # Lock the challenge row so that a concurrent change of dates cannot miss this participant.
    challenges = queries.list_visible_challenges(membership).select_for_update(no_key=True)
    challenge = get_object_or_404(challenges, id=challenge_id)
    if rules.is_finished(challenge, get_today(membership)):
        raise ConflictError("challenge_finished", _("This challenge has finished."))
    participant, is_created = challenge.participants.get_or_create(membership=membership)
    if is_created:
        # A member who was released still has entries.
        recompute_total(participant)


@transaction.atomic
def leave_challenge(membership: Membership, challenge_id: UUID) -> None:
    challenge = get_object_or_404(queries.list_visible_challenges(membership), id=challenge_id)
    # Deleting the participant first waits for its row lock, so no entry is written afterwards.
    challenge.participants.filter(membership=membership).delete()
    challenge.entries.filter(membership=membership).delete()
    publish_update(TargetType.CHALLENGE, challenge.id)


def lock_participant(membership: Membership, challenge_id: UUID) -> ChallengeParticipant:
    """Lock and return the member's participant row in a challenge that still accepts entries."""
    participants = membership.challenge_participations.select_for_update()
    participant = participants.filter(challenge_id=challenge_id).first()
    # Read after taking the lock, so that the dates include a concurrent change.
    challenge = get_object_or_404(queries.list_visible_challenges(membership), id=challenge_id)
    if participant is None:
        raise ConflictError("challenge_not_joined", _("Join this challenge first."))
    if rules.is_closed(challenge, get_today(membership)):
        raise ConflictError("challenge_finished", _("This challenge has finished."))
    participant.challenge = challenge
    return participant


def validate_entry(challenge: Challenge, day: date, value: int, today: date) -> None:
    if not challenge.starts_on <= day <= min(challenge.ends_on, today):
        raise ValidationError(
            _("Choose a day of the challenge, up to today."), code="day_out_of_range"
        )
    max_value = rules.MAX_DAILY_VALUES[challenge.metric]
    if value > max_value:
        if challenge.metric == ChallengeMetric.DISTANCE:
            message = ngettext(
                "The limit for one day is %(limit)s metre.",
                "The limit for one day is %(limit)s metres.",
                max_value,
            )
        else:
            message = _("The limit for one day is %(limit)s.")
        limit = number_format(max_value, force_grouping=True)
        raise ValidationError({"value": message % {"limit": limit}})


@transaction.atomic
def set_manual_entry(
    membership: Membership,
    challenge_id: UUID,
    day: date,
    value: int,
    utc_offset_min: int | None = None,
) -> None:
    """Replace the day's entry, even one that was synced before sync was turned off."""
    participant = lock_participant(membership, challenge_id)
    if not rules.accepts_manual_entries(participant.challenge, participant.is_sync_enabled):
        raise ConflictError("sync_enabled", _("Turn sync off to enter values manually."))
    validate_entry(participant.challenge, day, value, get_today(membership, utc_offset_min))
    participant.challenge.entries.update_or_create(
        membership=membership, day=day, defaults={"value": value, "source": EntrySource.MANUAL}
    )
    recompute_total(participant)


@transaction.atomic
def delete_manual_entry(membership: Membership, challenge_id: UUID, day: date) -> None:
    participant = lock_participant(membership, challenge_id)
    list_participant_entries(participant).filter(day=day, source=EntrySource.MANUAL).delete()
    recompute_total(participant)


@transaction.atomic
def sync_daily_totals(
    membership: Membership,
    challenge_id: UUID,
    values_by_day: Mapping[date, int],
    replaced_days: Collection[date] = (),
    utc_offset_min: int | None = None,
) -> None:
    """Replace each day's synced value, and turn sync on. A value of 0 leaves no entry.

    A day with a manual entry is skipped, unless it is in `replaced_days` and has a value above 0.
    """
    participant = lock_participant(membership, challenge_id)
    challenge = participant.challenge
    if challenge.metric == ChallengeMetric.CUSTOM:
        raise ConflictError("sync_unsupported", _("This challenge takes manual entries only."))
    today = get_today(membership, utc_offset_min)
    for day, value in values_by_day.items():
        validate_entry(challenge, day, value, today)

    entries = list_participant_entries(participant)
    replaced_days_with_value = [day for day in replaced_days if values_by_day.get(day)]
    entries.filter(source=EntrySource.MANUAL, day__in=replaced_days_with_value).delete()
    entries.filter(source=EntrySource.HEALTH_CONNECT, day__in=list(values_by_day)).delete()
    manual_days = set(entries.filter(source=EntrySource.MANUAL).values_list("day", flat=True))
    ChallengeEntry.objects.bulk_create(
        ChallengeEntry(
            challenge=challenge,
            membership=membership,
            day=day,
            value=value,
            source=EntrySource.HEALTH_CONNECT,
        )
        for day, value in values_by_day.items()
        if value > 0 and day not in manual_days
    )
    participant.is_sync_enabled = True
    participant.save(update_fields=["is_sync_enabled"])
    recompute_total(participant)


@transaction.atomic
def disable_sync(membership: Membership, challenge_id: UUID) -> None:
    """Allow manual entries again. Synced entries stay."""
    participant = lock_participant(membership, challenge_id)
    participant.is_sync_enabled = False
    participant.save(update_fields=["is_sync_enabled"])
    publish_update(TargetType.CHALLENGE, challenge_id, [membership.id])


def delete_health_data(user: User) -> None:
    """Delete the user's synced entries and turn sync off, in every tenant. Needs no scope."""
    for membership in list_user_memberships(user):
        with activate_tenant(membership.tenant_id), transaction.atomic():
            participants = membership.challenge_participations.order_by("id")
            locked_participants = list(participants.select_for_update())
            queries.list_synced_entries(membership).delete()
            participants.update(is_sync_enabled=False)
            for participant in locked_participants:
                recompute_total(participant)


@transaction.atomic
def create_challenge(values: Values, *, should_notify: bool = False) -> Challenge:
    challenge = save_values(Challenge(), values)
    publish_update(TargetType.CHALLENGE, challenge.id)
    if should_notify:
        notifications.notify_challenge_published(challenge, is_update=False)
    return challenge


@transaction.atomic
def update_challenge(challenge_id: UUID, changes: Values, *, should_notify: bool = False) -> None:
    challenge = lock_row(Challenge.objects.all(), challenge_id)
    was_unfinished = releases.is_unfinished(challenge)
    participants = challenge.participants.order_by("id")
    affects_entries = not changes.keys().isdisjoint({"metric", "unit", "starts_on", "ends_on"})
    if affects_entries:
        # Evaluating the queryset takes the row locks, so that no entry is written meanwhile.
        list(participants.select_for_update().values("id"))
    save_values(challenge, changes)
    if "audience_group_ids" in changes:
        releases.release_participants(challenge, participants)
        publish_withdrawal(challenge_id)
    if affects_entries:
        recompute_totals(challenge, participants)
    else:
        publish_update(TargetType.CHALLENGE, challenge_id)
    if should_notify:
        notifications.notify_challenge_published(challenge, is_update=True)
    elif affects_entries and (was_unfinished or releases.is_unfinished(challenge)):
        notifications.notify_challenge_changed(challenge)


@transaction.atomic
def delete_challenge(challenge_id: UUID) -> None:
    challenge = lock_row(Challenge.objects.all(), challenge_id)
    if releases.is_unfinished(challenge):
        notifications.notify_challenge_cancelled(challenge)
    delete_row(challenge)
    publish_withdrawal(challenge_id)
    publish_update(TargetType.CHALLENGE, challenge_id)
