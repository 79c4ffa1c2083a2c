import pytest
from django.utils import timezone

from foyer.bookings.models import Booking, Closure, Resource
from foyer.bookings.tests.factories import BookingFactory, ClosureFactory, ResourceFactory
from foyer.console.tests.browser_forms import open_form, read_form_fields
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
CLOSURE_URL = "/admin/bookings/closure/add/"
CLOSURE_FORM = {"reason": "Holiday", "starts_on": "2030-01-15", "ends_on": "2030-01-15"}


def post_cancel_action(client, booking):
    body = {"action": "cancel_selected", "_selected_action": [booking.id], "is_confirmed": "yes"}
    return client.post("/admin/bookings/booking/", body)


def test_resource_list_summarises_opening_hours(console_client):
    weekday_hours = {"friday": ["08:00", "16:00"], "sunday": None}
    ResourceFactory(open_from="00:00", open_to="00:00", weekday_hours=weekday_hours)

    response = console_client.get("/admin/bookings/resource/")

    assert "24 hours, Fri 08:00–16:00, Sun closed" in response.text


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


def test_cancel_action_asks_for_confirmation(console_client):
    body = {"action": "cancel_selected", "_selected_action": [BookingFactory().id]}

    response = console_client.post("/admin/bookings/booking/", body)

    assert "Cancel and tell members" in response.text
    assert Booking.objects.get().status == "confirmed"


def test_weekday_rows_are_saved(console_client):
    weekday_fields = {
        "weekday_hours_friday_from": "20:00",
        "weekday_hours_friday_to": "23:00",
        "weekday_hours_saturday_from": "",
        "weekday_hours_sunday_closed": "on",
    }

    console_client.post("/admin/bookings/resource/add/", RESOURCE_FORM | weekday_fields)

    assert Resource.objects.get().weekday_hours == {"friday": ["20:00", "23:00"], "sunday": None}


def test_weekday_with_one_time_is_flagged(console_client):
    form = RESOURCE_FORM | {"weekday_hours_friday_from": "20:00"}

    response = console_client.post("/admin/bookings/resource/add/", form)

    assert "Enter both times for Friday" in response.text


def test_changed_hours_name_the_conflict(console_client):
    booking = BookingFactory(membership__name="Hana Müller")

    response = console_client.post(
        f"/admin/bookings/resource/{booking.resource_id}/change/", RESOURCE_FORM
    )

    assert "Boardroom for Hana Müller (Tue 15 Jan 2030, 09:30)" in response.text


def test_closure_over_a_booking_is_not_saved_at_first(console_client):
    BookingFactory()

    console_client.post(CLOSURE_URL, CLOSURE_FORM)

    assert not Closure.objects.exists()


def test_confirmed_closure_cancels_the_booking(console_client):
    BookingFactory()
    form = console_client.post(CLOSURE_URL, CLOSURE_FORM).context["adminform"].form

    console_client.post(CLOSURE_URL, CLOSURE_FORM | {"confirmed_digest": form.conflict_digest})

    assert Booking.objects.get().status == "cancelled"


@pytest.mark.parametrize(("query", "expected_name"), [("", "Desk"), ("?status=archived", "Attic")])
def test_archived_resources_have_their_own_list(console_client, query, expected_name):
    ResourceFactory(name="Desk")
    ResourceFactory(name="Attic", archived_at=timezone.now())

    [resource] = console_client.get(f"/admin/bookings/resource/{query}").context["cl"].result_list

    assert resource.name == expected_name


def test_administrator_books_for_a_member(console_client, membership):
    start = {"starts_at_0": "2030-01-15", "starts_at_1": "10:00"}
    end = {"ends_at_0": "2030-01-15", "ends_at_1": "12:00"}
    form = {"resource": ResourceFactory().id, "membership": membership.id, **start, **end}

    console_client.post("/admin/bookings/booking/add/", form)

    assert membership.bookings.get().status == "confirmed"


def test_deletion_page_counts_the_bookings_that_it_cancels(console_client):
    response = console_client.get(
        f"/admin/bookings/resource/{BookingFactory().resource_id}/delete/"
    )

    assert "whose members are told: 1 (15 Jan 2030)" in response.text


def test_stale_form_shows_the_weekday_hours_of_the_other_edit(console_client):
    resource = ResourceFactory(weekday_hours={"saturday": None, "sunday": None})
    url = f"/admin/bookings/resource/{resource.id}/change/"
    fields = open_form(console_client, url)
    Resource.objects.update(weekday_hours={"monday": None})

    assert "weekday_hours_monday_closed" in read_form_fields(console_client.post(url, fields))


def test_closure_list_omits_archived_resources(console_client):
    expected_closures = {ClosureFactory(), ClosureFactory(resource=ResourceFactory())}
    ClosureFactory(resource=ResourceFactory(archived_at=timezone.now()))

    response = console_client.get("/admin/bookings/closure/")

    assert set(response.context["cl"].result_list) == expected_closures
