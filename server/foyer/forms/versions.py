from collections.abc import Iterable
from hashlib import sha256

import msgspec

from foyer.forms.models import FormField

VERSION_LENGTH = 16


def compute_form_version(fields: Iterable[FormField]) -> str:
    """Return a digest that changes with any field's definition, and not with their order.

    Drafts on phones store the digest, so its input format must not change.
    """
    definitions = [
        {
            "key": field.key,
            "label": field.label,
            "kind": field.kind,
            "required": field.required,
            "options": field.options,
            **({"format": field.format} if field.format else {}),
        }
        for field in sorted(fields, key=lambda field: field.key)
    ]
    return sha256(msgspec.json.encode(definitions, order="sorted")).hexdigest()[:VERSION_LENGTH]
