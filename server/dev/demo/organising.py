"""A session of the junior squad today, and earlier ones at which attendance was taken."""

from dev.demo.event_data import DemoEvent
from dev.demo.events import build_event, build_rsvps
from dev.demo.families import GUARDIAN_ACCOUNT_KEY, SQUAD_NAME
from dev.demo.organisations import DemoOrganisation
from foyer.events.models import Attendance, Event, Rsvp, RsvpStatus
from foyer.tenants.models import Membership

PAST_SESSION_COUNT = 3


def create_session(
    organisation: DemoOrganisation, day_offset: int, attendees: list[Membership]
) -> Event:
    demo_event = DemoEvent(
        "Junior circuits",
        "Fitness and games indoors. Bring trainers.",
        "Clubhouse",
        day_offset,
        "17:00",
        group_names=(SQUAD_NAME,),
    )
    event = build_event(organisation, demo_event)
    event.accepted_count = len(attendees)
    event.save()
    Rsvp.objects.bulk_create(build_rsvps(event, attendees))
    return event


def seed_attendance(organisation: DemoOrganisation) -> None:
    if SQUAD_NAME not in organisation.groups:
        return
    absentees = organisation.accounts[GUARDIAN_ACCOUNT_KEY].dependant_links.values("dependant_id")
    squad = Membership.objects.filter(group_ids__contains=[organisation.groups[SQUAD_NAME].id])
    attendees = list(squad.exclude(id__in=absentees).order_by("name"))
    for week_count in range(1, PAST_SESSION_COUNT + 1):
        event = create_session(organisation, -7 * week_count, attendees)
        Attendance.objects.bulk_create(
            Attendance(event=event, membership=member) for member in attendees[week_count - 1 :]
        )

    event = create_session(organisation, 0, attendees)
    event.rsvps.filter(membership=attendees[1]).update(note="Ten minutes late")
    Rsvp.objects.bulk_create(
        Rsvp(event=event, membership=member, status=RsvpStatus.NOT_GOING, note="At the dentist")
        for member in squad.filter(id__in=absentees)
    )
