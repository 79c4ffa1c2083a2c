from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.accounts.views import AccountView
from foyer.core.validation import validate_body
from foyer.notifications import serializers, services
from foyer.tenants.views import TenantView


class NotificationReadView(TenantView):
    module = None

    @extend_schema(operation_id="markNotificationRead", request=None, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        services.mark_notification_read(self.membership, id)
        return Response(status=204)


class NotificationReadAllView(TenantView):
    module = None

    @extend_schema(
        operation_id="markAllNotificationsRead",
        request=serializers.ReadAllSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, serializers.ReadAllSerializer)
        services.mark_all_notifications_read(self.membership, **body)
        return Response(status=204)


class PushTokenView(AccountView):
    @extend_schema(
        operation_id="registerPushToken",
        request=serializers.PushTokenSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        """A token belongs to the account that registered it last."""
        body = validate_body(request, serializers.PushTokenSerializer)
        services.register_push_token(self.device_session, **body)
        return Response(status=204)

    @extend_schema(operation_id="deletePushToken", responses={204: None})
    def delete(self, request: Request) -> Response:
        services.delete_push_token(self.device_session)
        return Response(status=204)


class QuietHoursView(AccountView):
    @extend_schema(
        operation_id="setQuietHours",
        request=serializers.QuietHoursSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        """In these hours of a device's own zone, only urgent notifications are pushed to it."""
        body = validate_body(request, serializers.QuietHoursSerializer)
        services.set_quiet_hours(self.user, **body)
        return Response(status=204)
