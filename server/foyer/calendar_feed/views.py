from django.http import HttpResponse
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.accounts.queries import get_latest_client_locale
from foyer.calendar_feed import services
from foyer.calendar_feed.models import CalendarFeed
from foyer.calendar_feed.queries import list_feed_entries
from foyer.calendar_feed.rendering import render_calendar
from foyer.calendar_feed.responses import CalendarFeedResponse, build_feed_response
from foyer.calendar_feed.tokens import decode_feed_token
from foyer.core.views import PublicView
from foyer.tenants.formatting import activate_locale
from foyer.tenants.scope import activate_tenant
from foyer.tenants.views import TenantView


class CalendarFeedView(TenantView):
    module = None

    @extend_schema(operation_id="getCalendarFeed", responses=CalendarFeedResponse)
    def get(self, request: Request) -> Response:
        feed = CalendarFeed.objects.filter(membership_id=self.membership.id).first()
        return Response(build_feed_response(feed))

    @extend_schema(operation_id="enableCalendarFeed", request=None, responses=CalendarFeedResponse)
    def put(self, request: Request) -> Response:
        """Turn the feed on. Its `url` stays the same until it is turned off."""
        return Response(build_feed_response(services.get_or_create_feed(self.membership)))

    @extend_schema(operation_id="disableCalendarFeed", responses={204: None})
    def delete(self, request: Request) -> Response:
        services.delete_feeds([self.membership.id])
        return Response(status=204)


class CalendarView(PublicView):
    @extend_schema(operation_id="getCalendar", responses={(200, "text/calendar"): OpenApiTypes.STR})
    def get(self, request: Request, token: str) -> HttpResponse:
        """Answer a member's plans as iCalendar, or 404 once their feed is off."""
        claims, now = decode_feed_token(token), timezone.now()
        with activate_tenant(claims.tenant_id):
            membership = services.authenticate_fetch(claims, now)
            entries = list_feed_entries(membership, now)
        client_locale = get_latest_client_locale(membership.get_user())
        with activate_locale(client_locale, membership.tenant) as formatter:
            calendar = render_calendar(membership.tenant.name, entries, formatter, now)
        return HttpResponse(
            calendar,
            content_type="text/calendar; charset=utf-8",
            headers={"Cache-Control": "private, no-store", "X-Robots-Tag": "noindex"},
        )
