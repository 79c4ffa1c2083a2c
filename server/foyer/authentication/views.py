from uuid import UUID

from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle

from foyer.accounts import services as account_services
from foyer.accounts.models import normalize_email
from foyer.accounts.tokens import TokenPair
from foyer.accounts.views import AccountView
from foyer.authentication import invitations, queries, serializers, services
from foyer.authentication.mail import mask_email
from foyer.authentication.responses import AccountResponse, SignInStartResponse
from foyer.core.validation import validate_body
from foyer.core.views import PublicView
from foyer.notifications.live import close_session_sockets
from foyer.tenants.models import Membership
from foyer.tenants.queries import list_user_memberships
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
            email = invitations.get_invited_email(body["invite_code"])
            email_hint = mask_email(email)
        else:
            email = email_hint = normalize_email(body["email"])
        sign_in_id = services.start_sign_in(email, BaseThrottle().get_ident(request))
        return Response(SignInStartResponse(sign_in_id=sign_in_id, email_hint=email_hint))


class SignInVerifyView(PublicView):
    @extend_schema(
        operation_id="verifySignIn", request=serializers.SignInVerifySerializer, responses=TokenPair
    )
    def post(self, request: Request) -> Response:
        user = services.verify_sign_in(**validate_body(request, serializers.SignInVerifySerializer))
        return Response(account_services.create_device_session(user))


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
        memberships = list_user_memberships(self.user).filter(id=id)
        if not memberships.exclude(status=Membership.Status.REMOVED).exists():
            raise Http404
        invitations.accept_invitations(self.user, memberships)
        return render_account(self)
