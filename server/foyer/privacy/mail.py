"""The e-mails about a deletion request. They are finished text, which outlives the account."""

from django.conf import settings
from django.urls import reverse
from django.utils.translation import gettext as _

from foyer.accounts.models import User
from foyer.mail.services import enqueue_text_mail
from foyer.tenants.formatting import activate_user_language
from foyer.tenants.models import Tenant


def enqueue_request_confirmation(user: User, tenant: Tenant | None) -> None:
    with activate_user_language(user):
        if tenant is None:
            summary = _("Your %(name)s account and all its data will be deleted in seven days.")
        else:
            summary = _("Your membership and data at %(name)s will be deleted in seven days.")
        instructions = _(
            "To keep your data, cancel the request before then: in the app, under Profile, "
            "or at %(url)s"
        )
        values = {
            "name": tenant.name if tenant else settings.APP_NAME,
            "url": settings.PUBLIC_URL + reverse("delete_data"),
        }
        body = f"{summary % values}\n\n{instructions % values}\n"
        enqueue_text_mail(user.email, _("You asked us to delete your data"), body)


def enqueue_postponement(user: User, tenant: Tenant) -> None:
    with activate_user_language(user):
        body = _(
            "Nothing has been deleted yet, because you are now the only administrator of "
            "%(name)s. Make another member an administrator, and the deletion will follow.\n"
        )
        enqueue_text_mail(user.email, _("Your deletion is waiting"), body % {"name": tenant.name})


def enqueue_completion(user: User, tenant: Tenant | None) -> None:
    with activate_user_language(user):
        if tenant is None:
            body = _("As you asked, your %(name)s account and all its data have been deleted.\n")
        else:
            body = _("As you asked, your membership and data at %(name)s have been deleted.\n")
        name = tenant.name if tenant else settings.APP_NAME
        enqueue_text_mail(user.email, _("Your data has been deleted"), body % {"name": name})
