import pytest

from foyer.events.models import Rsvp
from foyer.events.services import set_rsvp
from foyer.events.tests.factories import EventFactory
from foyer.members.tests.member_lists import (
    confirm_preview,
    list_members,
    open_preview,
    run_import,
)
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory

PROMOTION = "Email,Squad\nlia@example.org,J16"


@pytest.fixture
def group(tenant):
    return GroupFactory(name="J14")


@pytest.fixture(autouse=True)
def member(group):
    return MembershipFactory(user__email="lia@example.org", name="Lia Berg", group_ids=[group.id])


@pytest.fixture
def leave_options(group):
    return {"update_members": "on", f"leave_{group.id}": "on"}


def get_group_names():
    return next(names for name, _, names in list_members() if name == "Lia Berg")


def attend_event(member, *groups):
    event = EventFactory(audience_group_ids=[group.id for group in groups])
    set_rsvp(member, member, event.id, "going")


def test_groups_stay_without_update_option(console_client):
    run_import(console_client, PROMOTION)

    assert get_group_names() == ["J14"]


def test_update_keeps_unticked_group(console_client):
    run_import(console_client, PROMOTION, update_members="on")

    assert get_group_names() == ["J14", "J16"]


def test_update_removes_ticked_group(console_client, leave_options):
    run_import(console_client, PROMOTION, **leave_options)

    assert get_group_names() == ["J16"]


@pytest.mark.parametrize(
    "text",
    [
        "Email,Squad\nlia@example.org,",
        "Email,Squad,Section\nlia@example.org,,Rowing\nbo@example.org,J14,Rowing",
        "Email,J14,Coxes\nlia@example.org,,x\nbo@example.org,x,",
    ],
)
def test_blank_cell_removes_no_group(console_client, leave_options, text):
    run_import(console_client, text, **leave_options)

    assert "J14" in get_group_names()


def test_no_in_flag_column_removes_ticked_group(console_client, leave_options):
    run_import(console_client, "Email,J14\nlia@example.org,no\nbo@example.org,x", **leave_options)

    assert get_group_names() == []


def test_member_missing_from_file_keeps_ticked_group(console_client, leave_options):
    run_import(console_client, "Email,Squad\nbo@example.org,J14", **leave_options)

    assert get_group_names() == ["J14"]


def test_preview_names_each_change(console_client, leave_options):
    response = open_preview(console_client, PROMOTION, **leave_options)

    assert ">Out of J14 · Into J16</strong> <p>Lia Berg</p>" in response.text


def test_preview_changes_no_group(console_client, leave_options):
    open_preview(console_client, PROMOTION, **leave_options)

    assert get_group_names() == ["J14"]


def test_preview_counts_only_released_rsvps(console_client, member, group, leave_options):
    attend_event(member, group)
    attend_event(member, group, GroupFactory(name="J16"))

    response = open_preview(console_client, PROMOTION, **leave_options)

    assert "Places at events and on waitlists that are freed: 1 (" in response.text


def test_update_releases_rsvp(console_client, member, group, leave_options):
    attend_event(member, group)

    run_import(console_client, PROMOTION, **leave_options)

    assert not Rsvp.objects.filter(status="going").exists()


def test_rsvp_after_preview_stops_import(console_client, member, group, leave_options):
    preview_response = open_preview(console_client, PROMOTION, **leave_options)
    attend_event(member, group)

    confirm_preview(console_client, preview_response)

    assert get_group_names() == ["J14"]


def test_member_added_after_preview_stops_import(console_client, group, leave_options):
    text = f"{PROMOTION}\nbo@example.org,J16"
    preview_response = open_preview(console_client, text, **leave_options)
    MembershipFactory(user__email="bo@example.org", group_ids=[group.id])

    response = confirm_preview(console_client, preview_response)

    assert "Take 2 members out of J14" in response.text
    assert get_group_names() == ["J14"]
