"""The actions of an event's page."""

from datetime import datetime, time, timedelta
from typing import Any
from uuid import UUID

from django.contrib import messages
from django.contrib.admin.models import ADDITION, CHANGE
from django.core.exceptions import PermissionDenied, ValidationError
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import get_object_or_404, redirect
from django.utils import timezone
from django.views.decorators.http import require_POST

from foyer.console.history import write_log_entries
from foyer.console.scope import require_managed
from foyer.console.site import redirect_back
from foyer.core.writes import Values
from foyer.events import services
from foyer.events.admin_forms import CancellationForm
from foyer.events.models import Event
from foyer.events.series import Scope
from foyer.organising.attendance import set_attendance
from foyer.organising.audiences.events import EventAudience
from foyer.organising.formatting import format_count
from foyer.organising.page_forms import AttendanceForm, DuplicationForm, ReplyForm
from foyer.organising.views.pages import load_audience, read_form, render_page


@require_POST
def reply_for_member(request: HttpRequest, event_id: UUID) -> HttpResponse:
    audience = load_audience(request, EventAudience, event_id)
    values = read_form(ReplyForm(request.POST))
    membership = get_object_or_404(audience.list_members(), id=values["membership_id"])
    services.set_rsvp_as_organiser(membership, event_id, values["status"])
    status = audience.list_members().get(id=membership.id).audience_status
    messages.success(request, f"Saved for {membership}: {audience.status_labels[status]}.")
    return redirect_back(request)


@require_POST
def record_attendance(request: HttpRequest, event_id: UUID) -> HttpResponse:
    audience = load_audience(request, EventAudience, event_id)
    set_attendance(audience.actor, event_id, **read_form(AttendanceForm(request.POST)))
    return JsonResponse({"summary": audience.format_attendance()})


def cancel_event(request: HttpRequest, event_id: UUID) -> HttpResponse:
    audience = load_audience(request, EventAudience, event_id)
    event = audience.item
    if not audience.is_cancellable:
        state = "already cancelled" if event.cancelled_at else "over"
        messages.warning(request, f"This event is {state}. Nothing was changed.")
        return redirect(audience.url)
    data = request.POST if request.method == "POST" else None
    form = CancellationForm(audience.actor, [event_id], data)
    form.initial["scope"] = request.GET.get("scope")
    if form.is_valid():
        scope = form.cleaned_data.get("scope", Scope.SINGLE)
        try:
            require_managed(audience.actor, services.list_scoped_events([event_id], scope))
        except PermissionDenied as error:
            form.add_error(None, str(error))
        else:
            event_count = services.cancel_events([event_id], **form.cleaned_data)
            write_log_entries(request, [event], CHANGE, "Cancelled.")
            messages.success(request, f"Cancelled {format_count(event_count, 'event')}.")
            return redirect(audience.url)
    context = {
        "back_url": audience.url,
        "eyebrow": audience.format_date(),
        "form": form,
        "affected_members": format_count(audience.count_affected_members(), "member"),
    }
    return render_page(request, "organising/cancellation.html", f"Cancel {event}?", context)


def suggest_copy_values(event: Event) -> dict[str, Any]:
    """Suggest the same weekday and time, in the first week that is after `event` and today."""
    start = timezone.localtime(event.starts_at)
    week_count = max((timezone.localdate() - start.date()).days // 7, 0) + 1
    day = start.date() + timedelta(weeks=week_count)
    return {"title": event.title, "day": day, "start_time": start.time()}


def create_copy(event_id: UUID, values: Values) -> Event:
    start = datetime.combine(values["day"], values.get("start_time", time.min))
    return services.duplicate_event(
        event_id, values["title"], timezone.make_aware(start), should_notify=values["should_notify"]
    )


def duplicate_event(request: HttpRequest, event_id: UUID) -> HttpResponse:
    audience = load_audience(request, EventAudience, event_id)
    event = audience.item
    form = DuplicationForm(event, request.POST or None, initial=suggest_copy_values(event))
    if form.is_valid():
        try:
            copy = create_copy(event_id, form.cleaned_data)
        except ValidationError as error:
            form.add_error(None, error.messages)
        else:
            write_log_entries(request, [copy], ADDITION, "Duplicated.")
            messages.success(request, "The copy is published.")
            return redirect(EventAudience(audience.actor, copy).url)
    context = {"back_url": audience.url, "eyebrow": audience.format_date(), "form": form}
    return render_page(request, "organising/duplication.html", f"Duplicate {event}", context)
