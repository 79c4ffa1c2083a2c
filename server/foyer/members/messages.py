"""E-mails about a change to a membership."""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import replace
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.urls import reverse
from django.utils.functional import Promise
from django.utils.translation import gettext_lazy as _

from foyer.accounts.queries import get_latest_client_locale
from foyer.mail.kinds import MailParameters
from foyer.mail.services import TEXT_MAIL, enqueue_mail, enqueue_text_mail
from foyer.tenants.formatting import Formatter, activate_locale
from foyer.tenants.models import Group, Guardianship, Membership, Tenant
from foyer.tenants.queries import get_active_tenant, list_active_administrators
from foyer.tenants.scope import get_active_tenant_id

BULK_TEXT_MAIL = replace(TEXT_MAIL, is_bulk=True)
ROLE_SUBJECT = _("Your role at %(name)s has changed")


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


def render_member_messages(
    memberships: QuerySet[Membership],
    subject: Promise,
    body: Promise,
    get_values: Callable[[Membership, Formatter], dict[str, str]],
) -> list[MailParameters]:
    """Fill in the templates for each active one of `memberships`, in that member's language."""
    tenant = get_active_tenant()
    recipients = memberships.filter(status=Membership.Status.ACTIVE).exclude(user=None)
    parameter_sets: list[MailParameters] = []
    for recipient in recipients.prefetch_related("user__device_sessions"):
        with activate_locale(get_latest_client_locale(recipient.get_user()), tenant) as formatter:
            values = {"name": tenant.name, **get_values(recipient, formatter)}
            text = {"subject": str(subject) % values, "body": str(body) % values}
        parameter_sets.append({"email": recipient.email, **text})
    return parameter_sets


def enqueue_member_messages(
    memberships: QuerySet[Membership],
    tenant_id: UUID | None,
    subject: Promise,
    body: Promise,
    **values: str,
) -> None:
    """Send finished text as bulk mail of `tenant_id`. The placeholder `name` is the tenant's."""
    messages = render_member_messages(memberships, subject, body, lambda member, formatter: values)
    enqueue_mail(BULK_TEXT_MAIL, tenant_id, messages)


def enqueue_guardian_messages(guardianships: QuerySet[Guardianship], has_ended: bool) -> None:
    """Send each active guardian one message about all of their `guardianships`."""
    names_by_guardian_id = defaultdict(list)
    # No join, because PostgreSQL has no statistics on the rows that an import has just written.
    id_pairs = list(guardianships.values_list("guardian_id", "dependant_id"))
    dependants = Membership.objects.filter(id__in=[id_pair[1] for id_pair in id_pairs])
    names = dict(dependants.values_list("id", "name"))
    for guardian_id, dependant_id in id_pairs:
        names_by_guardian_id[guardian_id].append(names[dependant_id])
    if not names_by_guardian_id:
        return

    def get_values(guardian: Membership, formatter: Formatter) -> dict[str, str]:
        return {"names": formatter.format_list(sorted(names_by_guardian_id[guardian.id]))}

    subject = _("Your family at %(name)s has changed")
    if has_ended:
        body = _("You no longer reply for %(names)s at %(name)s, or get their reminders.\n")
    else:
        body = _("You can now reply and fill in forms for %(names)s at %(name)s.\n")
    guardians = Membership.objects.filter(id__in=names_by_guardian_id)
    messages = render_member_messages(guardians, subject, body, get_values)
    enqueue_mail(BULK_TEXT_MAIL, get_active_tenant_id(), messages)


def enqueue_removal_messages(memberships: QuerySet[Membership]) -> None:
    subject = _("You’re no longer a member of %(name)s")
    body = _(
        "%(name)s has ended your access to its members’ app. Any places and bookings that "
        "you had are released.\n\n"
        "You can have the data that it still holds deleted at %(url)s\n"
    )
    url = settings.PUBLIC_URL + reverse("delete_data")
    enqueue_member_messages(memberships, get_active_tenant_id(), subject, body, url=url)


def enqueue_role_messages(memberships: QuerySet[Membership], role: str) -> None:
    if role == Membership.Role.ADMIN:
        body = _("You are now an administrator of %(name)s. Sign in at %(url)s\n")
    else:
        body = _("You are no longer an administrator of %(name)s. You are still a member.\n")
    url = settings.PUBLIC_URL + reverse("admin:index")
    enqueue_member_messages(memberships, get_active_tenant_id(), ROLE_SUBJECT, body, url=url)


def enqueue_leadership_messages(
    memberships: QuerySet[Membership], group: Group, has_ended: bool
) -> None:
    if has_ended:
        body = _("You no longer lead %(group)s at %(name)s. You are still a member.\n")
    else:
        body = _("You now lead %(group)s at %(name)s. To organise it, sign in at %(url)s\n")
    values = {"group": group.name, "url": settings.PUBLIC_URL + reverse("admin:index")}
    enqueue_member_messages(memberships, get_active_tenant_id(), ROLE_SUBJECT, body, **values)
