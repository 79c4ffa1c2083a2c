"""E-mails about a change to a membership."""

from collections import defaultdict
from dataclasses import replace
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.urls import reverse
from django.utils.translation import gettext as _

from foyer.core.locales import ClientLocale
from foyer.mail.services import TEXT_MAIL, enqueue_mail, enqueue_text_mail
from foyer.tenants.formatting import activate_locale
from foyer.tenants.models import Group, Guardianship, Membership, Tenant
from foyer.tenants.queries import get_active_tenant, list_active_administrators


def enqueue_administrator_messages(subject: str, body: str) -> None:
    """These messages are in English, as the console is."""
    for email in list_active_administrators().values_list("email", flat=True):
        enqueue_text_mail(email, subject, body)


def enqueue_decline_messages(tenant: Tenant, membership: Membership) -> None:
    if membership.invited_user_id:
        body = f"{membership.email} declined your invitation to sign in as {membership}.\n"
    else:
        body = f"{membership.email} declined your invitation and is no longer on the member list.\n"
    enqueue_administrator_messages(f"An invitation to {tenant.name} was declined", body)


def enqueue_no_guardian_messages(dependants: QuerySet[Membership]) -> None:
    lines = [
        f"{dependant}: {settings.PUBLIC_URL}"
        + reverse("admin:tenants_membership_change", args=[dependant.id])
        for dependant in dependants.order_by("name")
    ]
    if lines:
        enqueue_administrator_messages(
            f"Members of {get_active_tenant().name} without a guardian",
            "Nobody can reply for these members any more, so their places are released. "
            "Give each of them a guardian or an e-mail address, or remove them.\n\n"
            + "".join(f"{line}\n" for line in lines),
        )


def enqueue_guardian_messages(guardianships: QuerySet[Guardianship], has_ended: bool) -> None:
    """Send each active guardian one message about all of their `guardianships`."""
    names_by_email = defaultdict(list)
    rows = guardianships.filter(guardian__status=Membership.Status.ACTIVE)
    for email, name in rows.values_list("guardian__email", "dependant__name"):
        names_by_email[email].append(name)
    if not names_by_email:
        return
    tenant = get_active_tenant()
    parameter_sets = []
    with activate_locale(ClientLocale(), tenant) as formatter:
        subject = _("Your family at %(name)s has changed") % {"name": tenant.name}
        if has_ended:
            body = _("You no longer reply for %(names)s at %(name)s, or get their reminders.\n")
        else:
            body = _("You can now reply and fill in forms for %(names)s at %(name)s.\n")
        for email, names in names_by_email.items():
            values = {"name": tenant.name, "names": formatter.format_list(sorted(names))}
            parameter_sets.append({"email": email, "subject": subject, "body": body % values})
    enqueue_mail(replace(TEXT_MAIL, is_bulk=True), tenant.id, parameter_sets)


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


def enqueue_leadership_messages(
    memberships: QuerySet[Membership], group: Group, has_ended: bool
) -> None:
    tenant = get_active_tenant()
    url = settings.PUBLIC_URL + reverse("admin:index")
    values = {"name": tenant.name, "group": group.name, "url": url}
    with activate_locale(ClientLocale(), tenant):
        subject = _("Your role at %(name)s has changed")
        if has_ended:
            body = _("You no longer lead %(group)s at %(name)s. You are still a member.\n")
        else:
            body = _("You now lead %(group)s at %(name)s. To organise it, sign in at %(url)s\n")
    enqueue_member_messages(memberships, tenant.id, subject % values, body % values)
