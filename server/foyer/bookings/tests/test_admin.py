import pytest
from django.utils import timezone

from foyer.bookings.models import Resource
from foyer.bookings.tests.factories import BookingFactory
from foyer.console.tests.clients import list_messages, read_csv_rows
from foyer.delivery.tests.entries import get_bell_entry

RESOURCE_FORM = {
    "name": "Boardroom",
    "type": "room",
    "open_from": "22:00",
    "open_to": "02:00",
    "slot_minutes": 60,
    "capacity": 1,
}


def post_cancel_action(client, booking):
    body = {"action": "cancel_selected", "_selected_action": [booking.id]}
    return client.post("/admin/bookings/booking/", body)


def test_resource_can_close_after_midnight(console_client):
    console_client.post("/admin/bookings/resource/add/", RESOURCE_FORM)

    assert Resource.objects.get().opening_hours.open_minutes == 240


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("slot_minutes", 241),
        ("slot_minutes", 0),
        ("slot_minutes", ""),
        ("capacity", 0),
        ("open_from", ""),
        ("open_to", "late"),
    ],
)
def test_invalid_resource_field_is_flagged(console_client, field, value):
    response = console_client.post("/admin/bookings/resource/add/", RESOURCE_FORM | {field: value})

    assert list(response.context["adminform"].form.errors) == [field]


def test_cancel_action_cancels_the_booking(console_client):
    booking = BookingFactory()

    post_cancel_action(console_client, booking)

    booking.refresh_from_db()
    assert booking.status == "cancelled"


def test_repeated_cancel_action_notifies_once_with_local_time(console_client):
    booking = BookingFactory(starts_at="2030-07-01T09:00Z", ends_at="2030-07-01T10:00Z")

    post_cancel_action(console_client, booking)
    post_cancel_action(console_client, booking)

    assert get_bell_entry(membership=booking.membership).body.endswith("for Mon 1 Jul, 10:00.")


def test_cancel_action_reports_started_booking(console_client):
    response = post_cancel_action(console_client, BookingFactory(starts_at=timezone.now()))

    assert list_messages(response)[0].startswith("Cancelled 0 of 1.")


def test_resource_deletion_notifies_members_with_upcoming_bookings(console_client):
    booking = BookingFactory(resource__name="Boardroom")

    console_client.post(f"/admin/bookings/resource/{booking.resource_id}/delete/", {"post": "yes"})

    assert get_bell_entry(membership=booking.membership).title == "Booking cancelled: Boardroom"


def test_export_names_resource_and_member(console_client):
    BookingFactory(resource__name="Boardroom", membership__name="Hana Müller")

    _, row = read_csv_rows(console_client.get("/admin/bookings/booking/export.csv"))

    assert row[:2] == ["Boardroom", "Hana Müller"]
