from datetime import UTC, datetime

import pytest

from foyer.challenges.services import update_challenge
from foyer.challenges.tests.factories import ChallengeEntryFactory, ChallengeParticipantFactory
from foyer.challenges.tests.requests import (
    TODAY,
    YESTERDAY,
    list_entries,
    put_daily_totals,
    put_entry,
)
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory
from tests.clients import create_member_client


def test_syncing_5200_twice_leaves_one_entry_of_5200(member_client, challenge):
    put_daily_totals(member_client, challenge, {TODAY: 5200})

    response = put_daily_totals(member_client, challenge, {TODAY: 5200})

    assert list_entries(response) == [(TODAY, 5200, "health_connect")]
    assert response.json()["total"] == 5200


def test_sync_replaces_only_the_submitted_days(member_client, challenge):
    put_daily_totals(member_client, challenge, {YESTERDAY: 100, TODAY: 200})

    assert put_daily_totals(member_client, challenge, {TODAY: 50}).json()["total"] == 150


def test_sync_at_0030_in_berlin_counts_for_the_new_day(membership, challenge, time_machine):
    time_machine.move_to(datetime(2030, 1, 10, 23, 30, tzinfo=UTC))
    client = create_member_client(membership)

    response = put_daily_totals(client, challenge, {"2030-01-11": 800}, utcOffsetMin=60)

    assert list_entries(response) == [("2030-01-11", 800, "health_connect")]


def test_sync_skips_day_with_manual_entry(member_client, challenge):
    put_entry(member_client, challenge, 100)

    response = put_daily_totals(member_client, challenge, {TODAY: 5200})

    assert list_entries(response) == [(TODAY, 100, "manual")]


def test_sync_overwrites_manual_entry_in_replaced_days(member_client, challenge):
    put_entry(member_client, challenge, 100)

    response = put_daily_totals(member_client, challenge, {TODAY: 5200}, replacedDays=[TODAY])

    assert list_entries(response) == [(TODAY, 5200, "health_connect")]


@pytest.mark.parametrize("values_by_day", [{TODAY: 5200}, {TODAY: 5200, YESTERDAY: 0}])
def test_replaced_day_without_value_keeps_manual_entry(member_client, challenge, values_by_day):
    put_entry(member_client, challenge, 100, YESTERDAY)

    response = put_daily_totals(member_client, challenge, values_by_day, replacedDays=[YESTERDAY])

    assert list_entries(response) == [(TODAY, 5200, "health_connect"), (YESTERDAY, 100, "manual")]


def test_rejected_sync_keeps_manual_entry_in_replaced_days(member_client, challenge):
    put_entry(member_client, challenge, 100)

    put_daily_totals(member_client, challenge, {TODAY: 10**9}, replacedDays=[TODAY])

    assert challenge.entries.get().value == 100


def test_duplicate_day_is_rejected(member_client, challenge):
    body = {"dailyTotals": [{"day": TODAY, "value": 1}] * 2}

    assert member_client.put(f"/challenges/{challenge.id}/sync", body).status_code == 400


def test_custom_challenge_rejects_sync(member_client, membership):
    participant = ChallengeParticipantFactory(membership=membership, challenge__metric="custom")

    response = put_daily_totals(member_client, participant.challenge, {TODAY: 5})

    assert response.json()["code"] == "sync_unsupported"


def test_manual_entry_is_rejected_while_sync_is_enabled(member_client, challenge):
    put_daily_totals(member_client, challenge, {TODAY: 5200})

    assert put_entry(member_client, challenge, 100, YESTERDAY).json()["code"] == "sync_enabled"


def test_manual_entry_replaces_synced_value_once_sync_is_disabled(member_client, challenge):
    put_daily_totals(member_client, challenge, {YESTERDAY: 300, TODAY: 5200})
    member_client.delete(f"/challenges/{challenge.id}/sync")

    response = put_entry(member_client, challenge, 9000)

    assert list_entries(response) == [(TODAY, 9000, "manual"), (YESTERDAY, 300, "health_connect")]


def test_change_to_custom_metric_permits_entries_while_sync_is_enabled(member_client, challenge):
    put_daily_totals(member_client, challenge, {})

    update_challenge(challenge.id, {"metric": "custom"})

    assert put_entry(member_client, challenge, 12).json()["total"] == 12


def test_health_data_lists_synced_day_count_per_challenge(member_client, challenge):
    put_daily_totals(member_client, challenge, {YESTERDAY: 100, TODAY: 200})

    [item] = member_client.get("/me/health-data").json()["results"]

    assert (item["title"], item["dayCount"]) == (challenge.title, 2)


def test_disconnect_leaves_only_manual_entries(member_client, challenge):
    put_entry(member_client, challenge, 100, YESTERDAY)
    put_daily_totals(member_client, challenge, {TODAY: 5200})

    member_client.delete("/me/health-data")

    response = member_client.get(f"/challenges/{challenge.id}")
    assert list_entries(response) == [(YESTERDAY, 100, "manual")]
    assert response.json()["total"] == 100


def test_disconnect_permits_manual_entries_again(member_client, challenge):
    put_daily_totals(member_client, challenge, {TODAY: 5200})

    member_client.delete("/me/health-data")

    assert put_entry(member_client, challenge, 100).status_code == 200


def test_disconnect_keeps_entries_of_other_members(member_client, challenge):
    ChallengeEntryFactory(challenge=challenge, source="health_connect")

    member_client.delete("/me/health-data")

    assert challenge.entries.count() == 1


@pytest.mark.parametrize("status", ["active", "removed"])
def test_disconnect_reaches_other_tenant_with_module_disabled(member_client, membership, status):
    with activate_tenant(TenantFactory(enabled_modules=[]).id):
        other_membership = MembershipFactory(user=membership.user, status=status)
        ChallengeEntryFactory(membership=other_membership, source="health_connect")

        member_client.delete("/me/health-data")

        assert not other_membership.challenge_entries.exists()
