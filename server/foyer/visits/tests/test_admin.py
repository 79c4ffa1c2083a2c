from datetime import timedelta

import pytest
from django.contrib.admin.models import LogEntry

from foyer.console.tests.clients import list_messages, read_csv_rows, read_xlsx_sheet
from foyer.visits.models import KioskDevice, Visit
from foyer.visits.tests.factories import VisitFactory

VISITS_URL = "/admin/visits/visit/"
ON_SITE_URL = "/admin/visits/onsitevisit/"
DEVICES_URL = "/admin/visits/kioskdevice/"


@pytest.mark.parametrize("path_template", ["", "{id}/change/"])
def test_page_renders_visitor_name_as_text(console_client, path_template):
    visit = VisitFactory(visitor_name="<b>Sam</b>")

    response = console_client.get(VISITS_URL + path_template.format(id=visit.id))

    assert "&lt;b&gt;Sam&lt;/b&gt;" in response.text


def test_visit_cannot_be_changed(console_client):
    assert console_client.post(f"{VISITS_URL}{VisitFactory().id}/change/").status_code == 403


def test_export_contains_visit_in_local_time(console_client):
    VisitFactory(visitor_name="Hana Müller", host__name="Alex", has_arrived=True)

    _, row = read_csv_rows(console_client.get(f"{VISITS_URL}export.csv"))

    local_time = "2030-07-10 12:00:00"
    assert row == ["Hana Müller", "", "Alex", "Arrived", local_time, local_time, ""]


def test_export_keeps_formula_as_text(console_client):
    VisitFactory(visitor_name="=1+1")

    assert read_xlsx_sheet(console_client.get(f"{VISITS_URL}export.xlsx"))["A2"].data_type == "s"


def test_revoked_kiosk_token_is_refused(console_client, kiosk_device, kiosk_client):
    console_client.post(
        DEVICES_URL,
        {"action": "revoke_devices", "_selected_action": kiosk_device.id, "is_confirmed": "yes"},
    )

    assert kiosk_client.get("/kiosk/hosts?q=al").status_code == 401


def test_kiosk_list_offers_one_action(console_client, kiosk_device):
    _placeholder, *choices = (
        console_client.get(DEVICES_URL).context["action_form"].fields["action"].choices
    )

    assert choices == [("revoke_devices", "Revoke selected kiosks")]


def test_kiosk_is_renamed(console_client, kiosk_device):
    console_client.post(f"{DEVICES_URL}{kiosk_device.id}/change/", {"name": "Side door"})

    assert KioskDevice.objects.get().name == "Side door"


@pytest.mark.parametrize("path_template", ["export.csv", "{id}/change/"])
def test_closed_visit_without_arrival_is_labelled_missed(console_client, path_template):
    path = path_template.format(id=VisitFactory(status="left").id)

    assert "Didn’t come" in console_client.get(VISITS_URL + path).getvalue().decode()


@pytest.mark.parametrize(("status", "expected_name"), [("left", "Came"), ("missed", "Absent")])
def test_status_filter_separates_missed_visits(console_client, now, status, expected_name):
    VisitFactory(visitor_name="Came", status="left", arrived_at=now)
    VisitFactory(visitor_name="Absent", status="left")

    [visit] = console_client.get(VISITS_URL, {"status": status}).context["cl"].result_list

    assert visit.visitor_name == expected_name


def find_filter_query(client, label):
    changelist = client.get(VISITS_URL).context["cl"]
    choices = [choice for spec in changelist.filter_specs for choice in spec.choices(changelist)]
    return next(choice["query_string"] for choice in choices if choice["display"] == label)


@pytest.mark.parametrize(("label", "has_arrived"), [("Didn’t come", False), ("Past 7 days", True)])
def test_filter_link_includes_past_visits(console_client, now, label, has_arrived):
    yesterday = now - timedelta(days=1)
    visit = VisitFactory(status="left", expected_at=yesterday, has_arrived=has_arrived)

    response = console_client.get(VISITS_URL + find_filter_query(console_client, label))

    assert list(response.context["cl"].result_list) == [visit]


def test_on_site_lists_arrived_visitors_by_name(console_client):
    for name in ("Zoe", "Émile", "adam"):
        VisitFactory(visitor_name=name, has_arrived=True)
    VisitFactory(status="expected")
    VisitFactory(status="left")

    visits = console_client.get(ON_SITE_URL).context["visits"]

    assert [visit.visitor_name for visit in visits] == ["adam", "Émile", "Zoe"]


def test_sign_out_records_the_departure(console_client, now):
    console_client.post(f"{ON_SITE_URL}{VisitFactory(has_arrived=True).id}/sign-out/")

    assert Visit.objects.get(status="left").left_at == now


def test_sign_out_message_omits_visitor_name(console_client):
    visit = VisitFactory(visitor_name="Hana", has_arrived=True)

    response = console_client.post(f"{ON_SITE_URL}{visit.id}/sign-out/")

    assert list_messages(response) == ["The visitor is signed out."]


def test_stale_sign_out_reports_earlier_departure(console_client, now):
    visit = VisitFactory(visitor_name="Hana", status="left", arrived_at=now, left_at=now)

    response = console_client.post(f"{ON_SITE_URL}{visit.id}/sign-out/")

    assert list_messages(response) == ["That visitor was already signed out."]


def test_stale_sign_out_writes_no_history(console_client, now):
    visit = VisitFactory(status="left", arrived_at=now, left_at=now)

    console_client.post(f"{ON_SITE_URL}{visit.id}/sign-out/")

    assert not LogEntry.objects.exists()


@pytest.mark.parametrize(
    ("hours_on_site", "expected_text"), [(1, "since 11:00"), (13, "since Tue 9 Jul, 23:00")]
)
def test_on_site_dates_arrival_before_today(console_client, now, hours_on_site, expected_text):
    VisitFactory(has_arrived=True, expected_at=now - timedelta(hours=hours_on_site))

    assert expected_text in console_client.get(ON_SITE_URL).text
