"""The invitation e-mail. Its code is issued when it is sent, and only the latest is valid."""

from django.conf import settings
from django.core import mail
from django.db.models import QuerySet
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.authentication.invitations import INVITE_CODE_LIFETIME, issue_invite_code
from foyer.core.locales import ClientLocale
from foyer.mail.kinds import MailKind, MailParameters
from foyer.members.models import Invitation
from foyer.tenants.branding import build_branding_context
from foyer.tenants.formatting import activate_locale
from foyer.tenants.models import IS_INVITED, Membership, Tenant
from foyer.tenants.queries import get_active_tenant


def build_invitation_message(tenant: Tenant, membership: Membership) -> mail.EmailMessage:
    invite_code = issue_invite_code(membership)
    email = membership.get_addressee().email
    # Browsers do not send the fragment, so the code reaches no server or proxy log.
    invite_path = reverse("invite", query={"organisation": str(tenant.id)}, fragment=invite_code)
    context = {
        **build_branding_context(tenant),
        "name": membership.name,
        "email": email,
        "invite_code": invite_code,
        "lifetime_days": INVITE_CODE_LIFETIME.days,
        "invite_url": settings.PUBLIC_URL + invite_path,
        "is_administrator": membership.role == Membership.Role.ADMIN,
        "console_url": settings.PUBLIC_URL + reverse("console_invitations"),
    }
    message = mail.EmailMultiAlternatives(
        subject=_("You’re invited to join %(organisation)s") % {"organisation": tenant.name},
        body=render_to_string("members/invitation_email.txt", context),
        to=[email],
    )
    message.attach_alternative(
        render_to_string("members/invitation_email.html", context), "text/html"
    )
    return message


def list_queued_invitations(membership_id: str) -> QuerySet[Invitation]:
    return Invitation.objects.filter(membership_id=membership_id, status=Invitation.Status.QUEUED)


def prepare_invitation(parameters: MailParameters) -> mail.EmailMessage | None:
    """Return None if the person has joined, was removed, or got a repeat of this e-mail."""
    membership_id = parameters["membership_id"]
    memberships = Membership.objects.filter(IS_INVITED, id=membership_id)
    membership = memberships.select_for_update(no_key=True).first()
    invitations = list_queued_invitations(membership_id)
    if membership is None or not invitations.exists():
        return None
    invitations.update(status=Invitation.Status.SENT, sent_at=timezone.now())
    tenant = get_active_tenant()
    with activate_locale(ClientLocale(), tenant):
        return build_invitation_message(tenant, membership)


def mark_invitation_failed(parameters: MailParameters) -> None:
    list_queued_invitations(parameters["membership_id"]).update(status=Invitation.Status.FAILED)


INVITATION_MAIL = MailKind(
    name="invitation",
    prepare_message=prepare_invitation,
    record_failure=mark_invitation_failed,
    is_bulk=True,
)
