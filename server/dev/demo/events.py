from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from dev.demo.organisations import DemoOrganisation
from foyer.events.models import Event, Rsvp, RsvpStatus


@dataclass(frozen=True)
class DemoEvent:
    title: str
    description: str
    site_name: str
    day_offset: int
    start_time: str
    duration_min: int = 90
    capacity: int | None = None
    # Background members reply first, then `account_keys`; those past `capacity` are waitlisted.
    background_reply_count: int = 0
    account_keys: tuple[str, ...] = ()
    group_names: tuple[str, ...] = ()
    is_cancelled: bool = False


EVENTS = {
    "club": [
        DemoEvent(
            "Winter erg session",
            "Three 12-minute pieces at a steady rate, then core work. Bring water and a towel.",
            "Boathouse gym",
            1,
            "18:00",
            capacity=16,
            background_reply_count=11,
            account_keys=("alex",),
        ),
        DemoEvent(
            "Sunrise sculling",
            "A steady paddle up to the lock and back. Lights on bow and stern, please.",
            "Main pontoon",
            2,
            "07:00",
            capacity=8,
            background_reply_count=6,
        ),
        DemoEvent(
            "Capsize drill",
            "Practise getting back into a single in warm water. Everyone who sculls alone "
            "needs this once a year.",
            "Leisure centre pool",
            2,
            "19:00",
            duration_min=120,
            capacity=8,
            background_reply_count=11,
        ),
        DemoEvent(
            "Coached pairs outing",
            "One pair, one coach and video feedback over tea afterwards.",
            "Main pontoon",
            3,
            "10:00",
            capacity=2,
            account_keys=("priya", "tomas"),
        ),
        DemoEvent(
            "Head race rehearsal",
            "The full course at race pace, with marshals and timing.",
            "Main pontoon",
            4,
            "09:00",
            duration_min=240,
            capacity=9,
            background_reply_count=9,
            account_keys=("alex",),
        ),
        DemoEvent(
            "Club dinner",
            "Three courses, short speeches and the captain’s awards. Partners are welcome.",
            "Clubhouse",
            9,
            "19:30",
            duration_min=210,
            background_reply_count=14,
        ),
        DemoEvent(
            "Long row to the weir",
            "Called off while the river is on red boards. We’ll set a new date soon.",
            "Main pontoon",
            6,
            "08:00",
            duration_min=180,
            capacity=12,
            background_reply_count=5,
            is_cancelled=True,
        ),
        DemoEvent(
            "Launch driving refresher",
            "Rescue drills and engine checks for everyone who coaches from a launch.",
            "Main pontoon",
            11,
            "10:00",
            capacity=6,
            account_keys=("priya",),
            group_names=("Coaches",),
        ),
        DemoEvent(
            "Training camp",
            "Three days of seat racing, technique and early nights. Meals are at the clubhouse.",
            "Clubhouse",
            14,
            "09:00",
            duration_min=55 * 60,
            capacity=20,
            background_reply_count=13,
            account_keys=("alex", "priya"),
        ),
        DemoEvent(
            "Boat maintenance morning",
            "Washing hulls, checking riggers and replacing worn shoes. Bacon rolls at eleven.",
            "Clubhouse",
            -3,
            "09:30",
            duration_min=150,
            background_reply_count=8,
            account_keys=("alex", "tomas"),
        ),
        DemoEvent(
            "Quiz night",
            "Teams of four. The proceeds go towards a new set of blades.",
            "Clubhouse",
            -6,
            "19:30",
            duration_min=150,
            background_reply_count=12,
        ),
    ],
    "workplace": [
        DemoEvent(
            "Design critique",
            "Bring one piece of work in progress and one question about it.",
            "Studio 2",
            1,
            "15:00",
            capacity=12,
            background_reply_count=7,
            account_keys=("alex",),
        ),
        DemoEvent(
            "Lunch and learn: accessible type",
            "Forty minutes on sizes, spacing and contrast. Lunch is provided.",
            "Roof terrace",
            5,
            "12:30",
            capacity=20,
            background_reply_count=9,
        ),
    ],
    "choir": [
        DemoEvent(
            "Full rehearsal",
            "We run the first half of the concert. Please bring a pencil.",
            "St Anne’s hall",
            1,
            "19:00",
            background_reply_count=13,
            account_keys=("alex",),
        ),
        DemoEvent(
            "Songs of the sea concert",
            "Concert black with an amber scarf. The warm-up starts an hour earlier.",
            "Harbour pavilion",
            20,
            "19:30",
            background_reply_count=14,
            account_keys=("alex",),
        ),
    ],
}


def seed_event(organisation: DemoOrganisation, demo_event: DemoEvent) -> None:
    memberships = organisation.background_members[: demo_event.background_reply_count]
    memberships += [organisation.accounts[key] for key in demo_event.account_keys]
    accepted_count = len(memberships[: demo_event.capacity])
    starts_at = organisation.get_local_time(demo_event.day_offset, demo_event.start_time)
    event = Event.objects.create(
        title=demo_event.title,
        description=demo_event.description,
        site=organisation.sites[demo_event.site_name],
        starts_at=starts_at,
        ends_at=starts_at + timedelta(minutes=demo_event.duration_min),
        capacity=demo_event.capacity,
        audience_group_ids=[organisation.groups[name].id for name in demo_event.group_names],
        cancelled_at=timezone.now() if demo_event.is_cancelled else None,
        accepted_count=accepted_count,
        waitlist_count=len(memberships) - accepted_count,
    )
    Rsvp.objects.bulk_create(
        Rsvp(
            event=event,
            membership=membership,
            status=RsvpStatus.WAITLISTED if position > 0 else RsvpStatus.GOING,
            waitlist_position=position if position > 0 else None,
            reminder_offset_min=60,
        )
        for position, membership in enumerate(memberships, start=1 - accepted_count)
    )


def seed_events(organisation: DemoOrganisation) -> None:
    for demo_event in EVENTS[organisation.key]:
        seed_event(organisation, demo_event)
