"""A deletion or cancellation is confirmed on a page that says what it really does."""

import pytest
from django.db import models

from foyer.console.effects import Effect, describe_effects
from foyer.console.tests.browser_forms import read_form_fields
from foyer.console.tests.crawling import (
    ADMINS,
    TENANT_ADMIN_MODELS,
    create_row,
    get_list_url,
    list_models_with,
)
from foyer.events.models import Event
from foyer.events.tests.factories import EventFactory, RsvpFactory
from foyer.forms.tests.factories import SubmissionFactory

DESTRUCTIVE_ACTION_PREFIXES = ("archive_", "cancel_", "delete_", "revoke_")

pytestmark = pytest.mark.usefixtures("without_sidebar")


@pytest.mark.parametrize("model", list_models_with("delete_model"))
def test_deletion_has_effect_for_each_referring_model(console_request, model):
    row = create_row(model)
    rows = model.objects.filter(id=row.id)
    described_models = {effect.rows.model for effect in ADMINS[model].list_deletion_effects(rows)}

    ADMINS[model].delete_model(console_request, row)

    # A service that keeps the row, to archive it, triggers no `on_delete`.
    relations = [] if rows.exists() else model._meta.related_objects
    affected_models = {
        relation.related_model for relation in relations if relation.on_delete != models.RESTRICT
    }
    assert affected_models <= described_models


@pytest.mark.parametrize("model", list_models_with("delete_model"))
def test_scheduled_rows_are_named_with_date(model):
    date_names = {field.name for field in model._meta.fields} & {"starts_at", "starts_on"}

    assert date_names <= {ADMINS[model].row_date_attribute}


@pytest.mark.parametrize("model", TENANT_ADMIN_MODELS)
def test_destructive_action_asks_for_confirmation(console_client, console_request, model):
    selection = {"_selected_action": create_row(model).pk, "index": 0}

    for action in ADMINS[model].get_actions(console_request):
        if action.startswith(DESTRUCTIVE_ACTION_PREFIXES):
            response = console_client.post(get_list_url(model), {"action": action, **selection})
            assert "selection_digest" in read_form_fields(response), action


@pytest.mark.parametrize(
    ("starts", "expected_lines"),
    [
        ([], []),
        (["2020-07-04T10:00Z"], ["Events: 1 (4 Jul 2020)"]),
        (["2020-08-01T10:00Z", "2020-07-04T10:00Z"], ["Events: 2 (4 Jul 2020 to 1 Aug 2020)"]),
    ],
)
def test_effect_has_count_and_period(tenant, starts, expected_lines):
    for start in starts:
        EventFactory(starts_at=start, ends_at="2021-01-01T00:00Z")

    assert describe_effects([Effect("Events", Event.objects.all(), "starts_at")]) == expected_lines


def test_row_is_named_with_local_time(console_client):
    event = EventFactory(starts_at="2040-07-04T17:00Z", ends_at="2040-07-04T18:00Z")

    response = console_client.get(f"/admin/events/event/{event.id}/delete/")

    assert response.context["deleted_objects"] == [f"{event} (Wed 4 Jul 2040, 18:00)"]


def test_form_deletion_says_that_submissions_are_kept(console_client):
    submission = SubmissionFactory(submitted_at="2020-07-04T10:00Z")

    response = console_client.get(f"/admin/forms/form/{submission.form_id}/delete/")

    assert "Submissions that are kept: 1 (4 Jul 2020)" in response.text


def test_member_removal_counts_released_rsvps(console_client):
    rsvp = RsvpFactory(status="going")

    response = console_client.get(f"/admin/tenants/membership/{rsvp.membership_id}/delete/")

    assert "Places at events and on waitlists that are freed: 1" in response.text


@pytest.mark.parametrize("action", ["delete_selected", "cancel_events"])
def test_row_added_after_confirmation_page_is_not_affected(console_client, action):
    url = get_list_url(Event)
    selection = {"_selected_action": EventFactory().id, "select_across": 1, "index": 0}
    fields = read_form_fields(console_client.post(url, {"action": action, **selection}))
    EventFactory()

    console_client.post(url, fields)

    assert Event.objects.filter(cancelled_at=None).count() == 2


@pytest.mark.parametrize("action", ["delete_selected", "cancel_events"])
def test_confirmation_page_submits_its_action(console_client, action):
    url = get_list_url(Event)
    selection = {"_selected_action": EventFactory().id, "index": 0}
    fields = read_form_fields(console_client.post(url, {"action": action, **selection}))

    console_client.post(url, fields)

    assert not Event.objects.filter(cancelled_at=None).exists()
