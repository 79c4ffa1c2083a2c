from django.utils.translation import gettext as _

from foyer.challenges.models import Challenge
from foyer.notifications.kinds import (
    Message,
    NotificationKind,
    Parameters,
    PreferenceGroup,
    RecipientRule,
)
from foyer.notifications.services import notify_members
from foyer.tenants.formatting import Formatter
from foyer.tenants.modules import TargetType


class ChallengeParameters(Parameters, frozen=True):
    title: str
    is_update: bool = False


def render_published(challenge: ChallengeParameters, formatter: Formatter) -> Message:
    if challenge.is_update:
        title = _("Challenge updated: %(challenge)s")
    else:
        title = _("New challenge: %(challenge)s")
    return Message(title % {"challenge": challenge.title}, _("See the details and join in."))


CHALLENGE_PUBLISHED = NotificationKind(
    name="challenge_published",
    target_type=TargetType.CHALLENGE,
    group=PreferenceGroup.CONTENT,
    parameters_type=ChallengeParameters,
    render=render_published,
    recipient_rule=RecipientRule.MEMBER,
)


def notify_challenge_published(challenge: Challenge, is_update: bool) -> None:
    members = challenge.list_audience_memberships()
    parameters = ChallengeParameters(challenge.title, is_update)
    notify_members(members, CHALLENGE_PUBLISHED, challenge.id, parameters)
