"""The sidebar and the start page. A test fails when a registered model is missing from SECTIONS."""

from typing import Any

from django.apps import apps
from django.contrib import admin
from django.db.models import Count, Q
from django.http import HttpRequest
from django.urls import reverse

from foyer.console.access import get_access
from foyer.tenants.models import Membership

# Each entry is (model label, title, Material Symbols icon).
SECTIONS = {
    "Organisation": [
        ("tenants.Membership", "Members", "person"),
        ("tenants.Group", "Groups", "groups"),
        ("members.OrganisationSettings", "Settings", "settings"),
    ],
    "Calendar": [
        ("events.Event", "Events", "event"),
        ("events.Rsvp", "Attendees", "how_to_reg"),
        ("meetings.Meeting", "Meetings", "forum"),
        ("meetings.MeetingResponse", "Meeting replies", "mark_chat_read"),
        ("tasks.Task", "Assigned tasks", "task_alt"),
        ("challenges.Challenge", "Competitions", "trophy"),
    ],
    "Content": [
        ("news.Post", "News", "newspaper"),
        ("knowledge.Article", "Knowledge base", "menu_book"),
        ("knowledge.Category", "Article categories", "category"),
        ("files.FileItem", "Files", "description"),
        ("files.Folder", "Folders", "folder"),
    ],
    "Forms and feedback": [
        ("forms.Form", "Forms", "assignment"),
        ("forms.Submission", "Submissions", "inbox"),
        ("feedback.Feedback", "Feedback", "feedback"),
    ],
    "Places and equipment": [
        ("locations.Site", "Sites", "location_on"),
        ("bookings.Resource", "Bookable resources", "meeting_room"),
        ("bookings.Booking", "Bookings", "event_available"),
        ("assets.Asset", "Assets", "inventory_2"),
        ("visits.Visit", "Visits", "badge"),
        ("visits.KioskDevice", "Kiosk devices", "tablet"),
    ],
    "Operator": [
        ("tenants.Tenant", "Organisations", "domain"),
        ("feedback.AppMakerFeedback", "Feedback to the app maker", "bug_report"),
    ],
}


def build_item(request: HttpRequest, model_label: str, title: str, icon: str) -> dict | None:
    model_admin = admin.site.get_model_admin(apps.get_model(model_label))
    if not model_admin.has_module_permission(request):
        return None
    url_prefix = f"admin:{model_admin.opts.app_label}_{model_admin.opts.model_name}_"
    item = {"title": title, "icon": icon, "link": reverse(f"{url_prefix}changelist")}
    if model_admin.has_add_permission(request):
        item["add_link"] = reverse(f"{url_prefix}add")
        item["add_title"] = f"Add {model_admin.opts.verbose_name}"
    return item


def build_sidebar(request: HttpRequest) -> list[dict[str, Any]]:
    sections: list[dict[str, Any]] = [
        {"items": [{"title": "Start", "icon": "home", "link": reverse("admin:index")}]}
    ]
    for title, entries in SECTIONS.items():
        if items := [item for entry in entries if (item := build_item(request, *entry))]:
            sections.append({"title": title, "items": items})
    return sections


def extend_start_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    administrator = get_access(request).administrator
    if administrator is None:
        return context
    member_counts = Membership.objects.aggregate(
        active_count=Count("id", filter=Q(status=Membership.Status.ACTIVE)),
        invited_count=Count("id", filter=Q(status=Membership.Status.INVITED)),
    )
    return {**context, **member_counts, "tenant": administrator.tenant}
