from typing import Any, NamedTuple

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.urls import reverse
from django.utils import timezone

from foyer.assets.models import Asset
from foyer.assets.queries import build_overdue_filter
from foyer.console.access import get_access
from foyer.feedback.queries import list_organisation_feedback
from foyer.forms.models import Decision, Submission
from foyer.organising.audiences.types import AUDIENCE_TYPES
from foyer.organising.formatting import format_count
from foyer.organising.today import WaitingRow, load_overview
from foyer.organising.views.pages import render_page
from foyer.organising.views.setup import needs_setup, show_setup


class Queue(NamedTuple):
    """Rows that wait for an organiser. `list_query` filters their console list to the same rows."""

    rows: QuerySet[Any]
    list_query: dict[str, str]
    noun: str
    state: str
    icon: str
    tone: str = "soft"


def list_queues() -> list[Queue]:
    submissions = Submission.objects.filter(decision=Decision.PENDING)
    feedback = list_organisation_feedback().filter(is_handled=False)
    assets = Asset.objects.filter(build_overdue_filter(timezone.localdate()))
    return [
        Queue(submissions, {"decision__exact": "pending"}, "submission", "to decide", "inbox"),
        Queue(feedback, {"is_handled__exact": "0"}, "feedback message", "to handle", "feedback"),
        Queue(assets, {"status": "overdue"}, "asset", "overdue", "inventory_2", "danger"),
    ]


def list_queue_rows(request: HttpRequest) -> list[WaitingRow]:
    rows = []
    for queue in list_queues():
        model_admin = admin.site.get_model_admin(queue.rows.model)
        if model_admin.has_view_permission(request) and (row_count := queue.rows.count()):
            title = f"{format_count(row_count, queue.noun)} {queue.state}"
            url_prefix = f"admin:{model_admin.opts.app_label}_{model_admin.opts.model_name}"
            url = reverse(f"{url_prefix}_changelist", query=queue.list_query)
            rows.append(WaitingRow(title, url, queue.icon, queue.tone))
    return rows


def list_addable_models(request: HttpRequest) -> list[Any]:
    models = [audience_type.model for audience_type in AUDIENCE_TYPES.values()]
    model_admins = map(admin.site.get_model_admin, models)
    return [each.opts for each in model_admins if each.has_add_permission(request)]


def show_today(request: HttpRequest) -> HttpResponse:
    actor = get_access(request).organiser
    if actor is None:
        return admin.site.index(request)
    queue_rows = list_queue_rows(request)
    if not queue_rows and needs_setup(actor):
        return show_setup(request, actor)
    overview = load_overview(actor)
    context = {
        "overview": overview,
        "waiting_rows": [*overview.due_rows, *queue_rows],
        "addable_models": list_addable_models(request),
    }
    return render_page(request, "organising/today.html", "Today", context)
