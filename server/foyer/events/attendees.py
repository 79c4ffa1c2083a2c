"""Who is named as going. Three RSVPs per event carry `is_face`, so a list reads only those."""

from collections.abc import Mapping
from uuid import UUID

from django.db.models import Q

from foyer.accounts.names import abbreviate_name
from foyer.core.responses import ApiStruct
from foyer.events.models import Event, Rsvp, RsvpStatus
from foyer.tenants.models import Membership

FACE_COUNT = 3

# The join repeats a dependant's RSVP per guardian. A subquery would take twice as long to compile.
IS_NAMED_ATTENDEE = Q(
    Q(membership__guardian_links=None) | ~Q(event__audience_group_ids=[]),
    status=RsvpStatus.GOING,
    membership__status=Membership.Status.ACTIVE,
    membership__is_name_hidden=False,
    membership__name__gt="",
)


class AttendeeResponse(ApiStruct):
    """`id` is the membership's. `name` is a first name with an initial, such as "Farah H."."""

    id: UUID
    name: str


def build_attendee(membership_id: UUID, name: str) -> AttendeeResponse:
    return AttendeeResponse(membership_id, abbreviate_name(name))


def build_faces(name_by_member_id: Mapping[UUID, str]) -> list[AttendeeResponse]:
    faces = [build_attendee(member_id, name) for member_id, name in name_by_member_id.items()]
    return sorted(faces, key=lambda face: (face.name, face.id))[:FACE_COUNT]


def load_faces(event: Event) -> list[AttendeeResponse]:
    rsvps = Rsvp.objects.filter(IS_NAMED_ATTENDEE, event_id=event.id, is_face=True)
    return build_faces(dict(rsvps.values_list("membership_id", "membership__name")))


def fill_faces(event: Event) -> list[AttendeeResponse]:
    """Flag the earliest replies until the locked `event` has FACE_COUNT faces, and return them."""
    # A larger event usually has its faces, which spares sorting all of its attendees.
    if event.accepted_count > FACE_COUNT and len(faces := load_faces(event)) == FACE_COUNT:
        return faces
    rsvps = Rsvp.objects.filter(IS_NAMED_ATTENDEE, event_id=event.id)
    rsvps = rsvps.order_by("-is_face", "updated_at").distinct()
    rows = list(rsvps.values_list("membership_id", "membership__name", "is_face")[:FACE_COUNT])
    if new_ids := [membership_id for membership_id, _, is_face in rows if not is_face]:
        event.rsvps.filter(membership_id__in=new_ids).update(is_face=True)
    return build_faces({membership_id: name for membership_id, name, _ in rows})
