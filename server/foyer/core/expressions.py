from typing import Any

from django.db import models


class RowCount(models.Subquery):
    template = "(SELECT COUNT(*) FROM (%(subquery)s) AS counted)"

    def __init__(self, rows: models.QuerySet[Any]) -> None:
        super().__init__(rows.values("id"), output_field=models.IntegerField())
