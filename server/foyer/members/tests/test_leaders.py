import pytest
from django.core.exceptions import ValidationError

from foyer.console.tests.browser_forms import open_form
from foyer.console.tests.clients import create_console_client
from foyer.mail.models import OutgoingMail
from foyer.members.leaders import set_group_leaders
from foyer.tenants.tests.factories import (
    GroupFactory,
    MembershipFactory,
    create_dependant,
    create_leader,
)


@pytest.fixture
def group(tenant):
    return GroupFactory(name="Juniors")


def get_group_url(group):
    return f"/admin/tenants/group/{group.id}/change/"


def test_group_form_replaces_leaders(console_client, group, membership):
    create_leader(group)
    url = get_group_url(group)

    console_client.post(url, open_form(console_client, url) | {"leaders": [membership.id]})

    assert group.leaderships.get().membership == membership


def test_only_new_and_former_leaders_are_notified(group, membership):
    former, unchanged = create_leader(group), create_leader(group)

    set_group_leaders(group.id, [unchanged.id, membership.id])

    messages = [mail.parameters for mail in OutgoingMail.objects.all()]
    assert {message["email"]: message["body"].split(" at ")[0] for message in messages} == {
        former.email: "You no longer lead Juniors",
        membership.email: "You now lead Juniors",
    }


def test_member_without_sign_in_cannot_lead(group, membership):
    with pytest.raises(ValidationError, match="own sign-in"):
        set_group_leaders(group.id, [create_dependant(membership).id])


def test_group_page_shows_leader_members_with_guardians(group):
    create_dependant(MembershipFactory(name="Alex Morgan"), name="Maja", group_ids=[group.id])
    client = create_console_client(create_leader(group).user)

    text = client.get(get_group_url(group)).text

    assert "Maja" in text
    assert "Guardian: Alex Morgan" in text


def test_leader_cannot_change_group(group):
    client = create_console_client(create_leader(group).user)

    assert client.post(get_group_url(group), {"name": "Seniors"}).status_code == 403
