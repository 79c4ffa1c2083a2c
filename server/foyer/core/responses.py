"""Base types of response bodies. One Struct defines both the JSON and its OpenAPI schema."""

import msgspec


class ApiStruct(msgspec.Struct, rename="camel"):
    pass


class Page(ApiStruct):
    """A cursor page. Subclasses add `results`; `next` is the URL of the following page."""

    next: str | None


class ErrorResponse(ApiStruct, omit_defaults=True):
    code: str
    detail: str
    field_errors: dict[str, list[str]] = {}
