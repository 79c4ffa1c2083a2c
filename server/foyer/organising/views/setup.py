"""The start page of an organisation that has no members, or has published nothing, yet."""

from typing import NamedTuple

from django.db.models import Count
from django.http import HttpRequest, HttpResponse

from foyer.events.models import Event
from foyer.organising.audiences.types import AUDIENCE_TYPES
from foyer.organising.formatting import format_count
from foyer.organising.views.pages import render_page
from foyer.tenants.models import IS_INVITED, Membership, Tenant
from foyer.tenants.modules import Module


class SetupStep(NamedTuple):
    title: str
    caption: str
    button_label: str
    url_name: str
    is_done: bool


def needs_setup(actor: Membership) -> bool:
    if not actor.is_administrator:
        return False
    if not Membership.objects.exclude(id=actor.id).exists():
        return True
    has_items = any(each.model.objects.exists() for each in AUDIENCE_TYPES.values())
    return actor.tenant.has_module(Module.EVENTS) and not has_items


def build_settings_step(tenant: Tenant) -> SetupStep:
    return SetupStep(
        "Make it yours",
        f"Set your logo, colour and modules, and check the time zone: {tenant.time_zone}.",
        "Open settings",
        "admin:members_organisationsettings_changelist",
        is_done=bool(tenant.logo) or tenant.primary_color != Tenant().primary_color,
    )


def build_members_step(actor: Membership) -> SetupStep:
    members = Membership.objects.exclude(id=actor.id).exclude(status=Membership.Status.REMOVED)
    counts = members.aggregate(total=Count("id"), invited=Count("id", filter=IS_INVITED))
    caption = "Upload your spreadsheet as it is. Groups and families come with it."
    if counts["total"]:
        invited_text = f", {counts['invited']:,} not joined yet" if counts["invited"] else ""
        caption = f"{format_count(counts['total'], 'member')} added{invited_text}."
    return SetupStep(
        "Invite your members",
        caption,
        "Import members",
        "admin:member_import",
        is_done=counts["total"] > 0,
    )


def build_events_step() -> SetupStep:
    return SetupStep(
        "Fill the calendar",
        "Enter an event once and repeat it for the whole season.",
        "Publish an event",
        "admin:events_event_add",
        is_done=Event.objects.exists(),
    )


def show_setup(request: HttpRequest, actor: Membership) -> HttpResponse:
    steps = [build_settings_step(actor.tenant), build_members_step(actor)]
    if actor.tenant.has_module(Module.EVENTS):
        steps.append(build_events_step())
    context = {
        "eyebrow": f"{sum(step.is_done for step in steps)} of {len(steps)} done",
        "steps": steps,
        "next_step": next((step for step in steps if not step.is_done), None),
    }
    return render_page(request, "organising/setup.html", "Get started", context)
