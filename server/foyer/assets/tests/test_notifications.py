from datetime import UTC, date, datetime

import pytest

from foyer.assets import jobs
from foyer.assets.services import create_asset, delete_asset, return_asset, update_asset
from foyer.assets.tests.factories import AssetFactory
from foyer.delivery.tests.entries import get_bell_entry
from foyer.notifications.models import NotificationRecord
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory
from tests.concurrency import map_concurrently


@pytest.fixture(autouse=True)
def frozen_time(time_machine):
    time_machine.move_to(datetime(2030, 1, 10, 12, tzinfo=UTC))


@pytest.fixture
def due_asset(membership):
    return AssetFactory(assignee=membership, due_back=date(2030, 1, 13))


def run_due_job():
    with activate_tenant(None):
        jobs.notify_due_assets()


def list_recipients(kind):
    records = NotificationRecord.objects.filter(notification__kind=kind).order_by("notification")
    return [record.membership for record in records]


def test_assignment_notifies_once(membership):
    asset = create_asset({"tag": "A-1", "name": "Radio", "assignee": membership})

    update_asset(asset.id, {"condition": "Scratched", "assignee": membership})

    assert list_recipients("asset_assigned") == [membership]


def test_reassignment_notifies_only_new_assignee(due_asset):
    assignee = MembershipFactory()

    update_asset(due_asset.id, {"assignee": assignee})

    assert list_recipients("asset_assigned") == [assignee]


@pytest.mark.parametrize(
    "end_assignment",
    [return_asset, delete_asset, lambda id: update_asset(id, {"assignee": MembershipFactory()})],
    ids=["returned", "deleted", "reassigned"],
)
def test_previous_assignee_is_notified(membership, end_assignment):
    end_assignment(AssetFactory(name="Radio", assignee=membership).id)

    assert get_bell_entry(membership=membership).title == "No longer assigned to you: Radio"


def test_changed_due_back_notifies_the_assignee(membership):
    asset = AssetFactory(tag="A-1", assignee=membership)

    update_asset(asset.id, {"due_back": date(2030, 3, 1)})

    assert get_bell_entry(membership=membership).body == "A-1 · Due back Friday 1 March"


def test_due_notification_is_sent_once(due_asset):
    run_due_job()
    run_due_job()

    assert list_recipients("asset_due") == [due_asset.assignee]


@pytest.mark.django_db(transaction=True)
def test_concurrent_jobs_send_one_due_notification(due_asset):
    map_concurrently(lambda _: run_due_job(), range(4))

    assert list_recipients("asset_due") == [due_asset.assignee]


def test_unchanged_due_back_does_not_repeat_due_notification(due_asset):
    run_due_job()

    update_asset(due_asset.id, {"due_back": due_asset.due_back})
    run_due_job()

    assert len(list_recipients("asset_due")) == 1


def test_changed_due_back_gets_new_notification(due_asset):
    run_due_job()

    update_asset(due_asset.id, {"due_back": date(2030, 1, 11)})
    run_due_job()

    assert len(list_recipients("asset_due")) == 2


@pytest.mark.parametrize(
    ("due_back", "status"), [("2030-01-14", "active"), (None, "active"), ("2030-01-11", "removed")]
)
def test_job_skips_distant_date_or_removed_assignee(tenant, due_back, status):
    AssetFactory(assignee=MembershipFactory(status=status), due_back=due_back)

    run_due_job()

    assert list_recipients("asset_due") == []


@pytest.mark.usefixtures("due_asset")
def test_job_sends_nothing_during_local_night(tenant):
    tenant.time_zone = "Pacific/Auckland"
    tenant.save()

    run_due_job()

    assert list_recipients("asset_due") == []
