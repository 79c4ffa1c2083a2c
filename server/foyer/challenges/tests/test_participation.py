from foyer.challenges.tests.factories import ChallengeFactory, ChallengeParticipantFactory
from foyer.challenges.tests.requests import TODAY, YESTERDAY, put_entry
from foyer.tenants.tests.factories import GroupFactory


def put_participation(client, challenge):
    return client.put(f"/challenges/{challenge.id}/participation")


def test_list_reports_own_total_and_finished_state(member_client, membership):
    ChallengeParticipantFactory(membership=membership, total=40)
    ChallengeParticipantFactory(challenge__ends_on=TODAY, total=70)
    ChallengeFactory(ends_on=YESTERDAY)

    results = member_client.get("/challenges").json()["results"]

    states = [(item["total"], item["isFinished"]) for item in results]
    assert states == [(40, False), (None, False), (None, True)]


def test_list_runs_two_queries(member_client, membership, django_assert_num_queries):
    ChallengeParticipantFactory.create_batch(3, membership=membership)

    with django_assert_num_queries(2):
        member_client.get("/challenges")


def test_join_is_idempotent(member_client):
    challenge = ChallengeFactory()
    put_participation(member_client, challenge)

    assert put_participation(member_client, challenge).json()["participantCount"] == 1


def test_join_after_last_day_is_rejected(member_client):
    response = put_participation(member_client, ChallengeFactory(ends_on=YESTERDAY))

    assert response.json()["code"] == "challenge_finished"


def test_join_outside_audience_returns_404(member_client):
    challenge = ChallengeFactory(audience_group_ids=[GroupFactory().id])

    assert put_participation(member_client, challenge).status_code == 404


def test_leave_deletes_participant_and_entries(member_client, challenge):
    put_entry(member_client, challenge, 100)

    response = member_client.delete(f"/challenges/{challenge.id}/participation")

    assert response.json()["permittedActions"] == ["join"]
    assert not challenge.entries.exists()
