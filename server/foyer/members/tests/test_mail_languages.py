import pytest

from foyer.accounts.models import DeviceSession
from foyer.delivery.jobs import send_outgoing_mail
from foyer.members.invitations import resend_invitations
from foyer.members.messages import enqueue_guardian_messages
from foyer.members.services import remove_memberships
from foyer.privacy.services import request_deletion
from foyer.tenants.models import Guardianship, Membership, Tenant
from foyer.tenants.tests.factories import GuardianshipFactory, MembershipFactory


@pytest.fixture(autouse=True)
def spanish_tenant(tenant):
    Tenant.objects.filter(id=tenant.id).update(name="Club", language="es")


def create_member(language_tag, **values):
    membership = MembershipFactory(**values)
    DeviceSession.objects.create(user=membership.user, language_tag=language_tag)
    return membership


def test_removal_has_each_members_language_or_else_the_tenants(mailoutbox):
    members = [create_member(language_tag) for language_tag in ["de-de", "it-it", ""]]

    remove_memberships(Membership.objects.all())
    send_outgoing_mail()

    subjects = {email.to[0]: email.subject for email in mailoutbox}
    assert [subjects[member.email] for member in members] == [
        "Du bist nicht mehr Mitglied bei Club",
        "You’re no longer a member of Club",
        "Ya no eres miembro de Club",
    ]


def test_guardian_message_lists_names_in_the_guardians_language(mailoutbox):
    guardian = create_member("de")
    for name in ["Maja", "Jonas"]:
        GuardianshipFactory(guardian=guardian, dependant__name=name)

    enqueue_guardian_messages(Guardianship.objects.all(), has_ended=False)
    send_outgoing_mail()

    assert "für Jonas und Maja antworten" in mailoutbox[0].body


def test_invitation_has_the_tenants_language(mailoutbox):
    create_member("de", status=Membership.Status.INVITED)

    resend_invitations(Membership.objects.all())
    send_outgoing_mail()

    assert mailoutbox[0].subject == "Te invitamos a unirte a Club"


def test_account_mail_without_reported_language_has_the_tenants(membership, mailoutbox):
    request_deletion(membership.user, None)
    send_outgoing_mail()

    assert mailoutbox[0].subject == "Nos has pedido eliminar tus datos"
