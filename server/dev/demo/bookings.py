from datetime import time, timedelta

from dev.demo.organisations import DemoOrganisation
from foyer.bookings.models import Booking, Resource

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
# Resource, account key (None: a background member), day offset, start time.
BOOKINGS: dict[str, list[tuple[str, str | None, int, str]]] = {
    "club": [
        ("Committee room", "lena", 1, "10:00"),
        ("Committee room", None, 1, "13:00"),
        ("Committee room", None, 1, "19:00"),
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
        )
        for name, resource_type, site_name, slot_minutes, from_hour, to_hour, capacity in rows
    )
    return {resource.name: resource for resource in resources}


def seed_bookings(organisation: DemoOrganisation) -> None:
    resources = seed_resources(organisation)
    background_members = iter(organisation.background_members)
    bookings = []
    for resource_name, account_key, day_offset, start_time in BOOKINGS[organisation.key]:
        resource = resources[resource_name]
        membership = organisation.accounts[account_key] if account_key else next(background_members)
        starts_at = organisation.get_local_time(day_offset, start_time)
        ends_at = starts_at + timedelta(minutes=resource.slot_minutes)
        bookings.append(
            Booking(resource=resource, membership=membership, starts_at=starts_at, ends_at=ends_at)
        )
    Booking.objects.bulk_create(bookings)
