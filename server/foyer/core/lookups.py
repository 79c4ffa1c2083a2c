from typing import Any

from django.contrib.postgres.lookups import Unaccent
from django.core.exceptions import EmptyResultSet
from django.db import models


@models.ForeignKey.register_lookup
@models.UUIDField.register_lookup
class AnyOf(models.Lookup):
    """`field__any=ids` is `field__in=ids` with one array parameter, which is cheaper to compile."""

    lookup_name = "any"

    def get_prep_lookup(self) -> list[Any]:
        return list(self.rhs)

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        if not self.rhs:
            raise EmptyResultSet
        column, parameters = compiler.compile(self.lhs)
        return f"{column} = ANY(%s::uuid[])", [*parameters, self.rhs]


@models.CharField.register_lookup
class IndexableUnaccent(Unaccent):
    """`unaccent` through an immutable function, which an index needs. A migration creates it."""

    lookup_name = "indexable_unaccent"
    function = "foyer_unaccent"
