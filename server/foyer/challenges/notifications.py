from datetime import date

from django.db.models import QuerySet
from django.utils.translation import gettext as _

from foyer.challenges.models import Challenge, ChallengeParticipant
from foyer.notifications.kinds import (
    Message,
    NotificationKind,
    Parameters,
    PreferenceGroup,
    RecipientRule,
)
from foyer.notifications.services import notify_members
from foyer.tenants.formatting import Formatter
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType


class ChallengeParameters(Parameters, frozen=True):
    title: str
    is_update: bool = False


class ChangeParameters(Parameters, frozen=True):
    title: str
    starts_on: date
    ends_on: date


class CancellationParameters(Parameters, frozen=True):
    title: str
    # The challenge continues, but the member is outside its audience.
    is_release: bool = False


def render_published(challenge: ChallengeParameters, formatter: Formatter) -> Message:
    if challenge.is_update:
        title = _("Challenge updated: %(challenge)s")
    else:
        title = _("New challenge: %(challenge)s")
    return Message(title % {"challenge": challenge.title}, _("See the details and join in."))


def render_changed(challenge: ChangeParameters, formatter: Formatter) -> Message:
    days = {
        "first_day": formatter.format_day(challenge.starts_on),
        "last_day": formatter.format_day(challenge.ends_on),
    }
    return Message(
        _("Challenge updated: %(challenge)s") % {"challenge": challenge.title},
        _("It runs from %(first_day)s to %(last_day)s. See the details.") % days,
    )


def render_cancelled(challenge: CancellationParameters, formatter: Formatter) -> Message:
    if challenge.is_release:
        return Message(challenge.title, _("This challenge is no longer open to you."))
    return Message(challenge.title, _("This challenge is cancelled."))


CHALLENGE_PUBLISHED = NotificationKind(
    name="challenge_published",
    target_type=TargetType.CHALLENGE,
    group=PreferenceGroup.CONTENT,
    parameters_type=ChallengeParameters,
    render=render_published,
    recipient_rule=RecipientRule.MEMBER,
)
CHALLENGE_CHANGED = NotificationKind(
    name="challenge_changed",
    target_type=TargetType.CHALLENGE,
    group=PreferenceGroup.CONTENT,
    parameters_type=ChangeParameters,
    render=render_changed,
    recipient_rule=RecipientRule.MEMBER,
)
CHALLENGE_CANCELLED = NotificationKind(
    name="challenge_cancelled",
    target_type=TargetType.CHALLENGE,
    group=PreferenceGroup.CONTENT,
    parameters_type=CancellationParameters,
    render=render_cancelled,
    recipient_rule=RecipientRule.MEMBER,
    is_cancellation=True,
)


def notify_challenge_published(challenge: Challenge, is_update: bool) -> None:
    members = challenge.list_audience_memberships()
    parameters = ChallengeParameters(challenge.title, is_update)
    notify_members(members, CHALLENGE_PUBLISHED, challenge.id, parameters)


def list_joined_members(challenge: Challenge) -> QuerySet[Membership]:
    return challenge.list_audience_memberships().filter(
        challenge_participations__challenge=challenge
    )


def notify_challenge_changed(challenge: Challenge) -> None:
    parameters = ChangeParameters(challenge.title, challenge.starts_on, challenge.ends_on)
    notify_members(list_joined_members(challenge), CHALLENGE_CHANGED, challenge.id, parameters)


def notify_challenge_cancelled(challenge: Challenge) -> None:
    parameters = CancellationParameters(challenge.title)
    notify_members(list_joined_members(challenge), CHALLENGE_CANCELLED, challenge.id, parameters)


def notify_participants_released(
    challenge: Challenge, participants: QuerySet[ChallengeParticipant]
) -> None:
    members = Membership.objects.filter(id__in=participants.values("membership_id"))
    parameters = CancellationParameters(challenge.title, is_release=True)
    notify_members(members, CHALLENGE_CANCELLED, challenge.id, parameters)
