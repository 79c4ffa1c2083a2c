from django.db.models import Q, QuerySet
from django.utils import timezone

from foyer.assets.models import Asset
from foyer.bookings.models import Booking, BookingStatus
from foyer.console.effects import Effect
from foyer.events.models import ACTIVE_RSVP_STATUSES, Attendance, Rsvp
from foyer.forms.models import Submission
from foyer.meetings.models import MeetingResponse
from foyer.tenants.models import Guardianship, Membership
from foyer.visits.models import Visit


def list_removal_effects(members: QuerySet[Membership]) -> list[Effect]:
    now = timezone.now()
    is_own = Q(membership__in=members)
    remaining_links = Guardianship.objects.exclude(guardian__in=members)
    unrepresented_members = Membership.objects.filter(
        user=None, id__in=Guardianship.objects.filter(guardian__in=members).values("dependant_id")
    ).exclude(Q(id__in=remaining_links.values("dependant_id")) | Q(id__in=members.values("id")))
    # With an OR of two subqueries, PostgreSQL reads every RSVP.
    released_ids = members.order_by().values("id").union(unrepresented_members.values("id"))
    rsvps = Rsvp.objects.filter(
        membership__in=released_ids,
        status__in=ACTIVE_RSVP_STATUSES,
        event__starts_at__gt=now,
        event__cancelled_at=None,
    )
    responses = MeetingResponse.objects.filter(
        is_own, meeting__starts_at__gt=now, meeting__cancelled_at=None
    )
    bookings = Booking.objects.filter(is_own, status=BookingStatus.CONFIRMED, starts_at__gt=now)
    guardianships = Guardianship.objects.filter(Q(guardian__in=members) | Q(dependant__in=members))
    return [
        Effect("Places at events and on waitlists that are freed", rsvps, "event__starts_at"),
        Effect("Meeting replies that are deleted", responses, "meeting__starts_at"),
        Effect("Bookings that are cancelled", bookings, "starts_at"),
        Effect("Links between guardians and dependants that end", guardianships),
        Effect("Dependants who are left without a guardian", unrepresented_members),
        Effect("Assets that stay assigned to them", Asset.objects.filter(assignee__in=members)),
        Effect("Attendance records that are kept", Attendance.objects.filter(is_own)),
        Effect("Submissions that are kept", Submission.objects.filter(is_own), "submitted_at"),
        Effect("Visits that are kept", Visit.objects.filter(host__in=members), "occurs_at"),
    ]
