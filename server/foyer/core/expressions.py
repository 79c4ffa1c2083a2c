from collections.abc import Callable
from typing import Any

from django.db import models


class LazyValue(models.Expression):
    """Like `Value`, but calls `get_value` each time the query runs, not when it is built."""

    def __init__(self, get_value: Callable[[], Any], output_field: models.Field) -> None:
        super().__init__(output_field)
        self.get_value = get_value

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        return "%s", [self.get_value()]


class RowCount(models.Subquery):
    template = "(SELECT COUNT(*) FROM (%(subquery)s) AS counted)"

    def __init__(self, rows: models.QuerySet[Any]) -> None:
        super().__init__(rows.values("id"), output_field=models.IntegerField())
