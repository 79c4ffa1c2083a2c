"""The three demo organisations, with their groups and members."""

import json
from dataclasses import dataclass, field
from datetime import datetime, time, timedelta

from django.conf import settings
from django.core.files.base import ContentFile
from django.utils import timezone
from django.utils.text import slugify

from dev.demo.logos import draw_logo
from foyer.accounts.models import User
from foyer.locations.models import Site
from foyer.tenants.models import Group, Membership, Tenant
from foyer.tenants.modules import list_module_keys
from foyer.tenants.scope import activate_tenant

ACCOUNTS_PATH = settings.BASE_DIR.parent / "dev" / "accounts.json"

BACKGROUND_MEMBER_NAMES = [
    "Alessia Sarti",
    "Ben Whitaker",
    "Chloé Martin",
    "Daniel Osei",
    "Emma Lindqvist",
    "Farah Haddad",
    "George Papadakis",
    "Hana Müller",
    "Isaac Feld",
    "Júlia Costa",
    "Kenji Mori",
    "Maeve Doyle",
    "Noor Rahman",
    "Oliver Grant",
]


@dataclass(frozen=True)
class OrganisationProfile:
    name: str
    primary_color: str
    enabled_modules: list[str]
    group_names: list[str]


ORGANISATION_PROFILES = {
    "club": OrganisationProfile(
        "Riverside Rowing Club", "#0E7C66", list_module_keys(), ["Committee", "Coaches"]
    ),
    "workplace": OrganisationProfile(
        "Northgate Studio",
        "#4338CA",
        [
            "events",
            "tasks",
            "news",
            "bookings",
            "visits",
            "assets",
            "knowledge",
            "forms",
            "challenges",
        ],
        ["Design", "Leads"],
    ),
    "choir": OrganisationProfile(
        "Harbour Voices Choir",
        "#F5A623",
        ["events", "tasks", "news", "files", "locations"],
        ["Altos", "Tenors"],
    ),
}


@dataclass
class DemoOrganisation:
    key: str
    tenant: Tenant
    groups: dict[str, Group] = field(default_factory=dict)
    # The memberships of dev/accounts.json, by account key.
    accounts: dict[str, Membership] = field(default_factory=dict)
    background_members: list[Membership] = field(default_factory=list)
    sites: dict[str, Site] = field(default_factory=dict)

    def get_local_time(self, day_offset: int, clock_time: str) -> datetime:
        """Return `clock_time` ("18:00") in the tenant's zone, `day_offset` days from today."""
        zone = self.tenant.zone_info
        day = timezone.localdate(timezone=zone) + timedelta(days=day_offset)
        return datetime.combine(day, time.fromisoformat(clock_time), zone)


def build_membership(email: str, name: str, email_tag: str) -> Membership:
    if email_tag:
        email = email.replace("@", f"+{email_tag}@")
    user, _ = User.objects.get_or_create(email=email, defaults={"display_name": name})
    return Membership(
        user=user, email=email, name=user.display_name, status=Membership.Status.ACTIVE
    )


def seed_members(organisation: DemoOrganisation, email_tag: str) -> None:
    for account in json.loads(ACCOUNTS_PATH.read_bytes()):
        if details := account["memberships"].get(organisation.key):
            membership = build_membership(account["email"], account["name"], email_tag)
            membership.role = details["role"]
            membership.group_ids = [organisation.groups[name].id for name in details["groups"]]
            organisation.accounts[account["key"]] = membership
    organisation.background_members = [
        build_membership(f"{slugify(name)}@example.org", name, email_tag)
        for name in BACKGROUND_MEMBER_NAMES
    ]
    Membership.objects.bulk_create(
        [*organisation.accounts.values(), *organisation.background_members]
    )


def seed_organisation(key: str, email_tag: str) -> DemoOrganisation:
    profile = ORGANISATION_PROFILES[key]
    tenant = Tenant.objects.create(
        name=profile.name,
        primary_color=profile.primary_color,
        enabled_modules=profile.enabled_modules,
        time_zone="Europe/London",
    )
    tenant.logo.save("logo.png", ContentFile(draw_logo(key, profile.primary_color)))
    organisation = DemoOrganisation(key, tenant)
    with activate_tenant(tenant.id):
        for name in profile.group_names:
            organisation.groups[name] = Group.objects.create(name=name)
        seed_members(organisation, email_tag)
    return organisation
