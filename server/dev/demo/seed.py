from uuid import UUID

from django.db import transaction

from dev.demo.assets import seed_assets
from dev.demo.bookings import seed_bookings
from dev.demo.challenges import seed_challenges
from dev.demo.events import seed_events
from dev.demo.families import seed_families
from dev.demo.feedback import seed_feedback
from dev.demo.files import seed_files
from dev.demo.forms import seed_forms
from dev.demo.knowledge import seed_knowledge
from dev.demo.locations import seed_sites
from dev.demo.meetings import seed_meetings
from dev.demo.news import seed_news
from dev.demo.notifications import seed_notifications
from dev.demo.organisations import DemoOrganisation, seed_organisation
from dev.demo.organising import seed_attendance
from dev.demo.tasks import seed_tasks
from dev.demo.visits import seed_visits
from foyer.core.responses import ApiStruct
from foyer.tenants.modules import Module
from foyer.tenants.scope import activate_tenant

MODULE_SEEDERS = {
    Module.EVENTS: seed_events,
    Module.MEETINGS: seed_meetings,
    Module.TASKS: seed_tasks,
    Module.BOOKINGS: seed_bookings,
    Module.NEWS: seed_news,
    Module.KNOWLEDGE: seed_knowledge,
    Module.FILES: seed_files,
    Module.FORMS: seed_forms,
    Module.ASSETS: seed_assets,
    Module.VISITS: seed_visits,
    Module.CHALLENGES: seed_challenges,
}


class DemoSummary(ApiStruct):
    tenant_ids: dict[str, UUID]
    emails: dict[str, str]


def seed_content(organisation: DemoOrganisation) -> None:
    seed_sites(organisation)
    for module, seed_module in MODULE_SEEDERS.items():
        if organisation.tenant.has_module(module):
            seed_module(organisation)
    seed_feedback(organisation)


def seed_demo(organisation_keys: list[str], email_tag: str = "") -> DemoSummary:
    """Create the organisations. `email_tag` makes the addresses unique: alex+tag@example.org."""
    summary = DemoSummary(tenant_ids={}, emails={})
    for key in organisation_keys:
        organisation = seed_organisation(key, email_tag)
        with activate_tenant(organisation.tenant.id), transaction.atomic():
            seed_content(organisation)
            seed_families(organisation, email_tag)
            seed_notifications(organisation)
            seed_attendance(organisation)
        summary.tenant_ids[key] = organisation.tenant.id
        for account_key, membership in organisation.accounts.items():
            summary.emails[account_key] = membership.email
    return summary
