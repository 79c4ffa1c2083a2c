from datetime import date

from django.db.models import Q, QuerySet

from foyer.assets.models import Asset
from foyer.tenants.models import Membership


def list_visible_assets(membership: Membership) -> QuerySet[Asset]:
    """Return the assets of the member and of their dependants."""
    return Asset.objects.filter(assignee_id__in=[member.id for member in membership.family])


def build_overdue_filter(today: date) -> Q:
    return Q(assignee__isnull=False, due_back__lt=today)
