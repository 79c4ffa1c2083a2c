from unittest.mock import call, patch

import pytest
from django.apps import apps

from foyer.assets.services import update_asset
from foyer.assets.tests.factories import AssetFactory
from foyer.bookings.resources import delete_resource, update_resource
from foyer.bookings.tests.factories import ResourceFactory
from foyer.challenges.services import delete_challenge, update_challenge
from foyer.challenges.tests.factories import ChallengeFactory
from foyer.events.services.cancellation import delete_events
from foyer.events.services.editing import update_event
from foyer.events.tests.factories import EventFactory
from foyer.files.services import delete_file_item, delete_folder, update_file_item, update_folder
from foyer.files.tests.factories import FileItemFactory, FolderFactory
from foyer.forms.services import delete_form, update_form
from foyer.forms.tests.factories import FormFactory
from foyer.knowledge.services import delete_article, update_article
from foyer.knowledge.tests.factories import ArticleFactory
from foyer.meetings.services import delete_meeting, update_meeting
from foyer.meetings.tests.factories import MeetingFactory
from foyer.members.groups import add_to_group, remove_from_group
from foyer.members.organisations import update_active_tenant
from foyer.news.services import delete_post, update_post
from foyer.news.tests.factories import PostFactory
from foyer.notifications.frames import TenantFrame, WithdrawalFrame
from foyer.tenants.models import AudienceModel, Membership
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory, create_dependant

# The update and delete service of each AudienceModel.
SERVICES = {
    ArticleFactory: (update_article, delete_article),
    ChallengeFactory: (update_challenge, delete_challenge),
    EventFactory: (update_event, lambda event_id: delete_events([event_id])),
    FileItemFactory: (update_file_item, delete_file_item),
    FolderFactory: (update_folder, delete_folder),
    FormFactory: (update_form, delete_form),
    MeetingFactory: (update_meeting, delete_meeting),
    PostFactory: (update_post, delete_post),
    ResourceFactory: (update_resource, delete_resource),
}


@pytest.fixture
def publish_frame():
    with patch("foyer.notifications.access_changes.publish_frame") as mock:
        yield mock


def is_announced(publish_frame, row):
    expected_calls = [call(WithdrawalFrame(row.tenant_id, id), None) for id in (row.id, None)]
    return any(expected_call in publish_frame.call_args_list for expected_call in expected_calls)


def test_every_audience_model_has_services():
    audience_models = {model for model in apps.get_models() if issubclass(model, AudienceModel)}

    assert {factory._meta.model for factory in SERVICES} == audience_models


@pytest.mark.parametrize("factory", SERVICES)
def test_restriction_is_announced(factory, tenant, publish_frame):
    update_row, _ = SERVICES[factory]
    row = factory()

    update_row(row.id, {"audience_group_ids": [GroupFactory().id]})

    assert is_announced(publish_frame, row)


@pytest.mark.parametrize("factory", SERVICES)
def test_deletion_is_announced(factory, tenant, publish_frame):
    _, delete_row = SERVICES[factory]
    row = factory()

    delete_row(row.id)

    assert is_announced(publish_frame, row)


def test_renaming_event_is_not_announced(tenant, publish_frame):
    update_event(EventFactory().id, {"title": "Renamed"})

    publish_frame.assert_not_called()


def test_disabling_module_is_announced(tenant, publish_frame):
    update_active_tenant({"enabled_modules": ["news"]})

    publish_frame.assert_called_once_with(WithdrawalFrame(tenant.id, None), None)


def test_renaming_tenant_is_not_announced(tenant, publish_frame):
    update_active_tenant({"name": "Renamed"})

    publish_frame.assert_not_called()


def test_returned_asset_is_announced_to_its_assignee(tenant, membership, publish_frame):
    asset = AssetFactory(assignee=membership)

    update_asset(asset.id, {"assignee": None})

    publish_frame.assert_called_once_with(WithdrawalFrame(tenant.id, asset.id), [membership.id])


def test_returned_asset_is_announced_to_guardians(membership, publish_frame):
    asset = AssetFactory(assignee=create_dependant(membership))

    update_asset(asset.id, {"assignee": None})

    assert set(publish_frame.call_args.args[1]) == {asset.assignee_id, membership.id}


def test_leaving_group_is_announced_to_that_member(tenant, membership, publish_frame):
    group = GroupFactory()
    group_member = MembershipFactory(group_ids=[group.id])

    remove_from_group(Membership.objects.all(), group.id)

    assert publish_frame.call_args_list == [
        call(TenantFrame(tenant.id), {group_member.id}),
        call(WithdrawalFrame(tenant.id, None), {group_member.id}),
    ]


def test_joining_group_refreshes_that_member(tenant, membership, publish_frame):
    add_to_group(Membership.objects.all(), GroupFactory().id)

    publish_frame.assert_any_call(TenantFrame(tenant.id), {membership.id})
