import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from foyer.console.tests.clients import read_csv_rows
from foyer.events.models import Rsvp
from foyer.knowledge.models import Article
from foyer.knowledge.tests.factories import ArticleFactory
from foyer.news.tests.factories import PostReadFactory
from foyer.organising.audiences.types import AUDIENCE_TYPES
from foyer.organising.tests.items import answer_item, create_item, get_url, list_names, map_names
from foyer.tenants.models import Guardianship, Membership
from foyer.tenants.tests.factories import GroupFactory, GuardianshipFactory

for_every_type = pytest.mark.parametrize("model_name", AUDIENCE_TYPES)


@for_every_type
def test_page_separates_answered_pending_and_not_joined(
    model_name, console_client, group, add_member
):
    ada, _, _ = add_member("Ada"), add_member("Bo"), add_member("Cy", status="invited")
    add_member("Guardian", is_guardian_only=True)
    add_member("Former member", status="removed")
    item = create_item(model_name, group)
    answer_item(item, ada)

    assert list(map_names(console_client, item).values()) == [["Ada"], ["Bo"], ["Cy"]]


@for_every_type
def test_export_lists_every_status(model_name, console_client, group, add_member):
    ada, _ = add_member("Ada"), add_member("Cy", status="invited")
    item = create_item(model_name, group)
    answer_item(item, ada)

    _, *rows = read_csv_rows(console_client.get(get_url(item, "export.csv")))

    answered_label = next(iter(AUDIENCE_TYPES[model_name].labels.values()))
    assert [(row[0], row[3]) for row in rows] == [("Ada", answered_label), ("Cy", "Not joined")]


@for_every_type
def test_page_is_missing_while_its_module_is_off(
    model_name, tenant, console_client, group, add_member
):
    add_member("Ada")
    item = create_item(model_name, group)
    tenant.enabled_modules.remove(AUDIENCE_TYPES[model_name].module)
    tenant.save()

    assert console_client.get(get_url(item)).status_code == 404


@for_every_type
def test_leader_cannot_open_another_groups_item(model_name, leader_client):
    item = create_item(model_name, GroupFactory())

    assert leader_client.get(get_url(item)).status_code == 404


def test_dependant_is_shown_with_guardian(console_client, group, add_member):
    GuardianshipFactory(guardian__name="Alex Morgan", dependant=add_member("Maja", user=None))

    response = console_client.get(get_url(create_item("form", group)))

    assert response.context["counts"] == {"pending": 1}
    assert "Guardian: Alex Morgan" in response.text


def test_dependant_has_not_joined_until_a_guardian_has(console_client, group, add_member):
    GuardianshipFactory(guardian__status="invited", dependant=add_member("Maja", user=None))

    assert map_names(console_client, create_item("event", group)) == {"not_joined": ["Maja"]}


def test_personal_item_omits_dependant_without_sign_in(console_client, group, add_member):
    GuardianshipFactory(dependant=add_member("Maja", user=None))

    assert map_names(console_client, create_item("meeting", group)) == {}


def test_guardian_reads_a_post_for_the_dependant(console_client, group, add_member):
    guardianship = GuardianshipFactory(dependant=add_member("Maja", user=None))
    post = create_item("post", group)
    answer_item(post, guardianship.guardian)

    assert map_names(console_client, post) == {"done": ["Maja"]}


def test_confirmation_of_an_earlier_version_does_not_count(console_client, group, add_member):
    article = create_item("article", group)
    answer_item(article, add_member("Ada"))
    Article.objects.update(confirmation_version=2)

    assert map_names(console_client, article) == {"pending": ["Ada"]}


def test_member_with_two_submissions_is_listed_once(console_client, group, add_member):
    form, ada = create_item("form", group), add_member("Ada")
    answer_item(form, ada)
    answer_item(form, ada)

    assert map_names(console_client, form) == {"done": ["Ada"]}


def test_ordinary_post_shows_only_the_reader_count(console_client):
    post = PostReadFactory(membership__name="Ada Doyle").post

    text = console_client.get(get_url(post)).text

    assert "1 person has read this" in text
    assert "Ada Doyle" not in text


@pytest.mark.parametrize("suffix", ["export.csv", "remind/", "invite/"])
def test_ordinary_post_has_no_actions(suffix, console_client):
    assert console_client.post(get_url(PostReadFactory().post, suffix)).status_code == 404


def test_ordinary_article_has_no_page(console_client):
    assert console_client.get(get_url(ArticleFactory())).status_code == 404


def test_search_matches_part_of_a_name(console_client, group, add_member):
    add_member("Ada Doyle")
    add_member("Bo Lindqvist")

    assert list_names(console_client, create_item("form", group), q="doy") == ["Ada Doyle"]


def add_dependants(event, guardian, member_count):
    """Add members to the audience of `event`, of whom half are going."""
    members = Membership.objects.bulk_create(
        Membership(name=f"Junior {index}", status="active", group_ids=event.audience_group_ids)
        for index in range(member_count)
    )
    Guardianship.objects.bulk_create(
        Guardianship(guardian=guardian, dependant=member) for member in members
    )
    Rsvp.objects.bulk_create(
        Rsvp(event=event, membership=member, status="going") for member in members[::2]
    )


def test_query_count_is_equal_for_20_and_10_000_members(
    console_client, group, membership, django_assert_num_queries
):
    event = create_item("event", group)
    add_dependants(event, membership, 20)
    # The first request also stores the tenant in the session.
    console_client.get(get_url(event))
    with CaptureQueriesContext(connection) as queries:
        console_client.get(get_url(event))
    expected_count = len(queries)
    add_dependants(event, membership, 9_980)

    with django_assert_num_queries(expected_count):
        response = console_client.get(get_url(event))

    assert response.context["counts"] == {"going": 5_000, "pending": 5_000}
