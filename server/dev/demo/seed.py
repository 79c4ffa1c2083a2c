from uuid import UUID

from django.db import transaction

from dev.demo.events import seed_events
from dev.demo.locations import seed_sites
from dev.demo.organisations import DemoOrganisation, seed_organisation
from foyer.core.responses import ApiStruct
from foyer.tenants.modules import Module
from foyer.tenants.scope import activate_tenant

MODULE_SEEDERS = {
    Module.EVENTS: seed_events,
}


class DemoSummary(ApiStruct):
    tenant_ids: dict[str, UUID]
    emails: dict[str, str]


def seed_content(organisation: DemoOrganisation) -> None:
    seed_sites(organisation)
    for module, seed_module in MODULE_SEEDERS.items():
        if organisation.tenant.has_module(module):
            seed_module(organisation)


def seed_demo(organisation_keys: list[str], email_tag: str = "") -> DemoSummary:
    """Create the organisations. `email_tag` makes the addresses unique: alex+tag@example.org."""
    summary = DemoSummary(tenant_ids={}, emails={})
    for key in organisation_keys:
        organisation = seed_organisation(key, email_tag)
        with activate_tenant(organisation.tenant.id), transaction.atomic():
            seed_content(organisation)
        summary.tenant_ids[key] = organisation.tenant.id
        for account_key, membership in organisation.accounts.items():
            summary.emails[account_key] = membership.user.email
    return summary
