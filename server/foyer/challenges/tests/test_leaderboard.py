import pytest

from foyer.accounts.names import abbreviate_name
from foyer.challenges.responses import LEADER_COUNT
from foyer.challenges.tests.factories import ChallengeParticipantFactory
from foyer.challenges.views import LEADERBOARD_PAGE_SIZE
from foyer.tenants.tests.factories import GroupFactory


def create_participants(challenge, totals):
    for total in totals:
        ChallengeParticipantFactory(challenge=challenge, total=total)


def get_detail(client, challenge):
    return client.get(f"/challenges/{challenge.id}").json()


def test_ties_share_a_rank(member_client, challenge):
    create_participants(challenge, [50, 90, 50])

    leaders = get_detail(member_client, challenge)["participation"]["leaders"]

    assert [row["rank"] for row in leaders] == [1, 2, 2, 4]


def test_own_rank_is_reported_below_the_leaders(member_client, challenge):
    create_participants(challenge, [10] * (LEADER_COUNT + 2) + [0])

    participation = get_detail(member_client, challenge)["participation"]

    assert participation["rank"] == LEADER_COUNT + 3


def test_own_tie_is_reported_below_the_leaders(member_client, challenge):
    create_participants(challenge, [10] * (LEADER_COUNT + 2) + [0])

    participation = get_detail(member_client, challenge)["participation"]

    assert participation["isTied"] is True


def test_tie_continues_on_the_next_page(member_client, challenge):
    create_participants(challenge, [10] * (LEADERBOARD_PAGE_SIZE + 1))
    first_page = member_client.get(f"/challenges/{challenge.id}/leaderboard").json()

    second_page = member_client.get(first_page["next"]).json()

    assert [row["rank"] for row in second_page["results"]] == [1, LEADERBOARD_PAGE_SIZE + 2]


def test_removed_member_is_not_listed(member_client, challenge):
    ChallengeParticipantFactory(challenge=challenge, total=90, membership__status="removed")

    detail = get_detail(member_client, challenge)

    assert [row["isOwn"] for row in detail["participation"]["leaders"]] == [True]


def test_removed_member_does_not_affect_rank(member_client, challenge):
    ChallengeParticipantFactory(challenge=challenge, total=90, membership__status="removed")

    detail = get_detail(member_client, challenge)

    assert detail["participation"]["rank"] == 1


def test_removed_member_is_not_counted(member_client, challenge):
    ChallengeParticipantFactory(challenge=challenge, total=90, membership__status="removed")

    detail = get_detail(member_client, challenge)

    assert detail["participantCount"] == 1


def test_member_outside_the_audience_is_not_counted(member_client, membership, challenge):
    ChallengeParticipantFactory(challenge=challenge)
    membership.group_ids = challenge.audience_group_ids = [GroupFactory().id]
    membership.save()
    challenge.save()

    assert get_detail(member_client, challenge)["participantCount"] == 1


def test_non_participant_sees_no_totals(member_client):
    challenge = ChallengeParticipantFactory(total=90).challenge

    assert get_detail(member_client, challenge)["participation"] is None
    assert member_client.get(f"/challenges/{challenge.id}/leaderboard").status_code == 404


@pytest.mark.parametrize("cursor", ["-1", "x", "9" * 30])
def test_invalid_cursor_returns_400(member_client, challenge, cursor):
    response = member_client.get(f"/challenges/{challenge.id}/leaderboard?cursor={cursor}")

    assert response.status_code == 400


@pytest.mark.parametrize(("suffix", "expected_count"), [("", 5), ("/leaderboard", 3)])
def test_query_count(member_client, challenge, django_assert_num_queries, suffix, expected_count):
    create_participants(challenge, [10, 20, 30])

    with django_assert_num_queries(expected_count):
        member_client.get(f"/challenges/{challenge.id}{suffix}")


@pytest.mark.parametrize(
    ("display_name", "expected_name"),
    [("Priya Nair", "Priya N."), ("Ana de la Cruz", "Ana C."), ("Kenji", "Kenji"), ("", "")],
)
def test_abbreviate_name(display_name, expected_name):
    assert abbreviate_name(display_name) == expected_name


@pytest.mark.parametrize(
    ("display_name", "expected_name"),
    [("Dr Alex Morgan", "Alex M."), ("Dr. med. Hana Müller", "Hana M."), ("Dr Nair", "Dr N.")],
)
def test_abbreviate_name_skips_titles(display_name, expected_name):
    assert abbreviate_name(display_name) == expected_name
