import pytest

from foyer.challenges.tests.factories import (
    ChallengeEntryFactory,
    ChallengeFactory,
    ChallengeParticipantFactory,
)
from foyer.challenges.tests.requests import TODAY, YESTERDAY, list_entries, put_entry
from tests.clients import create_member_client
from tests.concurrency import map_concurrently


def test_total_is_the_sum_of_own_entries(member_client, challenge):
    ChallengeEntryFactory(challenge=challenge, value=9000)
    put_entry(member_client, challenge, 100, YESTERDAY)

    assert put_entry(member_client, challenge, 50).json()["total"] == 150


def test_second_entry_for_a_day_replaces_the_first(member_client, challenge):
    put_entry(member_client, challenge, 100)

    assert list_entries(put_entry(member_client, challenge, 70)) == [(TODAY, 70, "manual")]


def test_deletion_recomputes_the_total(member_client, challenge):
    put_entry(member_client, challenge, 100)

    response = member_client.delete(f"/challenges/{challenge.id}/entries/{TODAY}")

    assert response.json()["total"] == 0


@pytest.mark.parametrize("day", ["2029-12-31", "2030-02-01"])
def test_entry_outside_the_challenge_dates_does_not_count(
    member_client, membership, challenge, day
):
    ChallengeEntryFactory(challenge=challenge, membership=membership, day=day)

    assert put_entry(member_client, challenge, 50).json()["total"] == 50


@pytest.mark.parametrize(
    ("day", "expected_code"),
    [
        ("2029-12-31", "day_out_of_range"),
        ("2030-01-11", "day_out_of_range"),
        ("2030-02-30", "validation_failed"),
    ],
)
def test_invalid_day_is_rejected(member_client, challenge, day, expected_code):
    assert put_entry(member_client, challenge, 50, day).json()["code"] == expected_code


def test_today_follows_the_device_offset(member_client, challenge):
    response = put_entry(member_client, challenge, 50, "2030-01-11", utcOffsetMin=13 * 60)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("metric", "value", "expected_limit"),
    [
        ("steps", -1, "0"),
        ("steps", 200_001, "200,000"),
        ("distance_m", 10**30, "500,000 metres"),
        ("active_minutes", 1441, "1,440"),
    ],
)
def test_impossible_value_names_the_limit(member_client, membership, metric, value, expected_limit):
    participant = ChallengeParticipantFactory(membership=membership, challenge__metric=metric)

    response = put_entry(member_client, participant.challenge, value)

    assert response.json()["fieldErrors"]["value"][0].endswith(f" {expected_limit}.")


def test_entry_requires_participation(member_client):
    assert put_entry(member_client, ChallengeFactory(), 50).json()["code"] == "challenge_not_joined"


@pytest.mark.parametrize(("ends_on", "expected_status"), [("2030-01-03", 200), ("2030-01-02", 409)])
def test_entries_close_after_the_grace_period(member_client, membership, ends_on, expected_status):
    participant = ChallengeParticipantFactory(membership=membership, challenge__ends_on=ends_on)

    response = put_entry(member_client, participant.challenge, 50, ends_on)

    assert response.status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_entries_all_count(membership, challenge):
    def put_entry_for_day(day):
        return put_entry(create_member_client(membership), challenge, 100, day)

    map_concurrently(put_entry_for_day, [f"2030-01-0{number}" for number in range(1, 9)])

    assert challenge.participants.get().total == 800
