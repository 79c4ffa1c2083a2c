from django.db.models import QuerySet

from foyer.assets.models import Asset
from foyer.tenants.models import Membership


def list_visible_assets(membership: Membership) -> QuerySet[Asset]:
    return Asset.objects.filter(assignee_id=membership.id)
