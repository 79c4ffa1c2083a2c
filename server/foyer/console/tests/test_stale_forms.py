from datetime import UTC, datetime

import pytest

from foyer.console.tests.browser_forms import open_form, read_form_fields
from foyer.console.tests.clients import create_console_client
from foyer.forms.tests.factories import FormFieldFactory
from foyer.knowledge.tests.factories import CategoryFactory
from foyer.meetings.tests.factories import ActionItemFactory, MeetingFactory
from foyer.news.tests.factories import PostFactory
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory
from tests.concurrency import map_concurrently

pytestmark = pytest.mark.usefixtures("without_sidebar")


class OpenPage:
    """A browser tab that stays on its form when a POST is refused."""

    def __init__(self, client, url):
        self.client, self.url = client, url
        self.fields = open_form(client, url)

    def submit_form(self, edits=()):
        """Return the conflicts that the response names."""
        self.response = self.client.post(self.url, self.fields | dict(edits) | {"_save": ""})
        self.fields = read_form_fields(self.response)
        return (self.response.context or {}).get("version_conflicts")


def open_change_page(client, row):
    return OpenPage(client, f"/admin/{row._meta.app_label}/{row._meta.model_name}/{row.pk}/change/")


def update_row(row, **values):
    type(row).objects.filter(id=row.id).update(**values)


def read_value(row, name):
    return type(row).objects.values_list(name, flat=True).get(id=row.id)


def test_demoted_administrator_stays_demoted(console_client):
    membership = MembershipFactory(role="admin")
    page = open_change_page(console_client, membership)
    update_row(membership, role="member")

    assert page.submit_form() == ["Role is now “Member”."]
    assert read_value(membership, "role") == "member"


@pytest.fixture
def post(tenant):
    return PostFactory()


@pytest.fixture
def stale_post_page(console_client, post):
    page = open_change_page(console_client, post)
    update_row(post, audience_group_ids=[GroupFactory(name="Committee").id])
    return page


def test_conflict_names_audience(stale_post_page):
    assert stale_post_page.submit_form() == ["Audience is now “Committee”."]


@pytest.mark.parametrize("title", ["Typed", ""])
def test_refused_form_keeps_typed_value(stale_post_page, title):
    stale_post_page.submit_form({"title": title})

    assert stale_post_page.fields["title"] == [title]


def test_second_save_keeps_other_edit(stale_post_page, post):
    stale_post_page.submit_form({"title": "Typed"})

    assert stale_post_page.submit_form() is None
    assert read_value(post, "audience_group_ids") != []


def test_second_save_writes_typed_value(stale_post_page, post):
    stale_post_page.submit_form({"published_at_0": "2040-01-04", "published_at_1": "18:00"})

    stale_post_page.submit_form()

    assert read_value(post, "published_at") == datetime(2040, 1, 4, 18, tzinfo=UTC)


def test_conflict_names_local_time(console_client):
    meeting = MeetingFactory(ends_at=None)
    page = open_change_page(console_client, meeting)
    update_row(meeting, starts_at="2040-07-04T17:30Z")

    assert page.submit_form() == ["Starts is now “Wed 4 Jul 2040, 18:30”."]


def test_form_with_errors_keeps_opened_version(console_client, post):
    page = open_change_page(console_client, post)
    page.submit_form({"title": ""})
    update_row(post, title="Corrected")

    assert page.submit_form({"title": "Typed"}) == ["Title is now “Corrected”."]


def test_change_to_column_outside_form_is_no_conflict(console_client):
    meeting = MeetingFactory()
    page = open_change_page(console_client, meeting)
    update_row(meeting, cancelled_at="2030-01-01T00:00Z")

    page.submit_form({"title": "Typed"})

    assert read_value(meeting, "title") == "Typed"


def test_added_question_is_named(console_client):
    form = FormFieldFactory().form
    page = open_change_page(console_client, form)
    FormFieldFactory(form=form, label="Oars")

    assert page.submit_form() == ["Question “Oars” was added."]


def test_second_save_keeps_inline_rows_of_both_edits(console_client):
    meeting = ActionItemFactory(text="Stored").meeting
    page = open_change_page(console_client, meeting)
    ActionItemFactory(meeting=meeting, text="Other")
    edits = {"TOTAL_FORMS": 2, "0-text": "Edited", "1-text": "Added"}
    page.submit_form({f"action_items-{name}": value for name, value in edits.items()})

    page.submit_form()

    assert [item.text for item in meeting.action_items.all()] == ["Edited", "Other", "Added"]


def test_second_save_deletes_inline_row_that_was_marked(console_client):
    meeting = ActionItemFactory().meeting
    page = open_change_page(console_client, meeting)
    update_row(meeting, title="Renamed")
    page.submit_form({"action_items-0-DELETE": "on"})

    page.submit_form()

    assert not meeting.action_items.exists()


@pytest.mark.parametrize(
    ("edits", "expected_texts"), [({}, []), ({"action_items-0-text": "Edited"}, ["Edited"])]
)
def test_deleted_inline_row_returns_only_if_edited(console_client, edits, expected_texts):
    item = ActionItemFactory()
    page = open_change_page(console_client, item.meeting)
    item.delete()
    assert page.submit_form(edits) == ["Action items that were removed: 1."]

    page.submit_form()

    assert [row.text for row in item.meeting.action_items.all()] == expected_texts


def test_stale_list_edit_keeps_both_edits(console_client):
    categories = [CategoryFactory(name="Boats", order=1), CategoryFactory(order=2)]
    page = OpenPage(console_client, "/admin/knowledge/category/")
    update_row(categories[0], order=9)
    assert page.submit_form({"form-1-order": 5}) == ["Article category “Boats”: Order is now “9”."]

    page.submit_form()

    assert [read_value(category, "order") for category in categories] == [9, 5]


def test_form_of_deleted_row_shows_typed_text(console_client, post):
    page = open_change_page(console_client, post)
    post.delete()

    page.submit_form({"title": "Typed title"})

    assert "Typed title" in page.response.text


def test_form_saved_after_session_ended_shows_typed_text(console_client, post):
    page = open_change_page(console_client, post)
    console_client.logout()

    page.submit_form({"title": "Typed <title>"})

    assert "Typed &lt;title&gt;" in page.response.text


def test_post_without_version_is_unconditional(console_client, post):
    page = open_change_page(console_client, post)
    update_row(post, title="Other title")
    del page.fields["form_version"]

    page.submit_form({"title": "Script title"})

    assert read_value(post, "title") == "Script title"


def test_malformed_version_is_bad_request(console_client, post):
    page = open_change_page(console_client, post)

    page.submit_form({"form_version": "[]"})

    assert page.response.status_code == 400


@pytest.mark.django_db(transaction=True)
def test_one_of_simultaneous_edits_is_saved(post):
    clients = [create_console_client(MembershipFactory(role="admin").user) for _ in range(3)]
    pages = [open_change_page(client, post) for client in clients]

    map_concurrently(lambda index: pages[index].submit_form({"title": f"Edit {index}"}), range(3))

    assert sorted(page.response.status_code for page in pages) == [200, 200, 302]
