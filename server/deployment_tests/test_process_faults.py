"""A process dies: no acknowledged write or record is lost or doubled, and pushes still arrive."""

import os
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress

import httpx
from django.db import connection

from deployment_tests.support import (
    Member,
    create_full_event,
    get_http_client,
    receive_frame,
    wait_for_deliveries,
)
from foyer.events.tests.factories import EventFactory
from foyer.news.services import create_post
from stack.processes import wait_until


@contextmanager
def stop_temporarily(process):
    process.kill_process()
    try:
        yield
    finally:
        process.start_process()


def test_worker_killed_during_fan_out_delivers_every_push(stack, tenant):
    members = [Member(stack) for _ in range(250)]
    stack.relay.is_failing = True
    stack.relay.failure_gate.clear()
    stack.relay.failed_request_count = 0
    create_post({"title": "River closed", "body_html": "<p>Body</p>"}, should_notify=True)
    wait_until(lambda: stack.relay.failed_request_count, "a worker inside a relay request")

    with stop_temporarily(stack.worker):
        stack.relay.is_failing = False

    wait_for_deliveries()
    assert {(member.count_records(), member.count_pushes()) for member in members} == {(1, 1)}


def test_promotion_during_redis_outage_is_pushed_after_restart(stack, tenant):
    full_event = create_full_event(stack)
    member = full_event.waitlisted_member

    with stop_temporarily(stack.redis):
        full_event.cancel_attendance().raise_for_status()

    wait_for_deliveries()
    assert member.count_records() == 1
    assert member.count_pushes() == 1


def test_open_websocket_receives_updates_after_redis_restart(stack, tenant):
    member = Member(stack)

    def receive_update(websocket):
        member.put_rsvp(EventFactory(), "going")
        with suppress(TimeoutError):
            return receive_frame(websocket, "update", timeout_seconds=1)

    with member.open_socket() as websocket:
        with stop_temporarily(stack.redis):
            pass

        assert wait_until(lambda: receive_update(websocket), "an update", 60)["type"] == "event"


def test_readiness_returns_503_during_redis_outage(stack):
    with stop_temporarily(stack.redis):
        assert get_http_client(stack).get("/health/ready").status_code == 503


def test_promotion_after_dropped_database_connections_is_pushed_once(stack, tenant):
    full_event = create_full_event(stack)
    member = full_event.waitlisted_member
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid() "
            "AND backend_type = 'client backend'"
        )

    full_event.cancel_attendance().raise_for_status()

    wait_for_deliveries()
    assert member.count_records() == 1
    assert member.count_pushes() == 1


def test_http_worker_killed_during_rsvp_burst_keeps_acknowledged_rsvps(stack, tenant):
    event = EventFactory(capacity=60)
    members = [Member(stack) for _ in range(120)]
    worker_pid = stack.http.list_worker_pids()[0]
    acknowledged_ids = set()

    def attend_event(member):
        if member is members[30]:
            os.kill(worker_pid, signal.SIGKILL)
        with suppress(httpx.TransportError):
            if member.put_rsvp(event, "going").is_success:
                acknowledged_ids.add(member.membership.id)

    with ThreadPoolExecutor(16) as executor:
        list(executor.map(attend_event, members))

    event.refresh_from_db()
    going_ids = set(event.rsvps.filter(status="going").values_list("membership_id", flat=True))
    assert acknowledged_ids <= going_ids
    assert event.accepted_count == len(going_ids) == 60
