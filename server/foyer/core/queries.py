from typing import Any

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404


def get_row_or_404(rows: QuerySet[Any, Any], **filters: Any) -> dict[str, Any]:
    """`get_object_or_404`, typed for a `.values()` queryset."""
    return get_object_or_404(rows, **filters)
