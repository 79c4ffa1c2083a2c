import pytest

from foyer.console.tests.clients import create_console_client
from foyer.events.tests.factories import EventFactory
from foyer.tenants.tests.factories import MembershipFactory, create_leader

NAME_URL = "/admin/name/"
NAME_PROMPT = "What’s your name?"


@pytest.fixture
def unnamed_administrator(tenant):
    return MembershipFactory(role="admin", name="", user__display_name="")


@pytest.fixture
def unnamed_client(unnamed_administrator):
    return create_console_client(unnamed_administrator.user)


def test_setup_page_prompts_for_missing_name(unnamed_client):
    assert NAME_PROMPT in unnamed_client.get("/admin/").text


def test_today_page_prompts_for_missing_name(unnamed_client):
    MembershipFactory()
    EventFactory()

    response = unnamed_client.get("/admin/")

    assert response.context["title"] == "Today"
    assert NAME_PROMPT in response.text


def test_saving_name_removes_prompt(unnamed_client):
    unnamed_client.post(NAME_URL, {"name": "Ruth Okafor"})

    assert NAME_PROMPT not in unnamed_client.get("/admin/").text


def test_saving_name_renames_account_and_membership(unnamed_client, unnamed_administrator):
    unnamed_client.post(NAME_URL, {"name": "Ruth Okafor"})

    unnamed_administrator.refresh_from_db()
    assert unnamed_administrator.name == "Ruth Okafor"
    assert unnamed_administrator.user.display_name == "Ruth Okafor"


def test_leader_can_change_own_name(group):
    leader = create_leader(group)

    create_console_client(leader.user).post(NAME_URL, {"name": "Priya Nair"})

    leader.refresh_from_db()
    assert leader.name == "Priya Nair"


@pytest.mark.parametrize("name", [" ", "\N{ZERO WIDTH SPACE}"])
def test_name_without_visible_text_is_rejected(unnamed_client, name):
    response = unnamed_client.post(NAME_URL, {"name": name})

    assert response.context["form"].errors == {"name": ["Enter your name."]}
