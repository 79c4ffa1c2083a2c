"""Querysets that are compiled to SQL once per tenant and then run for any member.

Building and compiling a queryset costs several times as much as running it, which dominates
requests that combine many modules.
"""

from collections.abc import Callable, Mapping
from datetime import date
from functools import lru_cache
from typing import Any, NamedTuple
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import DEFAULT_DB_ALIAS, connection, models

from foyer.tenants.models import Membership
from foyer.tenants.scope import get_active_tenant_id


class Placeholder(models.Expression):
    """Compiles to a SQL parameter that holds the placeholder itself until `key` is bound."""

    def __init__(self, key: str | int, output_field: models.Field) -> None:
        super().__init__(output_field)
        self.key = key

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        return "%s", [self]


class MembershipPlaceholder(Placeholder):
    """Compares as the membership's id. Reading any attribute but these two raises."""

    id = Placeholder("membership_id", models.UUIDField())
    group_ids = Placeholder("group_ids", ArrayField(models.UUIDField()))

    def __init__(self) -> None:
        super().__init__("membership_id", models.UUIDField())


class Statement(NamedTuple):
    sql: str
    parameters: tuple[Any, ...]


class PreparedQuery:
    """Wraps `build_queryset(membership, *arguments)`, which returns a `.values()` queryset.

    It is called with placeholders, typed by `argument_fields`, so it may only pass its arguments
    on to the ORM and must not branch on them.
    """

    def __init__(
        self,
        build_queryset: Callable[..., models.QuerySet[Any, Any]],
        *argument_fields: models.Field,
    ) -> None:
        self.build_queryset = build_queryset
        self.argument_fields = argument_fields

    def bind_arguments(self, membership: Membership, *arguments: Any) -> Statement:
        statement, _ = compile_query(self, get_active_tenant_id())
        values: dict[str | int, Any] = dict(enumerate(arguments))
        values |= {"membership_id": membership.id, "group_ids": membership.group_ids}
        parameters = tuple(
            values[parameter.key] if isinstance(parameter, Placeholder) else parameter
            for parameter in statement.parameters
        )
        return Statement(statement.sql, parameters)

    def list_rows(self, membership: Membership, *arguments: Any) -> list[dict[str, Any]]:
        _, compiler = compile_query(self, get_active_tenant_id())
        with connection.cursor() as cursor:
            cursor.execute(*self.bind_arguments(membership, *arguments))
            names = [column.name for column in cursor.description]
            # The compiler applies each field's conversion, such as decryption.
            rows = compiler.results_iter([cursor.fetchall()])
        return [dict(zip(names, row, strict=True)) for row in rows]


# The statement contains the active tenant's id, so `tenant_id` is part of the cache key.
@lru_cache(maxsize=1024)
def compile_query(query: PreparedQuery, tenant_id: UUID) -> tuple[Statement, Any]:
    placeholders = [Placeholder(index, field) for index, field in enumerate(query.argument_fields)]
    queryset = query.build_queryset(MembershipPlaceholder(), *placeholders)
    compiler = queryset.query.get_compiler(DEFAULT_DB_ALIAS)
    sql, parameters = compiler.as_sql()
    if any(isinstance(parameter, date) for parameter in parameters):
        raise ValueError(
            f"model={queryset.model.__name__} has a fixed time; pass it as an argument."
        )
    return Statement(sql, tuple(parameters)), compiler


def count_rows(statements: Mapping[str, Statement]) -> dict[str, int]:
    """Return the row count of each of `statements`, by key, from a single query."""
    subqueries = [f"(SELECT COUNT(*) FROM ({sql}) AS counted)" for sql, _ in statements.values()]
    parameters = [value for statement in statements.values() for value in statement.parameters]
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT {', '.join(subqueries)}", parameters)
        return dict(zip(statements, cursor.fetchone(), strict=True))
