"""Who is notified of an administrator's change, and what happens to their entries."""

from datetime import date

import pytest

from foyer.challenges.services import delete_challenge, update_challenge
from foyer.challenges.tests.factories import ChallengeParticipantFactory
from foyer.challenges.tests.requests import put_entry
from foyer.delivery.tests.entries import get_bell_entry
from foyer.members.services import release_inaccessible_rows
from foyer.notifications.models import NotificationRecord
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory


@pytest.mark.parametrize("changes", [{"ends_on": date(2030, 1, 9)}, {"metric": "custom"}])
def test_change_of_dates_or_metric_notifies_only_participants(membership, challenge, changes):
    MembershipFactory()

    update_challenge(challenge.id, changes)

    assert NotificationRecord.objects.get().membership_id == membership.id


def test_change_of_description_has_no_recipients(challenge):
    update_challenge(challenge.id, {"description": "Walk more."})

    assert not NotificationRecord.objects.exists()


def test_deletion_notifies_participants(challenge):
    delete_challenge(challenge.id)

    assert get_bell_entry().body == "This challenge is cancelled."


def test_deletion_of_finished_challenge_has_no_recipients(tenant):
    delete_challenge(ChallengeParticipantFactory(challenge__ends_on=date(2030, 1, 9)).challenge_id)

    assert not NotificationRecord.objects.exists()


def test_narrowed_audience_notifies_released_participant(challenge):
    update_challenge(challenge.id, {"audience_group_ids": [GroupFactory().id]})

    assert get_bell_entry().body == "This challenge is no longer open to you."


def test_member_who_left_group_is_notified_once(membership):
    ChallengeParticipantFactory(
        membership=membership, challenge__audience_group_ids=[GroupFactory().id]
    )

    release_inaccessible_rows([membership.id])
    release_inaccessible_rows([membership.id])

    assert NotificationRecord.objects.count() == 1


def test_released_member_regains_total_by_joining_again(member_client, challenge):
    put_entry(member_client, challenge, 100)
    update_challenge(challenge.id, {"audience_group_ids": [GroupFactory().id]})
    update_challenge(challenge.id, {"audience_group_ids": []})

    assert member_client.put(f"/challenges/{challenge.id}/participation").json()["total"] == 100
