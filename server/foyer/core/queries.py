from collections.abc import Callable
from functools import lru_cache, wraps
from typing import Any, ParamSpec, TypeVar

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

Parameters = ParamSpec("Parameters")
QuerySetT = TypeVar("QuerySetT", bound=QuerySet[Any, Any])


def get_row_or_404(rows: QuerySet[Any, Any], **filters: Any) -> dict[str, Any]:
    """`get_object_or_404`, typed for a `.values()` queryset."""
    return get_object_or_404(rows, **filters)


def build_queryset_once(
    build_queryset: Callable[Parameters, QuerySetT],
) -> Callable[Parameters, QuerySetT]:
    """Build the queryset once per set of arguments, because that costs more than running it.

    Each call returns an unevaluated copy, so no rows are cached. A value that differs between
    requests must be a LazyValue, such as NOW or ACTIVE_MEMBERSHIP.id. Threads share the
    queryset's subqueries, so give those no ordering: Django changes a query to compile one.
    """
    get_prototype: Callable[..., QuerySetT] = lru_cache(maxsize=128)(build_queryset)

    @wraps(build_queryset)
    def copy_queryset(*args: Parameters.args, **kwargs: Parameters.kwargs) -> QuerySetT:
        return get_prototype(*args, **kwargs).all()

    return copy_queryset
