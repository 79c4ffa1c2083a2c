"""Writes to sites. They are above the domains, because a new address changes members' plans."""

from uuid import UUID

from django.db import transaction

from foyer.bookings import services as bookings
from foyer.core.writes import Values, delete_row, lock_row, save_values
from foyer.events import services as events
from foyer.events.notifications import EVENT_MOVED
from foyer.locations.models import Site
from foyer.meetings import services as meetings
from foyer.meetings.notifications import MEETING_MOVED
from foyer.notifications.corrections import correct_parameters, filter_by_parameters
from foyer.notifications.live import publish_update
from foyer.notifications.models import Notification
from foyer.tenants.modules import TargetType


@transaction.atomic
def create_site(values: Values) -> Site:
    site = save_values(Site(), values)
    publish_update(TargetType.SITE, site.id)
    return site


def correct_move_notifications(site: Site, previous_name: str, previous_address: str) -> None:
    moves = Notification.objects.filter(kind__in=[EVENT_MOVED.name, MEETING_MOVED.name])
    correct_parameters(
        filter_by_parameters(moves, moved_site_name=previous_name, site_address=previous_address),
        moved_site_name=site.name,
        site_address=site.address,
    )


@transaction.atomic
def update_site(site_id: UUID, changes: Values) -> None:
    site = lock_row(Site.objects.all(), site_id)
    previous_name, previous_address = site.name, site.address
    save_values(site, changes)
    if (site.name, site.address) != (previous_name, previous_address):
        correct_move_notifications(site, previous_name, previous_address)
    if site.address != previous_address:
        events.announce_site_move(site)
        meetings.announce_site_move(site)
        bookings.announce_site_move(site)
    publish_update(TargetType.SITE, site_id)


@transaction.atomic
def delete_site(site_id: UUID) -> None:
    delete_row(lock_row(Site.objects.all(), site_id))
    publish_update(TargetType.SITE, site_id)
