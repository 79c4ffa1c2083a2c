from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from foyer.events.tests.factories import EventFactory
from foyer.members.tests.test_organisations import save_settings
from foyer.notifications.models import Notification
from foyer.notifications.tests.factories import NotificationRecordFactory
from foyer.privacy.jobs import apply_retention
from foyer.reminders.models import Reminder
from foyer.reminders.tests.factories import ReminderFactory
from foyer.tasks.models import Task, TaskSource
from foyer.tasks.tests.factories import TaskFactory
from foyer.tenants.models import Tenant
from foyer.tenants.tests.factories import TenantFactory
from foyer.visits.notifications import notify_visit_arrived
from foyer.visits.tests.factories import KioskDeviceFactory, VisitFactory

ROW_FACTORIES = {
    "notification_retention_days": lambda at: NotificationRecordFactory(notification__sent_at=at),
    "visit_retention_days": lambda at: VisitFactory(expected_at=at),
    "done_task_retention_days": lambda at: TaskFactory(done=True, completed_at=at),
}


def subtract_days(day_count):
    return timezone.now() - timedelta(days=day_count)


@pytest.mark.parametrize("setting_name", ROW_FACTORIES)
def test_only_rows_older_than_period_are_deleted(setting_name, monkeypatch, tenant):
    monkeypatch.setattr("foyer.privacy.retention.BATCH_SIZE", 1)
    Tenant.objects.update(**{setting_name: 30})
    *_, recent_row = (ROW_FACTORIES[setting_name](subtract_days(age)) for age in [32, 31, 29])

    apply_retention()

    assert list(type(recent_row).objects.all()) == [recent_row]


@pytest.mark.parametrize("setting_name", ROW_FACTORIES)
def test_rows_stay_until_their_own_tenant_sets_period(setting_name, tenant):
    TenantFactory(**{setting_name: 30})
    row = ROW_FACTORIES[setting_name](subtract_days(5000))

    apply_retention()

    assert list(type(row).objects.all()) == [row]


def test_notification_is_deleted_with_its_visit(tenant):
    Tenant.objects.update(visit_retention_days=30)
    visit = VisitFactory(expected_at=subtract_days(31), has_arrived=True)
    notify_visit_arrived(visit, KioskDeviceFactory())

    apply_retention()

    assert not Notification.objects.exists()


def test_open_task_stays(tenant):
    Tenant.objects.update(done_task_retention_days=30)
    task = TaskFactory(created_at=subtract_days(99), due_at=subtract_days(99))

    apply_retention()

    assert list(Task.objects.all()) == [task]


def test_assigned_task_that_member_removed_is_deleted(tenant):
    Tenant.objects.update(done_task_retention_days=30)
    TaskFactory(source=TaskSource.ASSIGNED, deleted_at=subtract_days(31))

    apply_retention()

    assert not Task.objects.exists()


@pytest.mark.parametrize("setting_name", ROW_FACTORIES)
def test_administrator_sets_period_in_console(setting_name, console_client):
    save_settings(console_client, **{setting_name: 365})

    assert getattr(Tenant.objects.get(), setting_name) == 365


def test_only_reminders_of_deleted_or_long_past_events_are_deleted(tenant):
    old_event, recent_event = (EventFactory(starts_at=subtract_days(age)) for age in [31, 29])
    for target_id in [uuid4(), old_event.id, recent_event.id]:
        ReminderFactory(target_id=target_id)

    apply_retention()

    assert Reminder.objects.get().target_id == recent_event.id


def test_reminder_of_undated_task_is_kept(tenant):
    ReminderFactory(target_type="task", target_id=TaskFactory(due_at=None).id)

    apply_retention()

    assert Reminder.objects.exists()
