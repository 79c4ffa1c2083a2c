from uuid import UUID

from django.core.exceptions import ValidationError
from django.db.models import F
from django.utils.translation import gettext as _
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from foyer.accounts.authentication import get_bearer_token
from foyer.accounts.models import DeviceSession, User
from foyer.accounts.services import update_client_locale
from foyer.accounts.tokens import decode_token
from foyer.core.errors import ForbiddenError
from foyer.core.locales import ClientLocale, read_client_locale
from foyer.tenants.models import Membership

# What a view or service may read from the authenticated membership without another query.
AUTHENTICATED_FIELDS = (
    "name",
    "role",
    "status",
    "is_guardian_only",
    "is_name_hidden",
    "group_ids",
    "tenant__enabled_modules",
    "tenant__time_zone",
    "tenant__language",
    "tenant__shows_attendees",
    "user__default_reminder_offset_min",
)


def authenticate_membership(
    device_session_id: UUID, tenant_id: UUID, client_locale: ClientLocale
) -> Membership:
    """Check the device session, its user and their active membership in one query."""
    memberships = (
        Membership.unscoped.filter(
            user__device_sessions=device_session_id,
            tenant_id=tenant_id,
            status=Membership.Status.ACTIVE,
        )
        .annotate(
            device_language_tag=F("user__device_sessions__language_tag"),
            device_time_zone=F("user__device_sessions__time_zone"),
            any_dependant_id=F("dependant_links__dependant_id"),
        )
        .only(*AUTHENTICATED_FIELDS)
        .select_related("tenant", "user")
    )
    try:
        # The join returns a row per dependant.
        membership = memberships[0]
    except IndexError:
        if not DeviceSession.objects.filter(id=device_session_id).exists():
            raise AuthenticationFailed from None
        raise ForbiddenError(
            "membership_removed", _("You are no longer a member of this organisation.")
        ) from None
    if membership.any_dependant_id is None:
        membership.dependants = []
    stored_locale = ClientLocale(membership.device_language_tag, membership.device_time_zone)
    update_client_locale(device_session_id, stored_locale, client_locale)
    return membership


class MembershipAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, Membership]:
        claims = decode_token(get_bearer_token(request))
        try:
            tenant_id = UUID(request.META.get("HTTP_X_TENANT_ID", ""))
        except ValueError:
            raise ValidationError(
                "The X-Tenant-Id header must be a UUID.", code="tenant_required"
            ) from None
        client_locale = read_client_locale(request)
        membership = authenticate_membership(claims.device_session_id, tenant_id, client_locale)
        return membership.get_user(), membership
