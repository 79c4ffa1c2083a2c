from email import message_from_bytes

import pytest

from foyer.delivery.tests.links import list_link_paths
from foyer.events.notifications import EVENT_MOVED

PREFERENCES_PATH = "/notifications/preferences"
ONE_CLICK_BODY = {"List-Unsubscribe": "One-Click"}


def list_unsubscribed_kinds(client):
    preferences = client.get(PREFERENCES_PATH).json()["results"]
    return [row["kind"] for row in preferences if not row["isEmailEnabled"]]


@pytest.fixture
def path(membership, send_email):
    """The unsubscribe link of a promotion's e-mail, which is the first in `mailoutbox`."""
    [path] = list_link_paths(send_email(membership), "unsubscribe")
    return path


def test_headers_follow_rfc_8058(path, mailoutbox, settings):
    headers = message_from_bytes(mailoutbox[0].message().as_bytes())

    assert headers["List-Unsubscribe"].strip() == f"<{settings.PUBLIC_URL}{path}>"
    assert headers["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


def test_get_does_not_unsubscribe(path, browser, member_client):
    assert browser.get(path).status_code == 200
    assert list_unsubscribed_kinds(member_client) == []


def test_one_click_post_needs_no_cookie_or_redirect(path, browser, member_client):
    assert browser.post(path, ONE_CLICK_BODY).status_code == 200
    assert list_unsubscribed_kinds(member_client) == ["event_promoted"]


def test_only_other_kinds_are_still_emailed(membership, path, browser, send_email, mailoutbox):
    browser.post(path, ONE_CLICK_BODY)

    send_email(membership)
    send_email(membership, kind=EVENT_MOVED)

    [_, email] = mailoutbox
    assert "has moved" in email.subject


def test_unsubscribed_kind_is_still_pushed(
    membership, path, browser, push_token, relay, create_notification, run_delivery
):
    browser.post(path, ONE_CLICK_BODY)
    create_notification(membership)

    run_delivery()

    assert relay.list_accepted_tokens() == [push_token.token]


def test_page_resubscribes(path, browser, member_client):
    browser.post(path, ONE_CLICK_BODY)

    browser.post(path, {"resubscribe": ""})

    assert list_unsubscribed_kinds(member_client) == []


def test_app_resubscribes(path, browser, member_client):
    browser.post(path, ONE_CLICK_BODY)

    body = {"kind": "event_promoted", "isEnabled": True, "isEmailOnly": True}
    member_client.put(PREFERENCES_PATH, body)

    assert list_unsubscribed_kinds(member_client) == []


def test_link_with_other_kind_is_not_found(path, browser):
    assert browser.post(path.replace("event_promoted", "event_moved")).status_code == 404
