from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.accounts import services as account_services
from foyer.accounts.models import normalize_email
from foyer.accounts.tokens import TokenPair
from foyer.accounts.views import AccountView
from foyer.authentication import invitations, queries, serializers, services
from foyer.authentication.clients import get_client_key
from foyer.authentication.codes import send_code
from foyer.authentication.mail import mask_email
from foyer.authentication.models import CodePurpose
from foyer.authentication.responses import AccountResponse, InviteCodeResponse, SignInStartResponse
from foyer.core.validation import validate_body
from foyer.core.views import PublicView
from foyer.notifications.live import close_session_sockets
from foyer.tenants.models import Membership
from foyer.tenants.services import rename_user


class SignInStartView(PublicView):
    @extend_schema(
        operation_id="startSignIn",
        request=serializers.SignInStartSerializer,
        responses=SignInStartResponse,
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, serializers.SignInStartSerializer)
        if "invite_code" in body:
            membership = invitations.get_invited_membership(body["invite_code"])
            email, membership_id = membership.get_addressee().email, membership.id
            email_hint = mask_email(email)
        else:
            email, membership_id = normalize_email(body["email"]), None
            email_hint = email
        sign_in_id = send_code(CodePurpose.SIGN_IN, email, get_client_key(request), membership_id)
        return Response(SignInStartResponse(sign_in_id=sign_in_id, email_hint=email_hint))


class SignInVerifyView(PublicView):
    @extend_schema(
        operation_id="verifySignIn", request=serializers.SignInVerifySerializer, responses=TokenPair
    )
    def post(self, request: Request) -> Response:
        """Also accepts the invitation whose code started the sign-in, or a first and only one."""
        body = validate_body(request, serializers.SignInVerifySerializer)
        roles = Membership.Role.values if body.get("should_accept_invitation", True) else []
        return Response(
            services.sign_in_device(body["sign_in_id"], body["code"], roles, body.get("retry_key"))
        )


class TokenRefreshView(PublicView):
    @extend_schema(
        operation_id="refreshTokens",
        request=serializers.RefreshTokenSerializer,
        responses=TokenPair,
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, serializers.RefreshTokenSerializer)
        return Response(account_services.refresh_device_session(**body))


class SignOutView(PublicView):
    @extend_schema(
        operation_id="signOut", request=serializers.RefreshTokenSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, serializers.RefreshTokenSerializer)
        close_session_sockets(account_services.revoke_device_session(**body))
        return Response(status=204)


def render_account(view: AccountView) -> Response:
    return Response(queries.get_account(view.user, view.request.headers.get("X-Tenant-Id", "")))


class ProfileView(AccountView):
    @extend_schema(operation_id="getAccount", responses=AccountResponse)
    def get(self, request: Request) -> Response:
        return render_account(self)

    @extend_schema(
        operation_id="updateProfile",
        request=serializers.ProfileSerializer,
        responses=AccountResponse,
    )
    def put(self, request: Request) -> Response:
        body = validate_body(request, serializers.ProfileSerializer)
        rename_user(self.user, **body)
        return render_account(self)


class InvitationAcceptView(AccountView):
    @extend_schema(operation_id="acceptInvitation", request=None, responses=AccountResponse)
    def post(self, request: Request, id: UUID) -> Response:
        """Also cancels a pending deletion of the account or of this membership."""
        invitations.accept_invitation(self.user, id)
        return render_account(self)


class InviteCodeLookupView(AccountView):
    @extend_schema(
        operation_id="lookUpInviteCode",
        request=serializers.InviteCodeSerializer,
        responses=InviteCodeResponse,
    )
    def post(self, request: Request) -> Response:
        """Tell whom a code was issued to. It changes nothing; POST keeps the code out of logs."""
        body = validate_body(request, serializers.InviteCodeSerializer)
        addressee = invitations.get_invited_membership(**body).get_addressee()
        email_hint = mask_email(addressee.email)
        is_own = addressee.id == self.user.id
        return Response(InviteCodeResponse(is_own=is_own, email_hint=email_hint))
