"""Columns encrypted under the active tenant's key. SQL cannot filter, sort or sum them."""

import json
from typing import Any

from django.core.exceptions import FieldError
from django.db import models

from foyer.tenants.encryption import decrypt_bytes, encrypt_bytes, get_tenant_cipher


class EncryptedTextField(models.TextField):
    def db_type(self, connection: Any) -> str:
        return "bytea"

    def get_lookup(self, lookup_name: str) -> Any:
        if lookup_name != "isnull":
            raise FieldError(f"Encrypted field={self.name} does not support lookup={lookup_name}.")
        return super().get_lookup(lookup_name)

    def get_prep_value(self, value: Any) -> bytes | None:
        return None if value is None else encrypt_bytes(get_tenant_cipher(), value.encode())

    def get_db_prep_save(self, value: Any, connection: Any) -> Any:
        # The empty string needs no key, so a migration can add a column with default="".
        return b"" if value == "" else super().get_db_prep_save(value, connection)

    def from_db_value(self, value: bytes | None, expression: Any, connection: Any) -> Any:
        if value is None:
            return None
        return decrypt_bytes(get_tenant_cipher(), value).decode() if value else ""


class EncryptedJsonField(EncryptedTextField):
    def to_python(self, value: Any) -> Any:
        return value

    def get_prep_value(self, value: Any) -> bytes | None:
        return None if value is None else super().get_prep_value(json.dumps(value))

    def from_db_value(self, value: bytes | None, expression: Any, connection: Any) -> Any:
        text = super().from_db_value(value, expression, connection)
        return json.loads(text) if text else None
