from typing import Any

from django.core.exceptions import ValidationError
from django.db import DataError
from django.db.models import QuerySet
from drf_spectacular.utils import OpenApiParameter
from rest_framework.exceptions import NotFound
from rest_framework.pagination import CursorPagination
from rest_framework.request import Request

PAGE_SIZE = 30
CURSOR_PARAMETER = OpenApiParameter("cursor", str, description="The cursor in a page's `next`.")


def paginate_rows(
    request: Request,
    queryset: QuerySet[Any, Any],
    ordering: tuple[str, ...],
    page_size: int = PAGE_SIZE,
) -> tuple[list[Any], str | None]:
    """Return the rows at the request's cursor and the next page's URL.

    `ordering` must end in a unique column, and the rows must contain its first column.
    """
    paginator = CursorPagination()
    paginator.ordering = ordering
    paginator.page_size = page_size
    try:
        rows = paginator.paginate_queryset(queryset, request) or []
    except (NotFound, ValidationError, ValueError, DataError) as error:
        raise ValidationError(
            "The cursor is not valid for this list.", code="cursor_invalid"
        ) from error
    return rows, paginator.get_next_link()
