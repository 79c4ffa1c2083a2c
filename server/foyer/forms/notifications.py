from django.utils.translation import gettext as _

from foyer.forms.models import Form
from foyer.notifications.kinds import Message, NotificationKind, Parameters, PreferenceGroup
from foyer.notifications.services import notify_members
from foyer.tenants.modules import TargetType


class FormParameters(Parameters, frozen=True):
    title: str


FORM_PUBLISHED = NotificationKind(
    name="form_published",
    target_type=TargetType.FORM,
    group=PreferenceGroup.REQUESTS,
    parameters_type=FormParameters,
    render=lambda form, formatter: Message(form.title, _("A form is ready for you to fill in.")),
)


def notify_form_published(form: Form) -> None:
    members = form.list_audience_memberships()
    notify_members(members, FORM_PUBLISHED, form.id, FormParameters(form.title))
