"""The sidebar and the start page. A model that SECTIONS omits is listed under "More"."""

from typing import Any

from django.apps import apps
from django.contrib import admin
from django.db.models import Count, Q
from django.http import HttpRequest
from django.urls import reverse
from django.utils.text import capfirst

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
        ("tasks.TaskAssignment", "Assigned tasks", "task_alt"),
        ("tasks.Task", "Tasks by member", "checklist"),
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
        ("bookings.Closure", "Closures", "event_busy"),
        ("assets.Asset", "Assets", "inventory_2"),
        ("visits.OnSiteVisit", "On site now", "fact_check"),
        ("visits.Visit", "Visits", "badge"),
        ("visits.KioskDevice", "Kiosk devices", "tablet"),
    ],
    "Operator": [
        ("tenants.Tenant", "Organisations", "domain"),
        ("feedback.AppMakerFeedback", "Feedback to the app maker", "bug_report"),
    ],
}


def build_item(request: HttpRequest, model_admin: Any, title: str, icon: str) -> dict[str, str]:
    url_prefix = f"admin:{model_admin.opts.app_label}_{model_admin.opts.model_name}"
    item = {"title": title, "icon": icon, "link": reverse(f"{url_prefix}_changelist")}
    if model_admin.has_add_permission(request):
        item["add_link"] = reverse(f"{url_prefix}_add")
        item["add_title"] = f"Add {model_admin.opts.verbose_name}"
    return item


def build_sidebar(request: HttpRequest) -> list[dict[str, Any]]:
    registered_models = filter(admin.site.is_registered, apps.get_models())
    unlisted_admins = {
        model_admin.opts.label: model_admin
        for model_admin in map(admin.site.get_model_admin, registered_models)
        if model_admin.has_module_permission(request)
    }
    items_by_section = {"": [{"title": "Start", "icon": "home", "link": reverse("admin:index")}]}
    for section_title, entries in SECTIONS.items():
        items_by_section[section_title] = [
            build_item(request, unlisted_admins.pop(label), title, icon)
            for label, title, icon in entries
            if label in unlisted_admins
        ]
    items_by_section["More"] = [
        build_item(
            request, model_admin, capfirst(str(model_admin.opts.verbose_name_plural)), "list"
        )
        for model_admin in unlisted_admins.values()
    ]
    return [{"title": title, "items": items} for title, items in items_by_section.items() if items]


def extend_start_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    organiser = get_access(request).organiser
    if organiser is None:
        return context
    member_counts = Membership.objects.aggregate(
        active_count=Count("id", filter=Q(status=Membership.Status.ACTIVE)),
        invited_count=Count("id", filter=Q(status=Membership.Status.INVITED)),
    )
    return {**context, **member_counts, "tenant": organiser.tenant}
