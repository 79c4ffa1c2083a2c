"""No console URL shows a leader, or lets them change, anything outside their groups."""

import re
from dataclasses import dataclass
from datetime import timedelta

import pytest
from django.urls.converters import UUIDConverter
from django.utils import timezone

from foyer.console.permissions import LeaderAccess
from foyer.console.scope import LEADER_FILTERS, list_managed_rows
from foyer.console.tests import crawling
from foyer.console.tests.crawling import (
    ADMINS,
    MARKER,
    REGISTERED_MODELS,
    TENANT_ADMIN_MODELS,
    find_factory,
    get_list_url,
)
from foyer.events.models import Duty, DutyClaim, Event, Rsvp
from foyer.forms.models import Form, Submission
from foyer.locations.models import Site
from foyer.meetings.models import ActionItem, Meeting, MeetingResponse
from foyer.news.models import Post
from foyer.tasks.assignments import create_assignment
from foyer.tenants.models import Group, Membership, Tenant
from foyer.tenants.tests.factories import (
    GroupFactory,
    MembershipFactory,
    UserFactory,
    create_dependant,
)

SECRET_PATTERN = re.compile(f"{MARKER}|{UUIDConverter.regex}")
LEADER_MODELS = [
    model for model in TENANT_ADMIN_MODELS if ADMINS[model].leader_access != LeaderAccess.NONE
]


@dataclass
class Scenario:
    """`own_rows` are the leader's. Every text of `other_rows` holds MARKER."""

    own_rows: list
    other_rows: list
    outsider: Membership
    other_group: Group
    secret_ids: set

    def is_revealing(self, url, text):
        secrets = {MARKER, *self.secret_ids} & set(SECRET_PATTERN.findall(text))
        return any(secret not in url for secret in secrets)

    def dump_other_rows(self):
        ids = self.secret_ids
        return [
            row
            for rows in crawling.dump_tenant().values()
            for row in rows
            if ids.intersection(map(str, row.values()))
        ]


def create_content(group_ids, member):
    """Return a row of each model that has an audience, and the replies and task of `member`."""
    starts_at = timezone.now() + timedelta(hours=1)
    audience = {"audience_group_ids": group_ids}
    period = {"starts_at": starts_at, "ends_at": starts_at + timedelta(hours=1)}
    event = find_factory(Event)(accepted_count=1, **audience, **period)
    meeting = find_factory(Meeting)(**audience, **period)
    assignment = create_assignment({"title": "Wash the boats"}, [member.id], group_ids)
    return [
        event,
        meeting,
        find_factory(Form)(due_on=timezone.localdate(), **audience),
        find_factory(Post)(**audience),
        assignment,
        assignment.tasks.get(membership=member),
        find_factory(Rsvp)(event=event, membership=member),
        find_factory(MeetingResponse)(meeting=meeting, membership=member),
    ]


@pytest.fixture
def scenario(tenant, led_group, leader):
    other_group = GroupFactory()
    guardian = MembershipFactory()
    junior = create_dependant(
        guardian, user=UserFactory(), group_ids=[led_group.id, other_group.id]
    )
    outsider = create_dependant(guardian, group_ids=[other_group.id])
    # The factories' rows are shared with everyone.
    other_rows = [*crawling.create_rows().values()]
    other_rows += create_content([led_group.id, other_group.id], junior)
    crawling.mark_tenant_text()

    # Every member sees the organisation's name and its sites.
    known_rows = [tenant, led_group, leader, guardian, junior, *Site.objects.all()]
    for row in known_rows:
        type(row).objects.filter(id=row.id).update(name=f"Known {type(row).__name__}")
    Membership.objects.filter(name="Known Membership").update(email="known@example.org")
    leader.user.save()
    all_ids = {row["id"] for rows in crawling.dump_tenant().values() for row in rows}
    secret_ids = set(map(str, all_ids - {row.id for row in known_rows}))

    event, meeting, form, *_ = own_rows = create_content([led_group.id], junior)
    find_factory(Submission)(form=form, membership=junior, answers={"boat": MARKER})
    # What a member leaves behind on moving to another group.
    duty = Duty.objects.create(event=event, title="Run the bar")
    DutyClaim.objects.create(duty=duty, membership=outsider)
    ActionItem.objects.create(meeting=meeting, text="Book the marquee", assignee=outsider)
    other_rows.append(find_factory(Rsvp)(event=event, membership=outsider, note=MARKER))
    other_rows.append(find_factory(MeetingResponse)(meeting=meeting, membership=outsider))
    return Scenario([*own_rows, led_group], other_rows, outsider, other_group, secret_ids)


def list_urls(rows):
    view_urls = {url for row in rows for url in crawling.list_view_urls(type(row), row)}
    return view_urls | crawling.list_page_urls(rows)


def list_open_rows(rows):
    return [row for row in rows if type(row) in LEADER_MODELS]


def list_revealing_urls(scenario, texts_by_url):
    return {url for url, text in texts_by_url.items() if scenario.is_revealing(url, text)}


def test_scenario_has_own_row_of_every_model_open_to_leaders(leader, scenario):
    """Without this, a model with no row in the scenario would pass the tests below."""
    managed_rows = {row for model in LEADER_MODELS for row in list_managed_rows(leader, model)}

    assert managed_rows == set(scenario.own_rows)
    assert {row._meta.label for row in managed_rows} == LEADER_FILTERS.keys() - {
        "tenants.Membership"
    }


def test_marker_is_detected_for_administrator(console_client, scenario):
    urls = {f"{get_list_url(type(row))}{row.id}/change/" for row in scenario.own_rows[:2]}

    assert list_revealing_urls(scenario, dict(crawling.crawl_urls(console_client, urls))) == urls


def test_sidebar_links_only_to_open_lists(leader_client):
    links = crawling.list_links("/admin/", leader_client.get("/admin/").text)

    assert [model for model in ADMINS if get_list_url(model) in links] == LEADER_MODELS


@pytest.mark.usefixtures("without_sidebar")
def test_every_view_of_other_admins_is_forbidden(leader_client, tenant):
    """The check precedes the view, so it needs no row and covers each action and method."""
    models = set(REGISTERED_MODELS) - set(LEADER_MODELS)
    urls = {url for model in models for url in crawling.list_view_urls(model, tenant)}

    assert {leader_client.get(url).status_code for url in urls} == {403}


@pytest.mark.usefixtures("without_sidebar")
def test_no_page_reveals_rows_outside_led_groups(leader_client, scenario):
    urls = list_urls(scenario.own_rows) | list_urls(list_open_rows(scenario.other_rows))
    urls |= {"/admin/", *crawling.list_page_urls(scenario.other_rows)}
    other_rows_by_model = {type(row): row for row in [*scenario.other_rows, scenario.outsider]}
    for model in LEADER_MODELS:
        query_urls = crawling.list_query_urls(model, other_rows_by_model)
        # Facets are switched off, and a form reads no search term.
        urls |= {url for url in query_urls if "_facets" not in url and "add/?q" not in url}
        urls.add(f"{get_list_url(model)}?group={scenario.other_group.id}")
    for model in set(REGISTERED_MODELS) - {Tenant}:
        urls |= crawling.list_autocomplete_urls(model)

    texts_by_url = dict(crawling.crawl_urls(leader_client, urls))

    assert list_revealing_urls(scenario, texts_by_url) == set()


@pytest.mark.usefixtures("without_sidebar")
def test_no_filter_or_tab_of_own_pages_reveals_other_rows(leader_client, scenario):
    pages = dict(crawling.crawl_urls(leader_client, list_urls(scenario.own_rows)))
    links = {link for url, text in pages.items() for link in crawling.list_links(url, text)}

    texts_by_url = dict(crawling.crawl_urls(leader_client, links - pages.keys()))

    assert list_revealing_urls(scenario, texts_by_url) == set()


@pytest.mark.usefixtures("without_sidebar")
def test_no_post_changes_rows_outside_led_groups(leader_client, scenario):
    expected_rows = scenario.dump_other_rows()
    fields = {"post": "yes", "membership_id": scenario.outsider.id, "status": "not_going"}

    for url in list_urls(list_open_rows(scenario.other_rows)):
        response = leader_client.post(url, fields)
        assert not scenario.is_revealing(url, crawling.read_text(response)), url

    assert scenario.dump_other_rows() == expected_rows


@pytest.mark.usefixtures("without_sidebar")
def test_no_action_reaches_rows_outside_led_groups(leader_client, console_request, scenario):
    expected_rows = scenario.dump_other_rows()

    for model in LEADER_MODELS:
        selection = {"_selected_action": [row.pk for row in scenario.other_rows]}
        for action in ADMINS[model].get_actions(console_request):
            fields = {"action": action, "post": "yes", "is_confirmed": "yes", **selection}
            response = leader_client.post(get_list_url(model), fields)
            assert MARKER not in crawling.read_text(response), (model, action)

    assert scenario.dump_other_rows() == expected_rows
