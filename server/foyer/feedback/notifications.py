from django.utils.translation import gettext as _

from foyer.notifications.kinds import (
    Message,
    NotificationKind,
    Parameters,
    PreferenceGroup,
    RecipientRule,
)
from foyer.tenants.formatting import Formatter
from foyer.tenants.modules import TargetType


def render_answered(parameters: Parameters, formatter: Formatter) -> Message:
    return Message(_("Your feedback has an answer"), _("Read what your organisation wrote."))


FEEDBACK_ANSWERED = NotificationKind(
    name="feedback_answered",
    target_type=TargetType.FEEDBACK,
    group=PreferenceGroup.REQUESTS,
    parameters_type=Parameters,
    render=render_answered,
    has_email_fallback=True,
    recipient_rule=RecipientRule.MEMBER,
)
