"""A guardian reads about a dependant in these responses, and in none once the link has ended."""

from types import SimpleNamespace
from unittest.mock import patch

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from foyer.challenges.tests.factories import ChallengeParticipantFactory
from foyer.events.services import cancel_events, set_rsvp
from foyer.events.tests.factories import EventFactory
from foyer.files.tests.factories import FileItemFactory
from foyer.forms.submissions import submit_form
from foyer.forms.tests.factories import FormFactory
from foyer.knowledge.tests.factories import ArticleFactory
from foyer.meetings.tests.factories import MeetingFactory
from foyer.members.families import set_guardians
from foyer.news.tests.factories import PostFactory
from foyer.notifications.frames import TenantFrame, WithdrawalFrame
from foyer.tasks.tests.factories import TaskFactory
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory, create_dependant

PATHS_WITH_DEPENDANT = [
    "/me",
    "/me/reminders",
    "/home",
    "/agenda",
    "/events",
    "/forms",
    "/notifications",
]
SHARED_ROW_FACTORIES = {
    "articles": ArticleFactory,
    "events": EventFactory,
    "files": FileItemFactory,
    "forms": FormFactory,
    "meetings": MeetingFactory,
    "posts": PostFactory,
}


@pytest.fixture
def family(membership):
    """Maja is going to one event of her group, and another has been cancelled."""
    partner = MembershipFactory()
    audience = {"audience_group_ids": [GroupFactory().id]}
    maja = create_dependant(
        membership, partner, name="Maja Berg", group_ids=audience["audience_group_ids"]
    )
    set_rsvp(partner, maja, EventFactory(title="Junior training", **audience).id, "going")
    cancel_events([EventFactory(title="Junior regatta", **audience).id])
    FormFactory(title="Junior consent", **audience)
    return SimpleNamespace(partner=partner, maja=maja, audience=audience)


def remove_guardianship(family):
    set_guardians(family.maja.id, [family.partner.id])


@pytest.mark.parametrize("path", PATHS_WITH_DEPENDANT)
def test_response_names_dependant_until_guardianship_ends(member_client, family, path):
    assert "Maja" in member_client.get(path).text

    remove_guardianship(family)

    content = member_client.get(path).text
    assert "Maja" not in content
    assert "Junior" not in content


def test_calendar_feed_names_dependant_until_guardianship_ends(member_client, family):
    url = member_client.put("/calendar-feed").json()["url"]
    assert "SUMMARY:Junior training · Maja" in member_client.get(url).text

    remove_guardianship(family)

    assert "Junior training" not in member_client.get(url).text


@pytest.mark.parametrize("collection", SHARED_ROW_FACTORIES)
def test_row_of_dependant_group_is_visible_until_guardianship_ends(
    member_client, family, collection
):
    path = f"/{collection}/{SHARED_ROW_FACTORIES[collection](**family.audience).id}"
    assert member_client.get(path).status_code == 200

    remove_guardianship(family)

    assert member_client.get(path).status_code == 404


def test_submission_for_former_dependant_returns_404(membership, member_client, family):
    submission = submit_form(membership, FormFactory().id, {}, membership_id=family.maja.id)

    remove_guardianship(family)

    assert member_client.get(f"/submissions/{submission.id}").status_code == 404


def test_end_of_guardianship_is_published_to_guardian(membership, family):
    with patch("foyer.notifications.access_changes.publish_frame") as publish_frame:
        remove_guardianship(family)

    frame_types = [
        type(call.args[0]) for call in publish_frame.call_args_list if membership.id in call.args[1]
    ]
    assert frame_types == [TenantFrame, WithdrawalFrame]


def test_guardian_cannot_read_task_of_dependant(member_client, family):
    TaskFactory(membership=family.maja, title="Learn the knots")

    assert "Learn the knots" not in member_client.get("/agenda").text


def test_guardian_cannot_read_challenge_of_dependant_group(member_client, family):
    participant = ChallengeParticipantFactory(
        membership=family.maja, challenge__audience_group_ids=family.maja.group_ids
    )

    assert member_client.get(f"/challenges/{participant.challenge_id}").status_code == 404


def test_meeting_of_dependant_group_needs_no_reply(member_client, family):
    meeting = MeetingFactory(**family.audience)

    assert member_client.get(f"/meetings/{meeting.id}").json()["isInvited"] is False
    assert member_client.get("/home").json()["badgeCounts"]["meetings"] == 0


def test_home_asks_for_reply_of_dependant(member_client, family):
    event = EventFactory(**family.audience)

    home = member_client.get("/home").json()

    assert [entry["id"] for entry in home["replyEntries"]] == [str(event.id)]
    assert home["badgeCounts"]["events"] == 1


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        client.get(path)
    return len(queries)


@pytest.mark.parametrize("path", ["/events", "/home", "/me", "/posts"])
def test_only_guardian_runs_query_for_dependants(membership, member_client, path):
    EventFactory()
    query_count = count_queries(member_client, path)

    create_dependant(membership)
    create_dependant(membership)

    assert count_queries(member_client, path) == query_count + 1
