from dateutil.relativedelta import relativedelta
from django.core.exceptions import PermissionDenied, ValidationError
from django.http import HttpRequest, HttpResponseBase, StreamingHttpResponse
from django.utils import timezone

from foyer.console.access import get_organiser
from foyer.console.exports import build_export_response
from foyer.core.writes import Values
from foyer.organising import attendance
from foyer.organising.page_forms import RegisterForm
from foyer.organising.views.pages import render_page
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module


def build_register_response(actor: Membership, values: Values) -> StreamingHttpResponse:
    group = values["group"]
    events = attendance.list_register_events(actor, group, values["first_day"], values["last_day"])
    return build_export_response(
        attendance.list_register_members(actor, group, events),
        attendance.list_register_columns(events),
        f"Attendance {group or ''}",
        values["extension"],
    )


def export_attendance(request: HttpRequest) -> HttpResponseBase:
    actor = get_organiser(request)
    if not actor.tenant.has_module(Module.EVENTS):
        raise PermissionDenied
    today = timezone.localdate()
    initial = {
        "group": request.GET.get("group"),
        "first_day": today - relativedelta(months=3),
        "last_day": today,
    }
    form = RegisterForm(actor, request.GET if "extension" in request.GET else None, initial=initial)
    if form.is_valid():
        try:
            return build_register_response(actor, form.cleaned_data)
        except ValidationError as error:
            form.add_error(None, error)
    return render_page(request, "organising/register.html", "Attendance", {"form": form})
