"""A feed's URL is its only credential. It is independent of SECRET_KEY, which can be rotated."""

from typing import NamedTuple
from uuid import UUID

from django.conf import settings
from django.http import Http404

from foyer.calendar_feed.models import CalendarFeed


class FeedClaims(NamedTuple):
    tenant_id: UUID
    feed_id: UUID
    secret: str


def build_feed_url(feed: CalendarFeed) -> str:
    return f"{settings.PUBLIC_URL}/calendars/{encode_feed_token(feed)}.ics"


def encode_feed_token(feed: CalendarFeed) -> str:
    return f"{feed.tenant_id.hex}-{feed.id.hex}-{feed.secret}"


def decode_feed_token(token: str) -> FeedClaims:
    """Raise Http404 for a malformed `token`. The claims are not verified."""
    try:
        tenant_id, feed_id, secret = token.split("-")
        return FeedClaims(UUID(tenant_id), UUID(feed_id), secret)
    except ValueError:
        raise Http404 from None
