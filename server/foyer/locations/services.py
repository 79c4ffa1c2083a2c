from django.db import transaction

from foyer.locations.models import Site
from foyer.notifications.kinds import TargetType
from foyer.notifications.live import publish_update


@transaction.atomic
def save_site(site: Site) -> None:
    site.save()
    publish_update(TargetType.SITE, site.id)


@transaction.atomic
def delete_site(site: Site) -> None:
    publish_update(TargetType.SITE, site.id)
    site.delete()
