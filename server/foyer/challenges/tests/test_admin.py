import pytest

from foyer.challenges.models import Challenge
from foyer.challenges.tests.requests import TODAY, YESTERDAY, put_daily_totals, put_entry
from foyer.notifications.models import NotificationRecord
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory

LIST_PATH = "/admin/challenges/challenge/"
CHALLENGE_FORM = {
    "title": "Step-up",
    "metric": "steps",
    "starts_on": "2030-01-01",
    "ends_on": "2030-01-31",
}


def post_change(client, challenge, **fields):
    return client.post(f"{LIST_PATH}{challenge.id}/change/", CHALLENGE_FORM | fields)


def test_notify_members_reaches_only_the_audience(console_client):
    group = GroupFactory()
    group_member = MembershipFactory(group_ids=[group.id])
    fields = {"audience_group_ids": [group.id], "notify_members": "on"}

    console_client.post(f"{LIST_PATH}add/", CHALLENGE_FORM | fields)

    assert NotificationRecord.objects.get().membership_id == group_member.id


def test_save_without_notify_members_has_no_recipients(console_client):
    console_client.post(f"{LIST_PATH}add/", CHALLENGE_FORM)

    assert Challenge.objects.exists()
    assert not NotificationRecord.objects.exists()


def test_last_day_before_first_day_is_rejected(console_client):
    response = console_client.post(f"{LIST_PATH}add/", CHALLENGE_FORM | {"ends_on": "2029-12-31"})

    assert "The last day cannot be before the first day." in response.text


def test_narrowed_dates_recompute_totals(console_client, member_client, challenge):
    put_daily_totals(member_client, challenge, {YESTERDAY: 100, TODAY: 200})

    post_change(console_client, challenge, starts_on=TODAY)

    assert challenge.participants.get().total == 200


def test_restored_dates_restore_totals(console_client, member_client, challenge):
    put_daily_totals(member_client, challenge, {YESTERDAY: 100, TODAY: 200})
    post_change(console_client, challenge, starts_on=TODAY)

    post_change(console_client, challenge, starts_on=YESTERDAY)

    assert challenge.participants.get().total == 300


def test_metric_is_read_only_once_entries_exist(console_client, member_client, challenge):
    put_entry(member_client, challenge, 100)

    post_change(console_client, challenge, metric="distance_m")

    assert Challenge.objects.get(title="Step-up").metric == "steps"


@pytest.mark.parametrize("page_name", ["change", "delete", "history"])
def test_page_contains_no_daily_value(console_client, member_client, challenge, page_name):
    put_daily_totals(member_client, challenge, {TODAY: 187_654})

    response = console_client.get(f"{LIST_PATH}{challenge.id}/{page_name}/")

    assert response.status_code == 200
    assert "187654" not in response.text.replace(",", "")


def test_challenge_with_entries_can_be_deleted(console_client, member_client, challenge):
    put_entry(member_client, challenge, 100)

    console_client.post(f"{LIST_PATH}{challenge.id}/delete/", {"post": "yes"})

    assert not Challenge.objects.exists()
