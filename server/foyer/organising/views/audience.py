from collections import Counter
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.contrib import admin, messages
from django.core.paginator import Paginator
from django.db.models import Q
from django.http import Http404, HttpRequest, HttpResponse, StreamingHttpResponse
from django.urls import reverse
from django.views.decorators.http import require_POST

from foyer.console.exports import FORMATS, build_export_response
from foyer.console.scope import list_managed_rows
from foyer.console.site import redirect_back
from foyer.notifications.kinds import join_details
from foyer.organising import follow_ups
from foyer.organising.audiences.base import PENDING, Audience
from foyer.organising.audiences.types import AUDIENCE_TYPES
from foyer.organising.formatting import format_count, format_relative_time
from foyer.organising.models import FollowUp
from foyer.organising.views.pages import load_audience, render_page
from foyer.tenants.models import Group

PAGE_SIZE = 100


@dataclass(frozen=True)
class FollowUpState:
    sent_at: datetime | None

    @property
    def is_available(self) -> bool:
        return self.sent_at is None or follow_ups.is_repeatable(self.sent_at)

    @property
    def sent_label(self) -> str:
        return format_relative_time(self.sent_at) if self.sent_at else ""


def find_audience(request: HttpRequest, model_name: str, item_id: UUID) -> Audience:
    if model_name not in AUDIENCE_TYPES:
        raise Http404
    return load_audience(request, AUDIENCE_TYPES[model_name], item_id)


def find_named_audience(request: HttpRequest, model_name: str, item_id: UUID) -> Audience:
    audience = find_audience(request, model_name, item_id)
    if not audience.shows_names:
        raise Http404
    return audience


def get_edit_url(request: HttpRequest, audience: Audience) -> str | None:
    item = audience.item
    if not admin.site.get_model_admin(audience.model).has_change_permission(request, item):
        return None
    return reverse(f"admin:{item._meta.app_label}_{audience.model_name}_change", args=[item.id])


def choose_status(audience: Audience, counts: Counter[str], requested_status: str) -> str:
    """Without a valid `requested_status`, prefer a status that has members."""
    if requested_status in audience.status_labels:
        return requested_status
    statuses = [audience.default_status, PENDING, *audience.status_labels]
    return next((status for status in statuses if counts[status]), audience.default_status)


def build_list_context(request: HttpRequest, audience: Audience) -> dict[str, Any]:
    counts = audience.count_statuses()
    selected_status = choose_status(audience, counts, request.GET.get("status", ""))
    members = audience.list_page_members(selected_status)
    if search_text := request.GET.get("q", "").strip():
        members = members.filter(Q(name__icontains=search_text) | Q(email__icontains=search_text))
    paginator = Paginator(members, PAGE_SIZE)
    if not search_text:
        paginator.count = counts[selected_status]
    sent_times = follow_ups.load_sent_times(audience)
    return {
        "counts": counts,
        "selected_status": selected_status,
        "chips": [
            (status, label, counts[status])
            for status, label in audience.status_labels.items()
            if counts[status] or status == selected_status
        ],
        "search_text": search_text,
        "has_search": bool(search_text) or counts[selected_status] > PAGE_SIZE,
        "page": paginator.get_page(request.GET.get("page")),
        "reminder": FollowUpState(sent_times.get(FollowUp.Kind.REMINDER)),
        "invitation": FollowUpState(sent_times.get(FollowUp.Kind.INVITATION)),
    }


def show_audience(request: HttpRequest, model_name: str, item_id: UUID) -> HttpResponse:
    audience = find_audience(request, model_name, item_id)
    groups = list_managed_rows(audience.actor, Group)
    group_names = map(str, groups.filter(id__in=audience.item.audience_group_ids))
    context = {
        "audience": audience,
        "eyebrow": join_details(audience.format_date(), ", ".join(group_names)),
        "edit_url": get_edit_url(request, audience),
    }
    if not audience.shows_names:
        return render_page(request, "organising/reader_count.html", str(audience.item), context)
    context |= build_list_context(request, audience)
    return render_page(request, audience.template_name, str(audience.item), context)


def export_audience(
    request: HttpRequest, model_name: str, item_id: UUID, extension: str
) -> StreamingHttpResponse:
    audience = find_named_audience(request, model_name, item_id)
    if extension not in FORMATS:
        raise Http404
    members, columns = audience.list_member_details(), audience.list_export_columns()
    return build_export_response(members, columns, f"Members {audience.item}", extension)


@require_POST
def remind_audience(request: HttpRequest, model_name: str, item_id: UUID) -> HttpResponse:
    audience = find_named_audience(request, model_name, item_id)
    member_count = follow_ups.remind_pending_members(audience)
    messages.success(request, f"Reminding {format_count(member_count, 'member')}.")
    return redirect_back(request)


@require_POST
def reinvite_audience(request: HttpRequest, model_name: str, item_id: UUID) -> HttpResponse:
    audience = find_named_audience(request, model_name, item_id)
    invitation_count = follow_ups.reinvite_members(audience)
    messages.success(request, f"Sending {format_count(invitation_count, 'invitation')} again.")
    return redirect_back(request)
