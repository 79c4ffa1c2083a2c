import pytest

from foyer.delivery.tests.entries import get_bell_entry
from foyer.events.notifications import EVENT_MOVED, EVENT_REMINDER
from foyer.news.notifications import notify_post_published
from foyer.news.tests.factories import PostFactory
from foyer.notifications.tests.factories import NotificationRecordFactory
from foyer.tenants.tests.factories import GuardianshipFactory


def get_entry(client, headers=None):
    [entry] = client.get("/notifications", headers=headers).json()["results"]
    return entry


def create_dependant(guardian, name):
    return GuardianshipFactory(guardian=guardian, dependant__name=name).dependant


@pytest.mark.parametrize(
    ("time_zone", "expected_body"),
    [
        ("Europe/London", "Now Wed 31 Mar, 18:00–19:00"),
        ("Australia/Sydney", "Now Thu 1 Apr, 04:00–05:00"),
        ("", "Now Wed 31 Mar, 18:00–19:00 (London time)"),
        ("Mars/Olympus", "Now Wed 31 Mar, 18:00–19:00 (London time)"),
    ],
)
def test_bell_uses_zone_of_request(
    time_zone, expected_body, membership, member_client, create_notification
):
    create_notification(membership, kind=EVENT_MOVED)

    assert get_entry(member_client, {"X-Time-Zone": time_zone})["body"] == expected_body


def test_bell_uses_region_of_preferred_language(membership, member_client, create_notification):
    create_notification(membership, kind=EVENT_MOVED)

    entry = get_entry(member_client, {"Accept-Language": "en-GB;q=0.5, en-US"})

    assert entry["body"].startswith("Now Wed, Mar 31, 6:00")


def test_percent_sign_in_parameter_stays_text(membership, event, create_notification):
    event.title = "100% %(period)s"
    event.save()

    create_notification(membership, kind=EVENT_MOVED)

    assert get_bell_entry().title == "100% %(period)s has moved"


def test_stored_message_is_shown_unchanged(membership, member_client):
    NotificationRecordFactory(
        membership=membership,
        notification__parameters=None,
        notification__stored_message={"title": "Regatta", "body": "Thu 5 Jul, 18:00"},
    )

    entry = get_entry(member_client, {"X-Time-Zone": "Australia/Sydney"})

    assert entry["body"] == "Thu 5 Jul, 18:00"


def test_guardians_entry_names_every_dependant(membership, create_notification):
    dependants = [create_dependant(membership, name) for name in ["Maja Berg", "Jonas Berg"]]

    create_notification(*dependants, kind=EVENT_REMINDER)

    assert get_bell_entry().body == "Wed 31 Mar, 18:00–19:00 · For Jonas and Maja"


def test_push_with_long_text_still_names_dependant(
    membership, event, push_token, relay, create_notification, run_delivery
):
    event.address = "x" * 300
    event.save()
    create_notification(create_dependant(membership, "Maja"))

    run_delivery()

    assert relay.accepted_notifications[0]["message"].endswith("… · For Maja")


def test_guardians_entry_identifies_dependant(membership, member_client, create_notification):
    dependant = create_dependant(membership, "Maja")

    create_notification(dependant)

    assert get_entry(member_client)["concernedMembershipIds"] == [str(dependant.id)]


def test_published_content_names_no_dependant(membership):
    create_dependant(membership, "Maja")
    post = PostFactory()

    notify_post_published(post)

    assert get_bell_entry().body == post.excerpt


def test_dependants_and_their_names_take_two_more_queries(
    membership, member_client, create_notification, django_assert_num_queries
):
    for name in ["Maja", "Jonas", "Ida"]:
        create_notification(create_dependant(membership, name))

    with django_assert_num_queries(6):
        member_client.get("/notifications")
