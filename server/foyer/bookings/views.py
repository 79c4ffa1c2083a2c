from datetime import timedelta
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.bookings import queries, responses, serializers, services
from foyer.bookings.occupancy import load_occupancies
from foyer.bookings.schedules import load_schedules
from foyer.bookings.slots import MINUTES_PER_DAY, ONE_DAY
from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.validation import validate_body, validate_query
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView

# The app groups resources by type, so one page should normally hold all of them.
RESOURCE_PAGE_SIZE = 100
FOLLOWING_SLOTS_PERIOD = timedelta(days=14)


def render_booking(membership: Membership, booking_id: UUID, status: int = 200) -> Response:
    booking = get_object_or_404(queries.list_bookings_with_resource(membership), id=booking_id)
    return Response(responses.build_booking_response(booking, timezone.now()), status)


class ResourceListView(TenantView):
    module = Module.BOOKINGS

    @extend_schema(
        operation_id="listResources",
        parameters=[serializers.ResourceQuerySerializer, CURSOR_PARAMETER],
        responses=responses.ResourcePage,
    )
    def get(self, request: Request) -> Response:
        """List the resources in natural order, each with its free time on `date`."""
        local_now = timezone.localtime(timezone=self.membership.tenant.zone_info)
        query = validate_query(request, serializers.ResourceQuerySerializer)
        day = query.get("date", local_now.date())
        resources = queries.list_resource_summaries(self.membership).annotate(
            natural_name=queries.build_natural_name()
        )
        ordering = ("natural_name", "id")
        page, next_url = paginate_rows(request, resources, ordering, RESOURCE_PAGE_SIZE)
        schedules = load_schedules(self.membership.tenant, page, local_now)
        occupancies = load_occupancies(
            self.membership,
            {schedule.resource: schedule.list_offered_slots(day, day) for schedule in schedules},
        )
        results = [
            responses.build_resource_day_response(
                schedule, day, occupancies[schedule.resource], local_now
            )
            for schedule in schedules
        ]
        return Response(responses.ResourcePage(date=day, results=results, next=next_url))


class SlotListView(TenantView):
    module = Module.BOOKINGS

    @extend_schema(
        operation_id="listSlots",
        parameters=[serializers.SlotQuerySerializer],
        responses=responses.SlotPage,
    )
    def get(self, request: Request, id: UUID) -> Response:
        """List the slots from the day's opening to its closing, which can be after midnight."""
        requested_day = validate_query(request, serializers.SlotQuerySerializer).get("date")
        resource = get_object_or_404(queries.list_resource_summaries(self.membership), id=id)
        local_now = timezone.localtime(timezone=self.membership.tenant.zone_info)
        [schedule] = load_schedules(self.membership.tenant, [resource], local_now)
        first_day = schedule.find_first_bookable_day(local_now)
        day = requested_day or first_day
        day_slots = schedule.list_offered_slots(day, day)
        later_slots = []
        if resource.slot_minutes == MINUTES_PER_DAY:
            later_slots = schedule.list_offered_slots(day + ONE_DAY, day + FOLLOWING_SLOTS_PERIOD)
        occupancies = load_occupancies(self.membership, {resource: day_slots + later_slots})
        slots = [responses.build_slot_response(item, local_now) for item in occupancies[resource]]
        return Response(
            responses.SlotPage(
                resource=responses.build_resource_response(resource),
                first_date=first_day,
                last_date=schedule.last_day,
                date=day,
                is_closed=schedule.get_hours(day) is None,
                closure_reason=schedule.get_closure_reason(day),
                results=slots[: len(day_slots)],
                following_slots=slots[len(day_slots) :],
                next=None,
            )
        )


class BookingListView(TenantView):
    module = Module.BOOKINGS

    @extend_schema(
        operation_id="listBookings",
        parameters=[serializers.BookingQuerySerializer, CURSOR_PARAMETER],
        responses=responses.BookingPage,
    )
    def get(self, request: Request) -> Response:
        """List the member's bookings. `past` also holds the cancelled ones."""
        now = timezone.now()
        if validate_query(request, serializers.BookingQuerySerializer)["period"] == "upcoming":
            bookings = queries.list_upcoming_bookings(self.membership, now)
            ordering = ("starts_at", "id")
        else:
            bookings = queries.list_past_bookings(self.membership, now)
            ordering = ("-starts_at", "id")
        page, next_url = paginate_rows(request, bookings, ordering)
        results = [responses.build_booking_response(booking, now) for booking in page]
        return Response(responses.BookingPage(results=results, next=next_url))

    @extend_schema(
        operation_id="createBooking",
        request=serializers.BookingSerializer,
        responses={201: responses.BookingResponse},
    )
    def post(self, request: Request) -> Response:
        """Book consecutive slots, all or none.

        Answer 409 `slot_taken`, `slot_already_booked` or `booking_limit_reached`, or 400
        `slot_in_past`, `slot_beyond_horizon` or `slot_invalid`.
        """
        values = validate_body(request, serializers.BookingSerializer)
        booking = services.create_booking(self.membership, **values)
        return render_booking(self.membership, booking.id, status=201)


class BookingDetailView(TenantView):
    module = Module.BOOKINGS

    @extend_schema(operation_id="getBooking", responses=responses.BookingResponse)
    def get(self, request: Request, id: UUID) -> Response:
        return render_booking(self.membership, id)


class BookingCancellationView(TenantView):
    module = Module.BOOKINGS

    @extend_schema(operation_id="cancelBooking", request=None, responses=responses.BookingResponse)
    def post(self, request: Request, id: UUID) -> Response:
        """Answer 409 `booking_started` from the booking's start."""
        services.cancel_own_booking(self.membership, id)
        return render_booking(self.membership, id)
