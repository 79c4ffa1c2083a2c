from datetime import timedelta

import pytest
from django.utils import timezone

from foyer.delivery.tests.entries import get_bell_entry
from foyer.news.jobs import announce_due_posts
from foyer.news.queries import list_visible_posts
from foyer.news.services import create_post, update_post
from foyer.news.tests.factories import PostFactory
from foyer.notifications.models import NotificationRecord
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory
from tests.concurrency import map_concurrently

pytestmark = pytest.mark.usefixtures("membership")

POST_VALUES = {"title": "River closed", "body_html": "<p>Strong stream.</p>"}


def schedule_post(should_notify=True):
    values = POST_VALUES | {"published_at": timezone.now() + timedelta(days=1)}
    return create_post(values, should_notify=should_notify)


def run_job():
    with activate_tenant(None):
        announce_due_posts()


def move_past_publication(time_machine, post):
    time_machine.move_to(post.published_at + timedelta(seconds=1))


def test_publishing_notifies_only_the_audience():
    group = GroupFactory()
    group_member = MembershipFactory(group_ids=[group.id])

    create_post(POST_VALUES | {"audience_group_ids": [group.id]}, should_notify=True)

    assert get_bell_entry().membership == group_member


def test_scheduled_post_has_no_recipients_before_its_date():
    schedule_post()

    run_job()

    assert not NotificationRecord.objects.exists()


def test_scheduled_post_becomes_visible_without_the_job(membership, time_machine):
    post = schedule_post()

    move_past_publication(time_machine, post)

    assert list_visible_posts(membership, timezone.now()).get() == post


def test_scheduled_post_notifies_once_at_its_date(time_machine):
    post = schedule_post()
    move_past_publication(time_machine, post)

    run_job()
    run_job()

    assert get_bell_entry().target_id == post.id


def test_edit_keeps_pending_notification(time_machine):
    post = schedule_post()
    update_post(post.id, {"title": "River open"})
    move_past_publication(time_machine, post)

    run_job()

    assert NotificationRecord.objects.count() == 1


def test_scheduled_post_without_should_notify_has_no_recipients(time_machine):
    move_past_publication(time_machine, schedule_post(should_notify=False))

    run_job()

    assert not NotificationRecord.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_concurrent_jobs_notify_once():
    PostFactory(is_scheduled=True, is_notification_pending=True)

    map_concurrently(lambda index: run_job(), range(4))

    assert NotificationRecord.objects.count() == 1
