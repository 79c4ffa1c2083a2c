from collections.abc import Mapping
from typing import Any

from django.db import connection
from django.db.models import QuerySet


def count_querysets(querysets: Mapping[str, QuerySet[Any]]) -> dict[str, int]:
    """Return the row count of each of `querysets`, by key, from a single statement."""
    subqueries = []
    parameters: list[Any] = []
    for queryset in querysets.values():
        sql, query_parameters = queryset.values("id").query.sql_with_params()
        subqueries.append(f"(SELECT COUNT(*) FROM ({sql}) AS counted)")
        parameters += query_parameters
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT {', '.join(subqueries)}", parameters)
        return dict(zip(querysets, cursor.fetchone(), strict=True))
