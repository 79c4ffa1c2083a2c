from datetime import date, datetime, timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from foyer.assets.tests.factories import AssetFactory
from foyer.events.services import set_rsvp
from foyer.events.tests.factories import DutyClaimFactory, DutyFactory, EventFactory
from foyer.events.tests.helpers import LONDON
from foyer.feedback.tests.factories import FeedbackFactory
from foyer.forms.tests.factories import FormFactory, SubmissionFactory
from foyer.meetings.tests.factories import MeetingFactory
from foyer.members.organisations import update_active_tenant
from foyer.organising.tests.items import answer_item, create_item
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory

# A Tuesday in summer time.
NOW = datetime(2040, 7, 3, 12, tzinfo=LONDON)


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(NOW.timestamp())


def get_overview(client):
    return client.get("/admin/").context["overview"]


def list_titles(plan_rows):
    return [row.audience.item.title for row in plan_rows]


def list_waiting_rows(client):
    return client.get("/admin/").context["waiting_rows"]


@pytest.fixture
def fill_queues(membership):
    SubmissionFactory.create_batch(2, decision="pending")
    SubmissionFactory(decision="approved")
    FeedbackFactory()
    FeedbackFactory(is_handled=True)
    AssetFactory(assignee=membership, due_back=date(2040, 7, 2))
    AssetFactory(assignee=membership, due_back=date(2040, 7, 3))


def test_setup_steps_stay_until_there_are_members(console_client):
    EventFactory()

    assert "Invite your members" in console_client.get("/admin/").text


def test_setup_steps_stay_until_something_is_published(console_client, membership):
    assert "Fill the calendar" in console_client.get("/admin/").text


def test_setup_starts_with_the_settings(console_client):
    assert console_client.get("/admin/").context["next_step"].title == "Make it yours"


def test_setup_suggests_the_first_step_that_is_not_done(console_client, membership):
    update_active_tenant({"primary_color": "#7a1f3d"})

    assert console_client.get("/admin/").context["next_step"].title == "Fill the calendar"


def test_setup_counts_the_members_who_have_not_joined(console_client, membership):
    MembershipFactory(status="invited")
    MembershipFactory(status="removed")

    assert "2 members added, 1 not joined yet." in console_client.get("/admin/").text


def test_plans_are_divided_at_local_midnight(console_client, membership):
    hours_by_title = {"Yesterday": -14, "Morning": -3, "Tomorrow": 12, "Last": 179, "Later": 180}
    for title, hour_count in hours_by_title.items():
        EventFactory(title=title, starts_at=NOW + timedelta(hours=hour_count))
    MeetingFactory(title="Evening", starts_at=NOW + timedelta(hours=7))

    overview = get_overview(console_client)

    assert list_titles(overview.today_rows) == ["Morning", "Evening"]
    assert list_titles(overview.upcoming_rows) == ["Tomorrow", "Last"]


def test_event_row_counts_replies(console_client, group, add_member):
    event = create_item("event", group)
    ada, bo, _, _ = map(add_member, ["Ada", "Bo", "Cy", "Di"])
    set_rsvp(ada, ada, event.id, "going")
    set_rsvp(bo, bo, event.id, "not_going")

    assert "1 going · 1 not going · 2 no reply" in console_client.get("/admin/").text


def test_event_row_sums_unfilled_duties(console_client):
    event = DutyClaimFactory(duty__capacity=3).duty.event
    DutyFactory(event=event, capacity=1)

    assert "3 helpers still needed" in console_client.get("/admin/").text


def test_due_form_counts_who_is_missing(console_client, group, add_member):
    form = FormFactory(audience_group_ids=[group.id], due_on=date(2040, 7, 6))
    answer_item(form, add_member("Ada"))
    add_member("Bo")
    add_member("Cy", status="invited")

    [row] = list_waiting_rows(console_client)

    assert row.caption == "2 of 3 missing · Due Friday"


def test_article_waits_until_everyone_has_confirmed(console_client, group, add_member):
    article, ada = create_item("article", group), add_member("Ada")
    assert [row.title for row in list_waiting_rows(console_client)] == [article.title]

    answer_item(article, ada)

    assert list_waiting_rows(console_client) == []


def test_each_queue_links_to_a_list_of_its_rows(console_client, fill_queues):
    counts_by_title = {
        row.title: console_client.get(row.url).context["cl"].result_count
        for row in list_waiting_rows(console_client)
    }

    assert counts_by_title == {
        "2 submissions to decide": 2,
        "1 feedback message to handle": 1,
        "1 asset overdue": 1,
    }


def test_leader_sees_no_queues(leader_client, fill_queues):
    assert list_waiting_rows(leader_client) == []


def test_leader_sees_only_the_events_of_their_groups(leader_client, group):
    event = create_item("event", group)
    create_item("event", GroupFactory())
    EventFactory()

    assert list_titles(get_overview(leader_client).upcoming_rows) == [event.title]


def test_query_count_is_equal_for_2_and_11_items(console_client, django_assert_num_queries):
    DutyClaimFactory()
    FormFactory(due_on=NOW.date())
    # The first request also stores the tenant in the session.
    console_client.get("/admin/")
    with CaptureQueriesContext(connection) as queries:
        console_client.get("/admin/")
    expected_count = len(queries)
    DutyClaimFactory.create_batch(5)
    FormFactory.create_batch(4, due_on=NOW.date())

    with django_assert_num_queries(expected_count):
        console_client.get("/admin/")
