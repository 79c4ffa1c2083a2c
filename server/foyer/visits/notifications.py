from datetime import timedelta

from django.utils.translation import gettext as _

from foyer.notifications.kinds import (
    Message,
    NotificationKind,
    Parameters,
    PreferenceGroup,
    RecipientRule,
    join_details,
)
from foyer.notifications.services import notify_members
from foyer.tenants.formatting import Formatter
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.visits.models import KioskDevice, Visit


class VisitParameters(Parameters, frozen=True):
    visitor_name: str
    kiosk_name: str
    company: str | None = None


def render_arrived(visit: VisitParameters, formatter: Formatter) -> Message:
    origin = _("From %(company)s") % {"company": visit.company} if visit.company else ""
    return Message(
        _("%(visitor)s has arrived") % {"visitor": visit.visitor_name},
        join_details(origin, _("Checked in at %(kiosk)s.") % {"kiosk": visit.kiosk_name}),
    )


VISIT_ARRIVED = NotificationKind(
    name="visit_arrived",
    target_type=TargetType.VISIT,
    group=PreferenceGroup.VISITORS,
    parameters_type=VisitParameters,
    render=render_arrived,
    is_urgent=True,
    expiry=timedelta(hours=12),
    recipient_rule=RecipientRule.MEMBER,
)


def notify_visit_arrived(visit: Visit, device: KioskDevice) -> None:
    parameters = VisitParameters(visit.visitor_name, device.name, visit.company)
    notify_members(Membership.objects.filter(id=visit.host_id), VISIT_ARRIVED, visit.id, parameters)
