from datetime import time, timedelta

from django.utils import timezone

from dev.demo.organisations import DemoOrganisation
from foyer.bookings.models import Booking, Closure, Resource
from foyer.bookings.schedules import Schedule, load_schedules
from foyer.core.writes import Values

# Name, type, site, slot_minutes, opening hour, closing hour, capacity.
RESOURCES = {
    "club": [
        ("Committee room", "room", "Clubhouse", 60, 8, 20, 1),
        ("Function room", "room", "Clubhouse", 60, 17, 1, 1),
        ("Single scull Heron", "equipment", "Main pontoon", 90, 6, 18, 1),
        ("Rowing machines", "equipment", "Boathouse gym", 30, 6, 22, 6),
        ("Technique clinic", "session", "Boathouse gym", 45, 17, 20, 3),
    ],
    "workplace": [
        ("Boardroom", "room", "Studio 2", 30, 8, 18, 1),
        ("Edit suite", "room", "Studio 2", 60, 9, 18, 1),
        ("Photo studio", "room", "Studio 2", 60, 9, 18, 1),
        ("Desk 1", "equipment", "Studio 2", 240, 9, 17, 1),
        ("Desk 2", "equipment", "Studio 2", 240, 9, 17, 1),
        ("Desk 10", "equipment", "Studio 2", 240, 9, 17, 1),
        ("Hot desks", "equipment", "Studio 2", 240, 9, 17, 8),
        ("Camera kit", "equipment", "Studio 2", 1440, 0, 0, 1),
        ("Lunchtime yoga", "session", "Roof terrace", 40, 12, 14, 10),
    ],
}
DESCRIPTIONS = {
    "Function room": "Seats 60. Please stack the chairs and lock the bar when you leave.",
    "Single scull Heron": "For scullers of 70 to 85 kg. Sign the outing book before you launch.",
    "Technique clinic": "A coach, a camera and three rowers at most.",
    "Camera kit": "One body, two lenses and a tripod. Collect it from reception.",
}
CLOSED_WEEKEND = {"saturday": None, "sunday": None}
RESOURCE_OPTIONS: dict[str, Values] = {
    "Boardroom": {"weekday_hours": {"friday": ["08:00", "16:00"], **CLOSED_WEEKEND}},
    "Edit suite": {"weekday_hours": CLOSED_WEEKEND},
    "Hot desks": {"weekday_hours": CLOSED_WEEKEND, "horizon_days": 28},
    "Lunchtime yoga": {"weekday_hours": CLOSED_WEEKEND, "member_booking_limit": 3},
}
AUDIENCES = {"Edit suite": ["Design"]}
# Resource (None: all of them), reason, offsets of the first and the last day.
CLOSURES: dict[str, list[tuple[str | None, str, int, int]]] = {
    "club": [("Function room", "floor repairs", 2, 4)],
    "workplace": [("Photo studio", "new lighting", 0, 3), (None, "team away day", 12, 12)],
}
# Resource, account key (None: a background member), offset of the earliest day, start time.
BOOKINGS: dict[str, list[tuple[str, str | None, int, str]]] = {
    "club": [
        ("Committee room", "lena", 1, "10:00"),
        ("Committee room", None, 1, "13:00"),
        ("Committee room", None, 1, "19:00"),
        ("Committee room", "priya", 2, "10:00"),
        ("Committee room", "priya", 2, "18:00"),
        ("Single scull Heron", "priya", 2, "06:00"),
        ("Committee room", "alex", 2, "14:00"),
        ("Single scull Heron", "alex", 5, "07:30"),
        ("Single scull Heron", "alex", -3, "09:00"),
        ("Rowing machines", "alex", -6, "18:00"),
        ("Rowing machines", "priya", 1, "07:00"),
        *[("Rowing machines", None, 1, "07:00")] * 3,
        *[("Technique clinic", None, 1, "17:45")] * 3,
        *[("Technique clinic", None, 1, "18:30")] * 2,
    ],
    "workplace": [
        ("Boardroom", None, 1, "09:30"),
        ("Boardroom", "alex", 2, "11:00"),
        ("Desk 2", None, 1, "09:00"),
        ("Camera kit", None, 8, "00:00"),
        *[("Hot desks", None, 1, "09:00")] * 5,
    ],
}


def seed_resources(organisation: DemoOrganisation) -> dict[str, Resource]:
    rows = RESOURCES[organisation.key]
    resources = Resource.objects.bulk_create(
        Resource(
            name=name,
            type=resource_type,
            description=DESCRIPTIONS.get(name, ""),
            site=organisation.sites[site_name],
            slot_minutes=slot_minutes,
            open_from=time(from_hour),
            open_to=time(to_hour),
            capacity=capacity,
            audience_group_ids=[organisation.groups[group].id for group in AUDIENCES.get(name, [])],
            **RESOURCE_OPTIONS.get(name, {}),
        )
        for name, resource_type, site_name, slot_minutes, from_hour, to_hour, capacity in rows
    )
    return {resource.name: resource for resource in resources}


def seed_closures(organisation: DemoOrganisation, resources: dict[str, Resource]) -> None:
    Closure.objects.bulk_create(
        Closure(
            resource=resources[name] if name else None,
            reason=reason,
            starts_on=organisation.get_local_time(first_offset, "12:00").date(),
            ends_on=organisation.get_local_time(last_offset, "12:00").date(),
        )
        for name, reason, first_offset, last_offset in CLOSURES[organisation.key]
    )


def find_open_day_offset(schedule: Schedule, day_offset: int) -> int:
    while schedule.get_hours(schedule.today + timedelta(days=day_offset)) is None:
        day_offset += 1
    return day_offset


def seed_bookings(organisation: DemoOrganisation) -> None:
    resources = seed_resources(organisation)
    seed_closures(organisation, resources)
    schedules = {
        schedule.resource.name: schedule
        for schedule in load_schedules(organisation.tenant, [*resources.values()], timezone.now())
    }
    background_members = iter(organisation.background_members)
    bookings = []
    for resource_name, account_key, day_offset, start_time in BOOKINGS[organisation.key]:
        resource = resources[resource_name]
        membership = organisation.accounts[account_key] if account_key else next(background_members)
        open_day_offset = find_open_day_offset(schedules[resource_name], day_offset)
        starts_at = organisation.get_local_time(open_day_offset, start_time)
        ends_at = starts_at + timedelta(minutes=resource.slot_minutes)
        bookings.append(
            Booking(resource=resource, membership=membership, starts_at=starts_at, ends_at=ends_at)
        )
    Booking.objects.bulk_create(bookings)
