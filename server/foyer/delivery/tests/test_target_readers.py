from itertools import combinations

import pytest
from django.utils import timezone

from foyer.delivery.targets import load_target_by_member
from foyer.files.tests.factories import FileItemFactory, FolderFactory
from foyer.news.tests.factories import PostFactory
from foyer.notifications.models import Notification
from foyer.tasks.tests.factories import TaskFactory
from foyer.tenants.tests.factories import GroupFactory, GuardianshipFactory, MembershipFactory


@pytest.fixture
def group_ids(tenant):
    return [group.id for group in GroupFactory.create_batch(3)]


def list_readers(target_type, target, members):
    notification = Notification(target_type=target_type, target_id=target.id)
    values = load_target_by_member(notification, [member.id for member in members], timezone.now())
    return [member for member in members if member.id in values]


def test_members_with_more_groups_need_no_further_query(group_ids, django_assert_num_queries):
    group_lists = [ids for size in range(4) for ids in combinations(group_ids, size)]
    members, post = [MembershipFactory(group_ids=ids) for ids in group_lists], PostFactory()

    with django_assert_num_queries(4):
        assert list_readers("post", post, members) == members


def test_file_needs_its_own_group_and_that_of_its_folder(group_ids):
    first_id, second_id, other_id = group_ids
    folder = FolderFactory(audience_group_ids=[first_id])
    file_item = FileItemFactory(folder=folder, audience_group_ids=[second_id])
    group_lists = [[first_id], [second_id, other_id], [first_id, second_id], group_ids]
    members = [MembershipFactory(group_ids=ids) for ids in group_lists]

    assert list_readers("file", file_item, members) == members[2:]


def test_removed_member_does_not_hide_a_target_from_others(tenant):
    members = [MembershipFactory(status="removed"), MembershipFactory()]

    assert list_readers("post", PostFactory(), members) == members[1:]


def test_only_an_active_dependant_gives_access(group_ids):
    guardians = [
        GuardianshipFactory(dependant__status=status, dependant__group_ids=group_ids).guardian
        for status in ["invited", "active"]
    ]
    post = PostFactory(audience_group_ids=group_ids)

    assert list_readers("post", post, guardians) == guardians[1:]


def test_personal_target_is_not_opened_by_more_groups(group_ids):
    task = TaskFactory()
    members = [task.membership, MembershipFactory(group_ids=group_ids)]

    assert list_readers("task", task, members) == [task.membership]
