"""A device session keeps the language and zone that its latest request reported."""

import pytest

from foyer.accounts.models import DeviceSession
from foyer.core.locales import ClientLocale

HEADERS = {"Accept-Language": "en-AU", "X-Time-Zone": "Australia/Sydney"}
REPORTED_LOCALE = ClientLocale("en-au", "Australia/Sydney")


@pytest.mark.parametrize("path", ["/me", "/notifications"])
def test_request_stores_reported_locale(path, member_client):
    member_client.get(path, headers=HEADERS)

    assert DeviceSession.objects.get().client_locale == REPORTED_LOCALE


@pytest.mark.parametrize("headers", [{}, {"Accept-Language": "?", "X-Time-Zone": "../GMT+10"}])
def test_absent_or_malformed_headers_keep_stored_locale(headers, member_client):
    member_client.get("/notifications", headers=HEADERS)

    member_client.get("/notifications", headers=headers)

    assert DeviceSession.objects.get().client_locale == REPORTED_LOCALE


def test_unchanged_locale_adds_no_query(member_client, django_assert_num_queries):
    member_client.get("/notifications", headers=HEADERS)

    with django_assert_num_queries(3):
        member_client.get("/notifications", headers=HEADERS)
