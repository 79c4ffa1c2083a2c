from collections.abc import Mapping
from typing import IO, Any

import msgspec
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

# Far below the recursion limit, which validation and encoding reach before the parser does.
MAX_JSON_DEPTH = 32


def is_deeper_than(value: Any, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(is_deeper_than(child, max_depth - 1) for child in children)


class StrictJsonParser(JSONParser):
    """Unlike the json module, rejects lone surrogates, which no later step can encode."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            body = msgspec.json.decode(stream.read())
        except (msgspec.DecodeError, UnicodeDecodeError, RecursionError) as error:
            raise ParseError(f"The body is not valid JSON: {error}") from error
        if is_deeper_than(body, MAX_JSON_DEPTH):
            raise ParseError(f"The body is nested deeper than max_depth={MAX_JSON_DEPTH}.")
        return body
