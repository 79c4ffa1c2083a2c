"""drf-spectacular support for Struct responses and the shared error body."""

from typing import Any

import msgspec
from drf_spectacular.extensions import OpenApiSerializerExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import ResolvedComponent
from drf_spectacular.utils import Direction

from foyer.core.responses import ApiStruct, ErrorResponse

REFERENCE_TEMPLATE = "#/components/schemas/{name}"


def build_struct_schemas(struct_type: type) -> dict[str, Any]:
    """Return the JSON schemas of `struct_type` and its nested types, by type name."""
    _, schemas = msgspec.json.schema_components([struct_type], ref_template=REFERENCE_TEMPLATE)
    return schemas


class StructExtension(OpenApiSerializerExtension):
    target_class = ApiStruct
    match_subclasses = True

    def get_name(self, auto_schema: AutoSchema, direction: Direction) -> str:
        return self.target.__name__

    def get_identity(self, auto_schema: AutoSchema, direction: Direction) -> str:
        return self.target.__name__

    def map_serializer(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        schemas = build_struct_schemas(self.target)
        root_schema = schemas.pop(self.target.__name__)
        for name, schema in schemas.items():
            component = ResolvedComponent(name, ResolvedComponent.SCHEMA, schema, object=name)
            auto_schema.registry.register_on_missing(component)
        return root_schema


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    result["components"]["schemas"].update(build_struct_schemas(ErrorResponse))
    reference = {"$ref": REFERENCE_TEMPLATE.format(name=ErrorResponse.__name__)}
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {
                "description": "An error.",
                "content": {"application/json": {"schema": reference}},
            }
    return result
