from typing import Any

from django.db.models import QuerySet

from foyer.locations.models import Site


def list_site_rows() -> QuerySet[Any, Any]:
    return Site.objects.values("id", "name", "address", "lat", "lng")
