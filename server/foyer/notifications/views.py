from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.accounts.views import AccountView
from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.validation import validate_body
from foyer.notifications import queries, serializers, services
from foyer.notifications.responses import (
    NOTIFICATION_COLUMNS,
    NotificationPage,
    NotificationPreferencePage,
    NotificationResponse,
)
from foyer.tenants.views import TenantView


class NotificationListView(TenantView):
    module = None

    @extend_schema(
        operation_id="listNotifications", parameters=[CURSOR_PARAMETER], responses=NotificationPage
    )
    def get(self, request: Request) -> Response:
        all_rows = queries.list_notifications(self.membership).values(*NOTIFICATION_COLUMNS)
        rows, next_url = paginate_rows(request, all_rows, ordering=("-sent_at", "-id"))
        return Response(
            NotificationPage(
                results=[NotificationResponse(**row) for row in rows],
                next=next_url,
                unread_count=queries.count_unread_notifications(self.membership),
            )
        )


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


class NotificationPreferencesView(TenantView):
    module = None

    @extend_schema(operation_id="listNotificationPreferences", responses=NotificationPreferencePage)
    def get(self, request: Request) -> Response:
        preferences = queries.list_preferences(self.membership)
        return Response(NotificationPreferencePage(results=preferences, next=None))

    @extend_schema(
        operation_id="setNotificationPreference",
        request=serializers.NotificationPreferenceSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        """A disabled kind still reaches the bell, without a banner, push or e-mail."""
        body = validate_body(request, serializers.NotificationPreferenceSerializer)
        services.set_preference(self.membership, **body)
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
