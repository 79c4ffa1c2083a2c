"""An administrator deletes a visit, as the privacy policy lets a visitor ask."""

from unittest import mock

import pytest

from foyer.delivery.email.messages import prepare_notification_email
from foyer.notifications.models import Notification, NotificationRecord, PendingDelivery
from foyer.visits.models import Visit
from foyer.visits.notifications import notify_visit_arrived
from foyer.visits.tests.factories import VisitFactory

VISITS_URL = "/admin/visits/visit/"


@pytest.fixture
def visit(membership, kiosk_device):
    visit = VisitFactory(visitor_name="Hana Müller", host=membership, has_arrived=True)
    notify_visit_arrived(visit, kiosk_device)
    return visit


def post_deletion(client, visit):
    return client.post(f"{VISITS_URL}{visit.id}/delete/", {"post": "yes"})


def test_confirmation_names_visitor_and_time(console_client, visit):
    response = console_client.get(f"{VISITS_URL}{visit.id}/delete/")

    assert "Hana Müller (Wed 10 Jul 2030, 12:00)" in response.text


@pytest.mark.parametrize("model", [Visit, Notification, NotificationRecord, PendingDelivery])
def test_deletion_leaves_no_row(console_client, visit, model):
    post_deletion(console_client, visit)

    assert not model.objects.exists()


def test_deletion_returns_to_list(console_client, visit):
    assert post_deletion(console_client, visit).url == VISITS_URL


def test_deletion_keeps_notification_of_other_visit(console_client, visit, kiosk_device):
    other_visit = VisitFactory(host=visit.host, has_arrived=True)
    notify_visit_arrived(other_visit, kiosk_device)

    post_deletion(console_client, visit)

    assert Notification.objects.get().target_id == other_visit.id


def test_deletion_drops_unsent_email(console_client, visit):
    mail_parameters = {"record_id": str(NotificationRecord.objects.get().id)}

    post_deletion(console_client, visit)

    assert prepare_notification_email(mail_parameters) is None


def test_deletion_refreshes_open_app_of_host(console_client, visit):
    with mock.patch("foyer.notifications.live.send_on_commit") as send_on_commit:
        post_deletion(console_client, visit)

    messages = [message for call in send_on_commit.mock_calls for message in call.args[0].values()]
    recipients_by_event = {message["frame"]["event"]: message["recipients"] for message in messages}
    assert recipients_by_event == {
        event: [str(visit.host_id)] for event in ("update", "withdrawal", "bell")
    }


def test_list_action_deletes_selected_visits(console_client, visit):
    other_visit = VisitFactory()

    console_client.post(
        VISITS_URL, {"action": "delete_selected", "_selected_action": visit.id, "post": "yes"}
    )

    assert list(Visit.objects.all()) == [other_visit]
