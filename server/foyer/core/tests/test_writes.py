import pytest
from django.core.exceptions import ValidationError

from foyer.assets.models import Asset
from foyer.assets.tests.factories import AssetFactory
from foyer.core.writes import apply_values, replace_child_rows, save_row, save_values
from foyer.events.tests.factories import EventFactory
from foyer.meetings.models import Meeting
from foyer.meetings.tests.factories import ActionItemFactory, MeetingFactory
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import TenantFactory

ASSET_VALUES = {"tag": "R-1", "name": "Radio"}

pytestmark = pytest.mark.usefixtures("tenant")


def list_error_keys(write, *args):
    with pytest.raises(ValidationError) as error_info:
        write(*args)
    return list(error_info.value.error_dict)


def test_new_row_needs_its_required_fields():
    assert list_error_keys(save_values, Meeting(), {}) == ["title", "starts_at"]


def test_field_that_is_not_editable_is_refused():
    assert list_error_keys(save_values, EventFactory(), {"accepted_count": 5}) == ["accepted_count"]


def test_stored_invalid_value_does_not_block_other_change():
    meeting = MeetingFactory(starts_at="2500-01-01T12:00Z")

    save_values(meeting, {"title": "Renamed"})

    assert Meeting.objects.get().title == "Renamed"


def test_duplicate_within_tenant_is_an_error_of_its_field():
    AssetFactory(**ASSET_VALUES)

    assert list_error_keys(save_values, Asset(), ASSET_VALUES) == ["tag"]


def test_value_of_other_tenant_is_not_a_duplicate():
    with activate_tenant(TenantFactory().id):
        AssetFactory(**ASSET_VALUES)

    assert save_values(Asset(), ASSET_VALUES) == Asset.objects.get()


def test_duplicate_stored_after_validation_is_an_error_of_its_field():
    asset = Asset()
    apply_values(asset, ASSET_VALUES)
    AssetFactory(**ASSET_VALUES)

    assert list_error_keys(save_row, asset) == ["tag"]


def test_child_error_names_relation_index_and_field():
    rows = [{"text": "Book the marquee"}, {"text": ""}]

    error_keys = list_error_keys(replace_child_rows, MeetingFactory(), "action_items", rows)

    assert error_keys == ["action_items.1.text"]


def test_child_of_other_parent_is_refused():
    rows = [{"id": ActionItemFactory().id, "text": "Book the marquee"}]

    error_keys = list_error_keys(replace_child_rows, MeetingFactory(), "action_items", rows)

    assert error_keys == ["action_items.0"]
