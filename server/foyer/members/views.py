from uuid import UUID

from django.conf import settings
from django.core.exceptions import ValidationError
from django.http import HttpRequest, HttpResponse
from django.views import View
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.accounts.models import normalize_email
from foyer.accounts.views import AccountView
from foyer.authentication.responses import AccountResponse
from foyer.authentication.views import render_account
from foyer.core.locales import read_client_locale
from foyer.core.validation import validate_body
from foyer.members.email_change import confirm_email_change, start_email_change
from foyer.members.responses import EmailChangeResponse
from foyer.members.serializers import EmailChangeConfirmSerializer, EmailChangeStartSerializer
from foyer.members.services import decline_invitation
from foyer.tenants.branding import render_public_page
from foyer.tenants.formatting import activate_locale
from foyer.tenants.models import Tenant


class InviteView(View):
    """The page behind an invitation's link. Its script reads the code from the URL fragment."""

    def get(self, request: HttpRequest) -> HttpResponse:
        try:
            tenant = Tenant.objects.get(id=self.request.GET.get("organisation", ""))
        except (Tenant.DoesNotExist, ValidationError):
            tenant = None
        context = {"app_url": f"{settings.APP_URL_SCHEME}://sign-in"}
        with activate_locale(read_client_locale(request), tenant or Tenant()):
            return render_public_page(request, "members/invite.html", context, tenant)


class InvitationDeclineView(AccountView):
    @extend_schema(operation_id="declineInvitation", request=None, responses=AccountResponse)
    def post(self, request: Request, id: UUID) -> Response:
        """Answers 409 `already_joined` for an active membership."""
        decline_invitation(self.user, id)
        return render_account(self)


class EmailChangeStartView(AccountView):
    @extend_schema(
        operation_id="startEmailChange",
        request=EmailChangeStartSerializer,
        responses=EmailChangeResponse,
    )
    def post(self, request: Request) -> Response:
        """Send a code to the new address."""
        email = normalize_email(validate_body(request, EmailChangeStartSerializer)["email"])
        change_id = start_email_change(self.user, email)
        return Response(EmailChangeResponse(change_id=change_id, email=email))


class EmailChangeConfirmView(AccountView):
    @extend_schema(
        operation_id="confirmEmailChange",
        request=EmailChangeConfirmSerializer,
        responses=AccountResponse,
    )
    def post(self, request: Request) -> Response:
        """After a correct code, answers 409 `email_in_use` if the address has its own account."""
        confirm_email_change(self.user, **validate_body(request, EmailChangeConfirmSerializer))
        return render_account(self)
