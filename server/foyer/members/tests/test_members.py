import pytest

from foyer.accounts.models import User
from foyer.bookings.tests.factories import BookingFactory
from foyer.console.tests.clients import list_messages, read_csv_rows
from foyer.core.errors import ConflictError
from foyer.events.models import Rsvp
from foyer.events.tests.factories import EventFactory
from foyer.members.groups import delete_group
from foyer.members.services import remove_membership
from foyer.tenants.models import Group, Membership
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import (
    GroupFactory,
    MembershipFactory,
    UserFactory,
    create_dependant,
)
from tests.clients import create_member_client
from tests.concurrency import map_concurrently

LIST_URL = "/admin/tenants/membership/"


def submit_invitation(client, email, **fields):
    return client.post(f"{LIST_URL}add/", {"email": email, "role": "member", **fields})


def submit_removal(client, membership):
    return client.post(f"{LIST_URL}{membership.id}/delete/", {"post": "yes"})


def run_action(client, action, memberships):
    selection = [membership.id for membership in memberships]
    return client.post(LIST_URL, {"action": action, "_selected_action": selection, "post": "yes"})


def count_administrators():
    return Membership.objects.filter(role="admin", status="active").count()


def test_add_form_invites_normalised_address(console_client):
    submit_invitation(console_client, " Hana@Example.org")

    assert Membership.objects.get(status="invited").email == "hana@example.org"


def test_add_form_stores_name(console_client):
    submit_invitation(console_client, "hana@example.org", name="Hana")

    assert Membership.objects.get(status="invited").name == "Hana"


def test_add_form_stores_groups(console_client):
    group = GroupFactory()

    submit_invitation(console_client, "hana@example.org", group_ids=[group.id])

    assert Membership.objects.get(status="invited").group_ids == [group.id]


def test_add_form_rejects_current_member_and_keeps_input(console_client, membership):
    response = submit_invitation(console_client, membership.user.email, name="Typed name")

    assert "is already on the member list" in response.text
    assert 'value="Typed name"' in response.text


def test_add_form_invites_removed_member_again(console_client):
    membership = MembershipFactory(status="removed")

    submit_invitation(console_client, membership.user.email)

    assert Membership.objects.get(id=membership.id).status == "invited"


def test_invitation_leaves_existing_user_unchanged(console_client):
    user = UserFactory(display_name="Own Name")

    submit_invitation(console_client, user.email, name="Typed name")

    assert User.objects.get(id=user.id).display_name == "Own Name"


@pytest.mark.parametrize(
    "path", ["", "{id}/change/", "{id}/delete/", "{id}/history/", "export.csv"]
)
def test_page_hides_own_name_of_invited_user(path, console_client):
    user = UserFactory(display_name="Private Name")
    submit_invitation(console_client, user.email)

    response = console_client.get(LIST_URL + path.format(id=Membership.objects.get(user=user).id))

    assert response.status_code == 200
    assert b"Private Name" not in response.getvalue()


def test_search_ignores_own_name_of_invited_user(console_client):
    MembershipFactory(status="invited", user__display_name="Private Name")

    assert console_client.get(LIST_URL, {"q": "Private"}).context["cl"].result_count == 0


def test_search_ignores_accents(console_client):
    MembershipFactory(name="Hana Müller")

    assert "Hana Müller" in console_client.get(LIST_URL, {"q": "muller"}).text


def test_status_filter_lists_members_who_have_not_joined(console_client, membership):
    invited_membership = MembershipFactory(status="invited")

    response = console_client.get(LIST_URL, {"status": "invited"})

    assert list(response.context["cl"].result_list) == [invited_membership]


def test_list_query_count_is_constant(console_client, django_assert_max_num_queries):
    for guardian in MembershipFactory.create_batch(
        30, status="invited", group_ids=[GroupFactory().id]
    ):
        create_dependant(guardian)

    with django_assert_max_num_queries(16):
        console_client.get(LIST_URL)


def test_export_lists_filtered_members_with_groups(console_client):
    group = GroupFactory(name="Coaches")
    user = MembershipFactory(group_ids=[group.id]).user

    rows = read_csv_rows(console_client.get(f"{LIST_URL}export.csv", {"group": group.id}))

    assert rows[1:] == [[user.email, user.display_name, "Coaches", "Member", "Joined"]]


def test_removal_ends_api_access(console_client, membership, member_client):
    submit_removal(console_client, membership)

    assert member_client.get("/events").json()["code"] == "membership_removed"


def test_bulk_removal_promotes_waitlisted_member(console_client, membership):
    event = EventFactory(capacity=1)
    waitlisted_member = MembershipFactory()
    for member, status in [(membership, "going"), (waitlisted_member, "waitlisted")]:
        create_member_client(member).put(f"/events/{event.id}/rsvp", {"status": status})

    run_action(console_client, "delete_selected", [membership])

    assert Rsvp.objects.get(membership=waitlisted_member).status == "going"


def test_removal_cancels_upcoming_bookings(console_client, membership):
    booking = BookingFactory(membership=membership)

    submit_removal(console_client, membership)

    booking.refresh_from_db()
    assert booking.status == "cancelled"


def test_last_administrator_cannot_be_removed(console_client, administrator):
    MembershipFactory(role="admin", status="invited")

    response = submit_removal(console_client, administrator)

    assert "is the last administrator" in list_messages(response)[0]
    assert count_administrators() == 1


def test_last_administrator_cannot_be_demoted(console_client, administrator):
    response = console_client.post(f"{LIST_URL}{administrator.id}/change/", {"role": "member"})

    assert "is the last administrator" in response.text
    assert count_administrators() == 1


def test_bulk_removal_of_all_administrators_rolls_back(console_client, administrator):
    run_action(console_client, "delete_selected", [administrator, MembershipFactory(role="admin")])

    assert count_administrators() == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_removals_keep_one_administrator(tenant):
    def try_removal(membership):
        with activate_tenant(tenant.id):
            try:
                remove_membership(membership)
            except ConflictError as error:
                return error.code

    results = map_concurrently(try_removal, MembershipFactory.create_batch(4, role="admin"))

    assert results.count("last_administrator") == 1
    assert count_administrators() == 1


def test_add_to_group_action_adds_group_once(console_client, membership):
    group = GroupFactory(name="100% club")
    memberships = [membership, MembershipFactory(group_ids=[group.id])]

    run_action(console_client, f"add_to_group_{group.id}", memberships)

    assert Membership.objects.filter(group_ids=[group.id]).count() == 2


def test_group_name_is_unique_without_case(console_client):
    GroupFactory(name="Coaches")

    response = console_client.post("/admin/tenants/group/add/", {"name": "coaches"})

    assert "already exists" in response.text


def test_group_deletion_updates_members(console_client):
    group = GroupFactory()
    membership = MembershipFactory(group_ids=[group.id])

    console_client.post(f"/admin/tenants/group/{group.id}/delete/", {"post": "yes"})

    assert Membership.objects.get(id=membership.id).group_ids == []


def test_group_in_use_cannot_be_deleted(console_client):
    group = GroupFactory()
    EventFactory(audience_group_ids=[group.id])

    response = console_client.post(f"/admin/tenants/group/{group.id}/delete/", {"post": "yes"})

    assert "It is still used by: Events." in response.text
    assert Group.objects.exists()


def test_delete_group_rejects_group_used_as_audience(tenant):
    group = GroupFactory()
    EventFactory(audience_group_ids=[group.id])

    with pytest.raises(ConflictError):
        delete_group(group.id)


def test_delete_group_removes_it_from_memberships(tenant):
    deleted_group, kept_group = GroupFactory.create_batch(2)
    membership = MembershipFactory(group_ids=[deleted_group.id, kept_group.id])

    delete_group(deleted_group.id)

    membership.refresh_from_db()
    assert membership.group_ids == [kept_group.id]
