from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.locales import LOCALE_PARAMETERS, read_client_locale
from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.validation import validate_body
from foyer.delivery.queries import list_preferences
from foyer.delivery.rendering import render_records
from foyer.delivery.responses import (
    NotificationPage,
    NotificationPreferencePage,
    build_notification_response,
)
from foyer.delivery.serializers import NotificationPreferenceSerializer
from foyer.notifications.queries import count_unread_notifications, list_notifications
from foyer.notifications.services import set_preference
from foyer.tenants.views import TenantView


class NotificationListView(TenantView):
    module = None

    @extend_schema(
        operation_id="listNotifications",
        parameters=[CURSOR_PARAMETER, *LOCALE_PARAMETERS],
        responses=NotificationPage,
    )
    def get(self, request: Request) -> Response:
        all_records = list_notifications(self.membership).select_related("notification")
        records, next_url = paginate_rows(
            request, all_records, ordering=("-notification_id", "-id")
        )
        entries = render_records(
            self.membership, records, read_client_locale(request), timezone.now()
        )
        return Response(
            NotificationPage(
                results=[build_notification_response(entry) for entry in entries],
                next=next_url,
                unread_count=count_unread_notifications(self.membership),
            )
        )


class NotificationPreferencesView(TenantView):
    module = None

    @extend_schema(operation_id="listNotificationPreferences", responses=NotificationPreferencePage)
    def get(self, request: Request) -> Response:
        preferences = list_preferences(self.membership)
        return Response(NotificationPreferencePage(results=preferences, next=None))

    @extend_schema(
        operation_id="setNotificationPreference",
        request=NotificationPreferenceSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        """A disabled kind still reaches the bell, without a banner, push or e-mail."""
        set_preference(self.membership, **validate_body(request, NotificationPreferenceSerializer))
        return Response(status=204)
