from foyer.forms.models import Form
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.services import notify_members


def notify_form_published(form: Form) -> None:
    notify_members(
        form.list_audience_memberships().values_list("id", flat=True),
        kind=NotificationKind.FORM_PUBLISHED,
        target_id=form.id,
        title=form.title,
        body="A form is ready for you to fill in.",
    )
