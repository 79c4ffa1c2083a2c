from unittest.mock import patch

import pytest
from django.core.exceptions import ValidationError

from foyer.console import exports, spreadsheets
from foyer.console.tests.clients import list_messages, read_csv_rows, read_xlsx_sheet
from foyer.events.models import Rsvp
from foyer.events.tests.factories import EventFactory, RsvpFactory
from foyer.tenants.scope import activate_tenant

CSV_URL = "/admin/events/rsvp/export.csv"
XLSX_URL = "/admin/events/rsvp/export.xlsx"


@pytest.fixture(autouse=True)
def rsvps(tenant):
    event = EventFactory(starts_at="2040-07-04T17:00Z", ends_at="2040-07-04T18:00Z")
    return RsvpFactory.create_batch(3, event=event)


@pytest.fixture
def single_row_batches(monkeypatch):
    monkeypatch.setattr(exports, "BATCH_ROW_COUNT", 1)
    monkeypatch.setattr(spreadsheets, "BATCH_ROW_COUNT", 1)


def test_csv_loads_rows_as_it_is_read(console_client, single_row_batches):
    chunks = console_client.get(CSV_URL).streaming_content

    with patch.object(Rsvp, "from_db", wraps=Rsvp.from_db) as from_db:
        loaded_counts = [from_db.call_count for _ in chunks]

    # The byte-order mark and the headers come first.
    assert loaded_counts == [0, 0, 1, 2, 3]


def test_stream_keeps_tenant_and_time_zone_of_view(console_client):
    with activate_tenant(None):
        rows = read_csv_rows(console_client.get(CSV_URL))

    assert "2040-07-04 18:00:00" in rows[1]


def test_xlsx_at_row_limit_is_complete(console_client, monkeypatch):
    monkeypatch.setattr(exports, "MAX_XLSX_ROW_COUNT", 3)

    assert read_xlsx_sheet(console_client.get(XLSX_URL)).max_row == 4


def test_xlsx_past_row_limit_is_refused_with_limit(console_client, monkeypatch):
    monkeypatch.setattr(exports, "MAX_XLSX_ROW_COUNT", 2)

    assert "up to 2 rows, and you chose 3" in list_messages(console_client.get(XLSX_URL))[0]


def test_wide_xlsx_has_lower_row_limit():
    with pytest.raises(ValidationError, match="up to 10,000 rows"):
        exports.check_xlsx_size(row_count=10_001, column_count=50)


def test_large_export_is_refused_without_slot(console_client, single_row_batches, monkeypatch):
    monkeypatch.setattr(exports.LARGE_EXPORT_LIMIT, "free_count", 0)

    assert list_messages(console_client.get(CSV_URL)) == [exports.BUSY_MESSAGE]


def test_small_export_needs_no_slot(console_client, monkeypatch):
    monkeypatch.setattr(exports.LARGE_EXPORT_LIMIT, "free_count", 0)

    assert len(read_csv_rows(console_client.get(CSV_URL))) == 4


def test_closing_unread_stream_releases_slot():
    expected_count = exports.LARGE_EXPORT_LIMIT.free_count

    stream = exports.ExportStream(spreadsheets.stream_csv([]), is_large=True)
    stream.close()

    assert exports.LARGE_EXPORT_LIMIT.free_count == expected_count
