"""E-mails about a change to a membership."""

from dataclasses import replace
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.urls import reverse
from django.utils.translation import gettext as _

from foyer.core.locales import ClientLocale
from foyer.mail.services import TEXT_MAIL, enqueue_mail, enqueue_text_mail
from foyer.tenants.formatting import activate_locale
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.queries import get_active_tenant, list_active_administrators


def enqueue_decline_messages(tenant: Tenant, membership: Membership) -> None:
    """Tell the administrators, in English as in the console, why the person left their list."""
    subject = f"An invitation to {tenant.name} was declined"
    body = f"{membership.email} declined your invitation and is no longer on the member list.\n"
    for email in list_active_administrators().values_list("email", flat=True):
        enqueue_text_mail(email, subject, body)


def enqueue_member_messages(
    memberships: QuerySet[Membership], tenant_id: UUID | None, subject: str, body: str
) -> None:
    """Send finished text to the active ones of `memberships`, as bulk mail of `tenant_id`."""
    recipients = memberships.filter(status=Membership.Status.ACTIVE).exclude(user=None)
    parameter_sets = (
        {"email": email, "subject": subject, "body": body}
        for email in recipients.values_list("email", flat=True)
    )
    enqueue_mail(replace(TEXT_MAIL, is_bulk=True), tenant_id, parameter_sets)


def enqueue_removal_messages(memberships: QuerySet[Membership]) -> None:
    tenant = get_active_tenant()
    values = {"name": tenant.name, "url": settings.PUBLIC_URL + reverse("delete_data")}
    with activate_locale(ClientLocale(), tenant):
        subject = _("You’re no longer a member of %(name)s")
        body = _(
            "%(name)s has ended your access to its members’ app. Any places and bookings that "
            "you had are released.\n\n"
            "You can have the data that it still holds deleted at %(url)s\n"
        )
    enqueue_member_messages(memberships, tenant.id, subject % values, body % values)


def enqueue_role_messages(memberships: QuerySet[Membership], role: str) -> None:
    tenant = get_active_tenant()
    values = {"name": tenant.name, "url": settings.PUBLIC_URL + reverse("admin:index")}
    with activate_locale(ClientLocale(), tenant):
        subject = _("Your role at %(name)s has changed")
        if role == Membership.Role.ADMIN:
            body = _("You are now an administrator of %(name)s. Sign in at %(url)s\n")
        else:
            body = _("You are no longer an administrator of %(name)s. You are still a member.\n")
    enqueue_member_messages(memberships, tenant.id, subject % values, body % values)
