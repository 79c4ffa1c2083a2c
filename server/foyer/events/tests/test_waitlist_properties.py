"""Random RSVP and capacity sequences, compared with a first-in, first-out queue."""

from contextlib import suppress
from dataclasses import dataclass, field
from random import Random

import pytest

from foyer.core.errors import ConflictError
from foyer.events.services import set_rsvp, update_event
from foyer.events.tests.factories import EventFactory
from foyer.events.tests.helpers import get_going_members, get_waitlist
from foyer.tenants.tests.factories import MembershipFactory

STEP_COUNT = 60
CAPACITIES = [None, 0, 1, 1, 2, 2, 3]
STATUSES = ["going", "waitlisted", "waitlisted", "not_going", "cancelled"]


@dataclass
class ReferenceEvent:
    capacity: int | None
    going: set = field(default_factory=set)
    queue: list = field(default_factory=list)

    def has_remaining_capacity(self):
        return self.capacity is None or len(self.going) < self.capacity

    def apply_rsvp(self, member, status):
        if status in ("not_going", "cancelled"):
            self.going.discard(member)
            self.queue = [queued for queued in self.queue if queued != member]
        elif member not in [*self.going, *self.queue] and (
            status == "waitlisted" or self.has_remaining_capacity()
        ):
            self.queue.append(member)

    def drain_queue(self):
        while self.queue and self.has_remaining_capacity():
            self.going.add(self.queue.pop(0))


@pytest.mark.parametrize("seed", range(6))
def test_random_sequence_keeps_positions_gapless_and_promotion_in_order(tenant, seed):
    random = Random(seed)
    members = MembershipFactory.create_batch(8)
    event = EventFactory(capacity=2)
    expected = ReferenceEvent(capacity=2)

    for _ in range(STEP_COUNT):
        if random.random() < 0.15:
            expected.capacity = random.choice(CAPACITIES)
            update_event(event.id, {"capacity": expected.capacity})
        else:
            member, status = random.choice(members), random.choice(STATUSES)
            expected.apply_rsvp(member, status)
            with suppress(ConflictError):
                set_rsvp(member, member, event.id, status)
        expected.drain_queue()

        event.refresh_from_db()
        assert get_going_members(event) == expected.going
        assert get_waitlist(event) == dict(enumerate(expected.queue, start=1))
        assert event.accepted_count == len(expected.going)
        assert event.waitlist_count == len(expected.queue)
