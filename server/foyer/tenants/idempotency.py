from typing import Any, TypeVar
from uuid import UUID, uuid4

from django.db import IntegrityError
from django.db.models import QuerySet

from foyer.core.errors import ConflictError
from foyer.core.models import UuidModel

RowT = TypeVar("RowT", bound=UuidModel)


def get_or_create_by_client_id(
    owned_rows: QuerySet[RowT], client_id: UUID | None, **values: Any
) -> tuple[RowT, bool]:
    """Create a row from `values`, or return the one that an earlier request created.

    `owned_rows` selects the caller's rows. A `client_id` held by any other row is a 409.
    """
    try:
        return owned_rows.get_or_create(id=client_id or uuid4(), defaults=values)
    except IntegrityError as error:
        if client_id and owned_rows.model._base_manager.filter(id=client_id).exists():
            raise ConflictError("id_conflict", f"id={client_id} is already in use.") from error
        raise
