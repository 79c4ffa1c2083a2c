from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from foyer.bookings.tests.factories import ResourceFactory
from foyer.events.tests.factories import EventFactory
from foyer.files.tests.factories import FileItemFactory, FolderFactory
from foyer.forms.tests.factories import FormFactory
from foyer.knowledge.tests.factories import ArticleFactory
from foyer.meetings.tests.factories import MeetingFactory
from foyer.news.tests.factories import PostFactory
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import GroupFactory, TenantFactory

TITLE = "Boathouse"
BODY = "Budget"
FACTORIES = {
    "events": partial(EventFactory, title=TITLE, description=BODY),
    "meetings": partial(MeetingFactory, title=TITLE, agenda_items=[BODY]),
    "news": partial(PostFactory, title=TITLE, body_html=BODY),
    "knowledge": partial(ArticleFactory, title=TITLE, body_html=BODY),
    "files": partial(FileItemFactory, name=TITLE),
    "forms": partial(FormFactory, title=TITLE, description=BODY),
    "bookings": partial(ResourceFactory, name=TITLE, description=BODY),
}
MODULES_WITH_AUDIENCE = [module for module in FACTORIES if module != "bookings"]


@pytest.mark.parametrize("module", FACTORIES)
def test_item_of_enabled_module_is_found(search_titles, module):
    FACTORIES[module]()

    assert search_titles(TITLE) == [TITLE]


@pytest.mark.parametrize("module", [module for module in FACTORIES if module != "files"])
def test_item_is_found_by_body(search_titles, module):
    FACTORIES[module]()

    assert search_titles(BODY) == [TITLE]


@pytest.mark.parametrize("module", FACTORIES)
def test_item_of_disabled_module_is_not_found(search_titles, tenant, module):
    FACTORIES[module]()
    tenant.enabled_modules.remove(module)
    tenant.save()

    assert search_titles(TITLE) == []


def test_type_parameter_does_not_reach_disabled_module(search_titles, tenant):
    FACTORIES["bookings"]()
    tenant.enabled_modules = []
    tenant.save()

    assert search_titles(TITLE, type="resource") == []


@pytest.mark.parametrize("text", [TITLE, BODY])
@pytest.mark.parametrize("module", MODULES_WITH_AUDIENCE)
def test_member_outside_audience_finds_nothing(search_titles, module, text):
    FACTORIES[module](audience_group_ids=[GroupFactory().id])

    assert search_titles(text) == []


@pytest.mark.parametrize("module", MODULES_WITH_AUDIENCE)
def test_member_in_audience_finds_item(search_titles, membership, module):
    membership.group_ids = [GroupFactory().id]
    membership.save()
    FACTORIES[module](audience_group_ids=membership.group_ids)

    assert search_titles(TITLE) == [TITLE]


def test_file_below_restricted_folder_is_not_found(search_titles):
    restricted_folder = FolderFactory(audience_group_ids=[GroupFactory().id])
    FACTORIES["files"](folder=FolderFactory(parent=restricted_folder))

    assert search_titles(TITLE) == []


def test_future_post_is_not_found(search_titles):
    FACTORIES["news"](published_at=timezone.now() + timedelta(days=1))

    assert search_titles(TITLE) == []


@pytest.mark.parametrize("module", FACTORIES)
def test_item_of_other_tenant_is_not_found(search_titles, module):
    with activate_tenant(TenantFactory().id):
        FACTORIES[module]()

    assert search_titles(TITLE) == []
