"""The sidebar. A model that SECTIONS omits is listed under "More"."""

from typing import Any

from django.apps import apps
from django.contrib import admin
from django.http import HttpRequest
from django.urls import reverse
from django.utils.text import capfirst

from foyer.console.access import get_access
from foyer.tenants.modules import Module

# Each entry is (model label, Material Symbols icon). Its title is the model's, as on its pages.
SECTIONS = {
    "Organisation": [
        ("tenants.Membership", "person"),
        ("tenants.Group", "groups"),
        ("privacy.FormerDependant", "person_off"),
        ("members.OrganisationSettings", "settings"),
    ],
    "Calendar": [
        ("events.Event", "event"),
        ("events.Rsvp", "how_to_reg"),
        ("meetings.Meeting", "forum"),
        ("meetings.MeetingResponse", "mark_chat_read"),
        ("tasks.TaskAssignment", "task_alt"),
        ("tasks.Task", "checklist"),
        ("challenges.Challenge", "trophy"),
    ],
    "Content": [
        ("news.Post", "newspaper"),
        ("knowledge.Article", "menu_book"),
        ("knowledge.Category", "category"),
        ("files.FileItem", "description"),
        ("files.Folder", "folder"),
    ],
    "Forms and feedback": [
        ("forms.Form", "assignment"),
        ("forms.Submission", "inbox"),
        ("feedback.Feedback", "feedback"),
    ],
    "Places and equipment": [
        ("locations.Site", "location_on"),
        ("bookings.Resource", "meeting_room"),
        ("bookings.Booking", "event_available"),
        ("bookings.Closure", "event_busy"),
        ("assets.Asset", "inventory_2"),
        ("visits.OnSiteVisit", "fact_check"),
        ("visits.Visit", "badge"),
        ("visits.KioskDevice", "tablet"),
    ],
    "Operator": [
        ("tenants.Tenant", "domain"),
        ("feedback.AppMakerFeedback", "bug_report"),
    ],
}


def build_item(model_admin: Any, icon: str) -> dict[str, str]:
    url_prefix = f"admin:{model_admin.opts.app_label}_{model_admin.opts.model_name}"
    title = capfirst(str(model_admin.opts.verbose_name_plural))
    return {"title": title, "icon": icon, "link": reverse(f"{url_prefix}_changelist")}


def build_sidebar(request: HttpRequest) -> list[dict[str, Any]]:
    registered_models = filter(admin.site.is_registered, apps.get_models())
    unlisted_admins = {
        model_admin.opts.label: model_admin
        for model_admin in map(admin.site.get_model_admin, registered_models)
        if model_admin.has_module_permission(request)
    }
    items_by_section = {"": [{"title": "Today", "icon": "today", "link": reverse("admin:index")}]}
    for section_title, entries in SECTIONS.items():
        items_by_section[section_title] = [
            build_item(unlisted_admins.pop(label), icon)
            for label, icon in entries
            if label in unlisted_admins
        ]
    organiser = get_access(request).organiser
    if organiser and organiser.tenant.has_module(Module.EVENTS):
        link = reverse("admin:attendance_export")
        items_by_section["Calendar"].insert(
            2, {"title": "Attendance", "icon": "done_all", "link": link}
        )
    items_by_section["More"] = [
        build_item(model_admin, "list") for model_admin in unlisted_admins.values()
    ]
    return [{"title": title, "items": items} for title, items in items_by_section.items() if items]
