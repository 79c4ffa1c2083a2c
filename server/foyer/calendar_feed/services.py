from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils.crypto import constant_time_compare

from foyer.calendar_feed.models import CalendarFeed
from foyer.calendar_feed.tokens import FeedClaims
from foyer.core.writes import lock_row
from foyer.tenants.models import Membership


@transaction.atomic
def get_or_create_feed(membership: Membership) -> CalendarFeed:
    # Lock the membership row so that a concurrent removal cannot miss the new feed.
    lock_row(Membership.objects.filter(status=Membership.Status.ACTIVE).only("id"), membership.id)
    return CalendarFeed.objects.get_or_create(membership=membership)[0]


def delete_feeds(membership_ids: Collection[UUID]) -> None:
    CalendarFeed.objects.filter(membership_id__in=membership_ids).delete()


def authenticate_fetch(claims: FeedClaims, now: datetime) -> Membership:
    """Record the fetch and return the feed's owner, or raise Http404."""
    feeds = CalendarFeed.objects.filter(id=claims.feed_id)
    feed = get_object_or_404(
        feeds.select_related("membership__tenant", "membership__user"),
        membership__status=Membership.Status.ACTIVE,
    )
    if not constant_time_compare(feed.secret, claims.secret):
        raise Http404
    feeds.update(last_fetched_at=now)
    return feed.membership
