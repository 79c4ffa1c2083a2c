import pytest
from django.db.models import BooleanField
from django.utils import timezone

from foyer.meetings.queries import list_meeting_rows
from foyer.meetings.tests.factories import MeetingFactory
from foyer.tasks.queries import list_task_rows, list_visible_tasks
from foyer.tasks.tests.factories import TaskFactory
from foyer.tenants.prepared_queries import PreparedQuery
from foyer.tenants.scope import TenantScopeError, activate_tenant
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory, TenantFactory

MEETING_QUERY = PreparedQuery(list_meeting_rows)
TITLE_QUERY = PreparedQuery(
    lambda membership, done: list_visible_tasks(membership).filter(done=done).values("title"),
    BooleanField(),
)


def test_rows_equal_those_of_queryset(membership):
    MeetingFactory(agenda_items=["Minutes"])

    assert MEETING_QUERY.list_rows(membership) == [list_meeting_rows(membership).get()]


def test_each_call_binds_its_own_membership_and_arguments(tenant):
    tasks = [TaskFactory(done=True), TaskFactory(done=False)]

    results = [TITLE_QUERY.list_rows(task.membership, task.done) for task in tasks]

    assert results == [[{"title": task.title}] for task in tasks]


def test_each_call_binds_its_own_groups(membership):
    group_member = MembershipFactory(group_ids=[GroupFactory().id])
    MeetingFactory(audience_group_ids=group_member.group_ids)

    row_counts = [len(MEETING_QUERY.list_rows(member)) for member in (group_member, membership)]

    assert row_counts == [1, 0]


def test_statement_is_not_shared_between_tenants(membership):
    MeetingFactory()
    MEETING_QUERY.list_rows(membership)

    with activate_tenant(TenantFactory().id):
        assert MEETING_QUERY.list_rows(MembershipFactory()) == []


def test_call_without_scope_raises(membership):
    MEETING_QUERY.list_rows(membership)

    with activate_tenant(None), pytest.raises(TenantScopeError):
        MEETING_QUERY.list_rows(membership)


def test_queryset_that_reads_clock_is_rejected(membership):
    query = PreparedQuery(lambda member: list_task_rows(member, timezone.now()))

    with pytest.raises(ValueError, match="fixed time"):
        query.list_rows(membership)
