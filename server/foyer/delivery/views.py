from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import UserRateThrottle

from foyer.accounts.authentication import get_bearer_token
from foyer.accounts.tokens import decode_token
from foyer.core.locales import LOCALE_PARAMETERS, read_client_locale
from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.validation import validate_body, validate_query
from foyer.delivery.diagnostics import DeliveryTestResponse, run_delivery_test
from foyer.delivery.domains import KINDS
from foyer.delivery.invitations import load_bell_events, load_bell_meetings
from foyer.delivery.queries import list_preferences, load_quiet_hours
from foyer.delivery.records import BellRecord, select_bell_columns
from foyer.delivery.rendering import render_records
from foyer.delivery.responses import (
    NotificationPage,
    NotificationPreferencePage,
    build_notification_response,
)
from foyer.delivery.serializers import (
    GroupPreferenceSerializer,
    NotificationFilterSerializer,
    NotificationPreferenceSerializer,
)
from foyer.notifications.queries import (
    count_unread_notifications,
    list_notifications,
    list_unread_notifications,
)
from foyer.notifications.services import set_preferences
from foyer.tenants.views import TenantView


class NotificationListView(TenantView):
    module = None

    @extend_schema(
        operation_id="listNotifications",
        parameters=[NotificationFilterSerializer, CURSOR_PARAMETER, *LOCALE_PARAMETERS],
        responses=NotificationPage,
    )
    def get(self, request: Request) -> Response:
        is_unread_only = validate_query(request, NotificationFilterSerializer)["unread"]
        list_records = list_unread_notifications if is_unread_only else list_notifications
        all_rows = select_bell_columns(list_records(self.membership))
        rows, next_url = paginate_rows(request, all_rows, ordering=("-notification_id", "-id"))
        records = [BellRecord(*row) for row in rows]
        now = timezone.now()
        entries = render_records(self.membership, records, read_client_locale(request), now)
        events = load_bell_events(self.membership, entries, now)
        meetings = load_bell_meetings(self.membership, entries, now)
        results = [
            build_notification_response(self.membership.tenant_id, entry, events, meetings)
            for entry in entries
        ]
        unread_count = count_unread_notifications(self.membership)
        return Response(NotificationPage(results=results, next=next_url, unread_count=unread_count))


class NotificationPreferencesView(TenantView):
    module = None

    @extend_schema(operation_id="listNotificationPreferences", responses=NotificationPreferencePage)
    def get(self, request: Request) -> Response:
        return Response(
            NotificationPreferencePage(
                results=list_preferences(self.membership),
                next=None,
                quiet_hours=load_quiet_hours(self.membership.get_user()),
            )
        )

    @extend_schema(
        operation_id="setNotificationPreference",
        request=NotificationPreferenceSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        """A disabled kind still reaches the bell, without a banner, push or e-mail."""
        body = validate_body(request, NotificationPreferenceSerializer)
        kind = body.pop("kind")
        set_preferences(self.membership, [kind], **body)
        return Response(status=204)


class GroupPreferenceView(TenantView):
    module = None

    @extend_schema(
        operation_id="setNotificationGroupPreference",
        request=GroupPreferenceSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        """Set `isEnabled` of every kind in `group`."""
        body = validate_body(request, GroupPreferenceSerializer)
        kinds = [name for name, kind in KINDS.items() if kind.group == body["group"]]
        set_preferences(self.membership, kinds, body["is_enabled"])
        return Response(status=204)


class DeliveryTestThrottle(UserRateThrottle):
    scope = "delivery_test"
    rate = "3/minute"


class DeliveryTestView(TenantView):
    module = None
    throttle_classes = (DeliveryTestThrottle,)

    @extend_schema(
        operation_id="sendTestNotification",
        parameters=LOCALE_PARAMETERS,
        request=None,
        responses=DeliveryTestResponse,
    )
    def post(self, request: Request) -> Response:
        """Send a push to this device now or, if that fails, an e-mail. The bell gets no entry."""
        device_session_id = decode_token(get_bearer_token(request)).device_session_id
        client_locale = read_client_locale(request)
        return Response(run_delivery_test(self.membership.id, device_session_id, client_locale))
