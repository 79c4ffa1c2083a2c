import pytest

from foyer.console.tests.clients import read_csv_rows, read_xlsx_sheet
from foyer.visits.models import KioskDevice
from foyer.visits.tests.factories import VisitFactory

VISITS_URL = "/admin/visits/visit/"
DEVICES_URL = "/admin/visits/kioskdevice/"


@pytest.mark.parametrize("path_template", ["", "{id}/change/"])
def test_page_renders_visitor_name_as_text(console_client, path_template):
    visit = VisitFactory(visitor_name="<b>Sam</b>")

    response = console_client.get(VISITS_URL + path_template.format(id=visit.id))

    assert "&lt;b&gt;Sam&lt;/b&gt;" in response.text


@pytest.mark.parametrize("action", ["change", "delete"])
def test_visit_is_read_only(console_client, action):
    assert console_client.post(f"{VISITS_URL}{VisitFactory().id}/{action}/").status_code == 403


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
        DEVICES_URL, {"action": "revoke_devices", "_selected_action": kiosk_device.id}
    )

    assert kiosk_client.get("/kiosk/hosts?q=al").status_code == 401


def test_kiosk_is_renamed(console_client, kiosk_device):
    console_client.post(f"{DEVICES_URL}{kiosk_device.id}/change/", {"name": "Side door"})

    assert KioskDevice.objects.get().name == "Side door"
