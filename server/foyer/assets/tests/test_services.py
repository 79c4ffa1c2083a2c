from datetime import UTC, date, datetime

import pytest
from django.core.exceptions import ValidationError

from foyer.assets import services
from foyer.assets.models import Asset
from foyer.assets.tests.factories import AssetFactory
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory

pytestmark = pytest.mark.usefixtures("tenant")

ASSET_VALUES = {"tag": "A-1", "name": "Radio"}
INVALID_ASSET_CHANGES = [
    ({"tag": ""}, "tag"),
    ({"name": "x" * 201}, "name"),
    ({"due_back": date(9999, 1, 1)}, "due_back"),
]


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_ASSET_CHANGES)
def test_create_asset_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.create_asset(ASSET_VALUES | changes)


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_ASSET_CHANGES)
def test_update_asset_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.update_asset(AssetFactory().id, changes)


def test_create_asset_refuses_duplicate_tag():
    with pytest.raises(ValidationError, match="already exists"):
        services.create_asset(ASSET_VALUES | {"tag": AssetFactory().tag})


@pytest.mark.parametrize("status", ["invited", "removed"])
def test_update_asset_refuses_inactive_assignee(status):
    with pytest.raises(ValidationError, match="assignee"):
        services.update_asset(AssetFactory().id, {"assignee": MembershipFactory(status=status)})


def test_update_asset_refuses_assignee_of_another_tenant():
    with activate_tenant(TenantFactory().id):
        assignee = MembershipFactory()

    with pytest.raises(ValidationError, match="assignee"):
        services.update_asset(AssetFactory().id, {"assignee": assignee})


def test_asset_of_removed_member_can_be_returned():
    services.return_asset(AssetFactory(assignee=MembershipFactory(status="removed")).id)

    assert Asset.objects.get().assignee is None


def test_history_has_a_period_per_assignee(time_machine):
    asset = AssetFactory()
    first, second = MembershipFactory.create_batch(2)
    times = [datetime(2030, month, 1, tzinfo=UTC) for month in (1, 2, 3)]

    for timestamp, assignee in zip(times, [first, second, None], strict=True):
        time_machine.move_to(timestamp, tick=False)
        services.update_asset(asset.id, {"assignee": assignee})

    periods = asset.assignments.values_list("membership", "assigned_at", "returned_at")
    assert set(periods) == {(first.id, times[0], times[1]), (second.id, times[1], times[2])}
