"""The page that moves the last date of a series."""

from datetime import date
from uuid import UUID

from django.contrib import messages
from django.contrib.admin.models import ADDITION
from django.core.exceptions import ValidationError
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse
from django.utils import timezone

from foyer.console.access import get_organiser
from foyer.console.history import write_log_entries
from foyer.console.scope import require_managed
from foyer.core.writes import Values
from foyer.events import services
from foyer.events.models import Event
from foyer.events.series import Scope, describe_series, get_series_day
from foyer.organising.audiences.events import EventAudience
from foyer.organising.formatting import format_count, format_short_day
from foyer.organising.page_forms import SeriesEndForm
from foyer.organising.views.pages import load_audience, render_page


def find_cancellable_date_after(series_id: UUID, day: date) -> Event | None:
    dates = Event.objects.filter(series_id=series_id, cancelled_at=None, ends_at__gt=timezone.now())
    return dates.filter(starts_at__date__gt=day).order_by("starts_at").first()


def add_dates(request: HttpRequest, event_id: UUID, values: Values) -> None:
    events = services.extend_series(
        event_id,
        values["repeat_until"],
        skipped_days=values["skipped_days"],
        should_notify=values["should_notify"],
    )
    added_rows = Event.objects.filter(id__in=[event.id for event in events])
    require_managed(get_organiser(request), added_rows)
    write_log_entries(request, events, ADDITION, "Added to the series.")
    last_day = format_short_day(get_series_day(events[-1]))
    messages.success(request, f"Added {format_count(len(events), 'date')}, until {last_day}.")


def change_series_end(request: HttpRequest, event_id: UUID) -> HttpResponse:
    """Add dates up to a later day. An earlier day leads to the cancellation page."""
    audience = load_audience(request, EventAudience, event_id)
    event = audience.item
    if event.series_id is None:
        raise Http404
    form = SeriesEndForm(request.POST or None, initial={"repeat_until": event.series_ends_on})
    if form.is_valid():
        last_day = form.cleaned_data["repeat_until"]
        if later_date := find_cancellable_date_after(event.series_id, last_day):
            query = {"scope": Scope.FOLLOWING}
            return redirect(reverse("admin:event_cancel", args=[later_date.id], query=query))
        try:
            add_dates(request, event_id, form.cleaned_data)
        except ValidationError as error:
            form.add_error(None, error)
        else:
            return redirect(audience.url)
    context = {"back_url": audience.url, "eyebrow": describe_series(event), "form": form}
    return render_page(request, "organising/series_end.html", f"Last date of {event}", context)
