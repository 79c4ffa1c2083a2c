import pytest
from django.test import RequestFactory

from foyer.console.access import ConsoleAccess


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
    section = {"items": [{"title": "Start", "link": "/admin/"}]}
    settings.UNFOLD = settings.UNFOLD | {"SIDEBAR": {"navigation": [section]}}
