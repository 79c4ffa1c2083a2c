from datetime import datetime

from foyer.calendar_feed.models import CalendarFeed
from foyer.calendar_feed.tokens import build_feed_url
from foyer.core.responses import ApiStruct


class CalendarFeedResponse(ApiStruct):
    """`url` is null while the feed is off."""

    url: str | None
    last_fetched_at: datetime | None


def build_feed_response(feed: CalendarFeed | None) -> CalendarFeedResponse:
    if feed is None:
        return CalendarFeedResponse(url=None, last_fetched_at=None)
    return CalendarFeedResponse(url=build_feed_url(feed), last_fetched_at=feed.last_fetched_at)
