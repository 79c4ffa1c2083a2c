from typing import TYPE_CHECKING, NamedTuple

from django.conf import settings
from django.urls import reverse
from django.utils.translation import gettext_lazy as _

from foyer.accounts.models import User
from foyer.mail.services import enqueue_text_mail
from foyer.tenants.formatting import activate_user_language
from foyer.tenants.models import Membership

if TYPE_CHECKING:
    from django_stubs_ext import StrPromise


class MailText(NamedTuple):
    subject: "StrPromise"
    body: "StrPromise"


DELETION_REQUESTED = MailText(
    _("The data of %(dependant)s will be deleted"),
    _(
        "A guardian asked us to delete the membership and data of %(dependant)s at %(name)s. "
        "That happens in seven days.\n\n"
        "To keep them, cancel the request before then: in the app, under Profile, or at %(url)s\n"
    ),
)
DELETION_CANCELLED = MailText(
    _("The data of %(dependant)s stays"),
    _("A guardian cancelled the request to delete the data of %(dependant)s at %(name)s.\n"),
)
ADMIN_REQUESTED_DELETION = MailText(
    DELETION_REQUESTED.subject,
    _(
        "%(name)s asked us to delete the data that it holds about %(dependant)s. "
        "That happens in seven days.\n\n"
        "To keep it, cancel the request before then at %(url)s\n"
    ),
)
ADMIN_CANCELLED_DELETION = MailText(
    DELETION_CANCELLED.subject,
    _("%(name)s cancelled the request to delete the data of %(dependant)s.\n"),
)
DELETION_COMPLETED = MailText(
    _("The data of %(dependant)s has been deleted"),
    _("As requested, the membership and data of %(dependant)s at %(name)s have been deleted.\n"),
)


def enqueue_guardian_mail(dependant: Membership, text: MailText) -> None:
    values = {
        "dependant": dependant.name,
        "name": dependant.tenant.name,
        "url": settings.PUBLIC_URL + reverse("delete_data"),
    }
    links = dependant.guardian_links.filter(guardian__status=Membership.Status.ACTIVE)
    guardian_ids = [link.guardian_id for link in links] or dependant.last_guardian_ids
    for user in User.objects.filter(memberships__in=guardian_ids):
        with activate_user_language(user):
            enqueue_text_mail(user.email, text.subject % values, text.body % values)
