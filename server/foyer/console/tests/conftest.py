import pytest
from django.test import RequestFactory

from foyer.console.access import ConsoleAccess
from foyer.console.tests.clients import create_console_client
from foyer.tenants.tests.factories import GroupFactory, create_leader


@pytest.fixture
def console_request(administrator):
    """A request of `administrator`, for calling an admin's methods directly."""
    request = RequestFactory().get("/admin/")
    request.user = administrator.user
    request.console_access = ConsoleAccess([administrator])
    return request


@pytest.fixture
def without_sidebar(settings):
    """Shorten the sidebar, whose links take most of the time that a page needs to render."""
    section = {"items": [{"title": "Today", "link": "/admin/"}]}
    settings.UNFOLD = settings.UNFOLD | {"SIDEBAR": {"navigation": [section]}}


@pytest.fixture
def led_group(tenant):
    return GroupFactory(name="Juniors")


@pytest.fixture
def leader(led_group):
    return create_leader(led_group)


@pytest.fixture
def leader_client(leader):
    return create_console_client(leader.user)
