from collections.abc import Mapping, Sequence
from hashlib import sha256
from operator import itemgetter
from typing import Any

import msgspec

VERSION_LENGTH = 16


def compute_form_version(field_rows: Sequence[Mapping[str, Any]]) -> str:
    """Return a digest that changes with any field's definition, and not with their order."""
    definition = msgspec.json.encode(sorted(field_rows, key=itemgetter("key")), order="sorted")
    return sha256(definition).hexdigest()[:VERSION_LENGTH]
