from unittest.mock import patch

import pytest
from django.core.exceptions import PermissionDenied, ValidationError
from django.http import Http404

from foyer.console.tests.form_values import build_inline_fields
from foyer.core.errors import ConflictError
from foyer.meetings.admin import MeetingAdmin
from foyer.meetings.admin_forms import MeetingForm
from foyer.meetings.models import ActionItem, Meeting
from foyer.meetings.tests.factories import ActionItemFactory, MeetingFactory

LIST_URL = "/admin/meetings/meeting/"
FIELDS = {
    "title": "Committee",
    "starts_at_0": "2040-07-04",
    "starts_at_1": "19:00",
    "action_items-TOTAL_FORMS": 0,
    "action_items-INITIAL_FORMS": 0,
}


def build_item_fields(*rows):
    return build_inline_fields("action_items", *rows)


def post_with_service_error(client, error, **fields):
    def write_then_raise(*args):
        MeetingFactory()
        raise error

    with patch.object(MeetingAdmin, "create_row", write_then_raise):
        return client.post(f"{LIST_URL}add/", FIELDS | fields)


def post_change(client, meeting, **fields):
    return client.post(f"{LIST_URL}{meeting.id}/change/", FIELDS | fields)


@pytest.mark.parametrize(
    ("error", "expected_message"),
    [
        (ValidationError("Not today."), "Not today."),
        (ValidationError({"cancelled_at": "Not today."}), "Not today."),
        (ConflictError("code", "Not today."), "Not today."),
        (PermissionDenied("Not today."), "Not today."),
        (Http404(), "No longer available."),
    ],
)
def test_service_error_is_shown_on_form(console_client, error, expected_message):
    assert expected_message in post_with_service_error(console_client, error).text


def test_service_error_keeps_typed_values(console_client):
    response = post_with_service_error(console_client, ValidationError("Not today."))

    assert 'value="Committee"' in response.text


def test_service_error_rolls_back_writes(console_client):
    post_with_service_error(console_client, ValidationError("Not today."))

    assert not Meeting.objects.exists()


def test_rejected_form_is_validated_once(console_client):
    with patch.object(MeetingForm, "clean", return_value=None) as clean:
        post_with_service_error(console_client, ValidationError("Not today."))

    assert clean.call_count == 1


def test_field_error_is_attached_to_its_field(console_client):
    response = post_with_service_error(console_client, ValidationError({"title": "Taken."}))

    assert response.context["adminform"].errors == {"title": ["Taken."]}


def test_inline_error_index_skips_empty_rows(console_client):
    error = ValidationError({"action_items.0.text": "Taken."})
    fields = build_item_fields({}, {"text": "Book the marquee"})

    response = post_with_service_error(console_client, error, **fields)

    formset = response.context["inline_admin_formsets"][0].formset
    assert [form.errors for form in formset] == [{}, {"text": ["Taken."]}]


def test_rejected_change_keeps_typed_values(console_client):
    with patch.object(MeetingAdmin, "update_row", side_effect=ValidationError("Not today.")):
        response = post_change(console_client, MeetingFactory())

    assert 'value="Committee"' in response.text


def test_service_receives_only_changed_fields(console_client):
    meeting = MeetingFactory(starts_at="2040-07-04T18:00Z", agenda_items=[])

    with patch("foyer.meetings.services.update_meeting") as update_meeting:
        post_change(console_client, meeting)

    update_meeting.assert_called_once_with(meeting.id, {"title": "Committee"}, should_notify=False)


def test_save_and_continue_opens_row_that_service_created(console_client):
    response = console_client.post(f"{LIST_URL}add/", FIELDS | {"_continue": ""})

    assert response.url == f"{LIST_URL}{Meeting.objects.get().id}/change/"


def test_changed_inline_row_keeps_its_id(console_client):
    item = ActionItemFactory()

    post_change(console_client, item.meeting, **build_item_fields({"id": item.id, "text": "New"}))

    assert ActionItem.objects.get(text="New") == item


def test_inline_row_marked_for_deletion_is_deleted(console_client):
    item = ActionItemFactory()
    row = {"id": item.id, "text": item.text, "DELETE": "on"}

    post_change(console_client, item.meeting, **build_item_fields(row))

    assert not ActionItem.objects.exists()


def test_inline_row_added_after_page_was_opened_is_kept(console_client):
    item = ActionItemFactory()

    post_change(console_client, item.meeting, **build_item_fields({"text": "New"}))

    assert {row.text for row in ActionItem.objects.all()} == {item.text, "New"}
