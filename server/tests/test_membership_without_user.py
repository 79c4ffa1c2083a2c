"""Every console page and export handles rows of a membership that has no user."""

import pytest

from foyer.console.tests.crawling import REGISTERED_MODELS, create_row, list_view_urls, read_text
from foyer.tenants.models import Membership


@pytest.mark.parametrize("model", REGISTERED_MODELS)
def test_console_pages_render(model, console_client, administrator):
    row = create_row(model)
    Membership.objects.exclude(id=administrator.id).update(user=None, role="member")

    for url in list_view_urls(model, row):
        response = console_client.get(url)
        # A streamed export runs only when it is read.
        read_text(response)
        assert response.status_code < 500, url
