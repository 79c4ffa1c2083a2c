from uuid import uuid4

import pytest

from foyer.members.services import remove_membership
from foyer.tenants.models import Membership
from foyer.tenants.tests.factories import TenantFactory
from tests.clients import ApiClient


def fetch_status(url):
    return ApiClient().get(url, HTTP_ACCEPT="text/calendar").status_code


def test_feed_is_off_by_default(member_client):
    assert member_client.get("/calendar-feed").json() == {"url": None, "lastFetchedAt": None}


def test_url_needs_no_sign_in(feed_url):
    assert fetch_status(feed_url) == 200


def test_repeated_put_keeps_url(member_client, feed_url):
    assert member_client.put("/calendar-feed").json()["url"] == feed_url


def test_url_stays_invalid_after_feed_is_turned_off_and_on(member_client, feed_url):
    member_client.delete("/calendar-feed")

    new_url = member_client.put("/calendar-feed").json()["url"]

    assert (fetch_status(feed_url), fetch_status(new_url)) == (404, 200)


def test_url_stays_invalid_after_removed_member_rejoins(membership, feed_url):
    remove_membership(membership)
    Membership.objects.update(status="active")

    assert fetch_status(feed_url) == 404


def test_wrong_secret_returns_404(membership, feed_url):
    assert fetch_status(feed_url.replace(membership.calendar_feed.secret, uuid4().hex)) == 404


def test_id_of_other_tenant_returns_404(tenant, feed_url):
    assert fetch_status(feed_url.replace(tenant.id.hex, TenantFactory().id.hex)) == 404


@pytest.mark.parametrize("token", ["a", "a-b-c", f"{'0' * 32}-{'0' * 32}-é"])
def test_unknown_token_returns_404(db, token):
    assert fetch_status(f"/calendars/{token}.ics") == 404


def test_fetch_is_recorded(member_client, feed_url):
    fetch_status(feed_url)

    assert member_client.get("/calendar-feed").json()["lastFetchedAt"] is not None
