import pytest
from django.core.exceptions import ValidationError
from django.db import connection
from django.test.utils import CaptureQueriesContext

from foyer.accounts.models import User
from foyer.authentication.invitations import accept_invitation
from foyer.authentication.queries import get_account
from foyer.authentication.services import find_implied_invitation
from foyer.delivery.jobs import send_outgoing_mail
from foyer.events.services import set_rsvp
from foyer.events.tests.factories import EventFactory
from foyer.members.families import (
    Dependant,
    add_guardians,
    create_dependants,
    set_guardians,
    update_member,
)
from foyer.members.invitations import Invitee, invite_member
from foyer.members.services import decline_invitation, remove_membership, update_membership
from foyer.tenants.models import Guardianship
from foyer.tenants.tests.factories import (
    GroupFactory,
    MembershipFactory,
    UserFactory,
    create_dependant,
    create_membership_elsewhere,
)

EMAIL = "maja@example.org"


@pytest.fixture
def dependant(membership):
    """A dependant of `membership` who is going to an event."""
    dependant = create_dependant(membership, name="Maja Morgan")
    set_rsvp(membership, dependant, EventFactory().id, "going")
    return dependant


@pytest.fixture
def invited_user(dependant):
    update_membership(dependant.id, {"email": EMAIL})
    return User.objects.get(email=EMAIL)


def list_mail_bodies(mailoutbox, email):
    send_outgoing_mail()
    return [message.body for message in mailoutbox if message.to == [email]]


def test_created_dependant_is_in_guardian_account(membership, member_client):
    [dependant] = create_dependants([Dependant("Maja Morgan", [membership.id])])

    assert member_client.get("/me").json()["memberships"][0]["dependants"] == [
        {"id": str(dependant.id), "name": "Maja Morgan", "hasSignIn": False, "deletionDueAt": None}
    ]


def test_account_lists_guardian_of_two_once(membership, member_client):
    create_dependant(membership)
    create_dependant(membership)

    [account_membership] = member_client.get("/me").json()["memberships"]

    assert len(account_membership["dependants"]) == 2


def test_invited_guardian_sees_no_dependants_before_accepting(tenant):
    guardian = MembershipFactory(status="invited")
    create_dependant(guardian)

    assert get_account(guardian.user, "").memberships[0].dependants == []


def test_dependant_requires_guardian(tenant):
    with pytest.raises(ValidationError, match="needs a guardian"):
        create_dependants([Dependant("Maja Morgan", [])])


def test_guardian_of_other_tenant_is_rejected(tenant):
    guardian = create_membership_elsewhere(UserFactory())

    with pytest.raises(ValidationError, match="not available"):
        create_dependants([Dependant("Maja Morgan", [guardian.id])])


def test_guardian_cannot_have_guardian(membership, dependant):
    with pytest.raises(ValidationError, match="also have one"):
        add_guardians({membership.id: [MembershipFactory().id]})


def test_add_guardians_is_idempotent(membership, dependant):
    add_guardians({dependant.id: [membership.id]})

    assert Guardianship.objects.count() == 1


def test_replacing_only_guardian_keeps_rsvp(dependant):
    set_guardians(dependant.id, [MembershipFactory().id])

    assert dependant.rsvps.get().status == "going"


def test_removing_last_guardian_cancels_rsvp(membership, dependant):
    remove_membership(membership)

    assert dependant.rsvps.get().status == "cancelled"


def test_removing_last_guardian_emails_administrators(
    administrator, membership, dependant, mailoutbox
):
    remove_membership(membership)

    [body] = list_mail_bodies(mailoutbox, administrator.email)
    assert "Maja Morgan" in body


def test_removing_dependant_emails_guardian(membership, dependant, mailoutbox):
    remove_membership(dependant)

    [body] = list_mail_bodies(mailoutbox, membership.email)
    assert "You no longer reply for Maja Morgan" in body


def test_invited_member_can_be_answered_for_once_they_have_guardian(membership):
    dependant = invite_member(Invitee(EMAIL, "Maja Morgan"))

    add_guardians({dependant.id: [membership.id]})
    set_rsvp(membership, dependant, EventFactory().id, "going")

    assert dependant.rsvps.get().status == "going"


def test_later_address_is_sent_invitation(invited_user, mailoutbox):
    assert len(list_mail_bodies(mailoutbox, EMAIL)) == 1


def test_later_address_has_no_access_before_accepting(invited_user):
    account = get_account(invited_user, "")

    assert (account.tenant, account.memberships[0].status) == (None, "invited")


def test_later_address_is_accepted_by_first_sign_in(dependant, invited_user):
    assert find_implied_invitation(invited_user, None) == dependant


def test_accepting_later_address_keeps_history_and_guardians(membership, dependant, invited_user):
    accept_invitation(invited_user, dependant.id)

    own_membership = invited_user.memberships(manager="objects").get()
    assert own_membership.rsvps.get().status == "going"
    assert own_membership.guardian_links.get().guardian == membership


def test_declining_later_address_keeps_dependant(dependant, invited_user):
    decline_invitation(invited_user, dependant.id)

    dependant.refresh_from_db()
    assert (dependant.status, dependant.email, dependant.is_invited) == ("active", "", False)


def test_clearing_later_address_withdraws_invitation(dependant, invited_user):
    update_membership(dependant.id, {"email": ""})

    assert get_account(invited_user, "").memberships == []


def test_update_member_locks_new_guardian_before_events(membership):
    group_ids, partner = [GroupFactory().id], MembershipFactory()
    dependant = create_dependant(membership, group_ids=group_ids)
    set_rsvp(membership, dependant, EventFactory(audience_group_ids=group_ids).id, "going")

    with CaptureQueriesContext(connection) as queries:
        update_member(dependant.id, {"group_ids": []}, [partner.id])

    locks = " ".join(query["sql"] for query in queries if "FOR NO KEY UPDATE" in query["sql"])
    assert locks.index(partner.id.hex) < locks.index("events_event")
