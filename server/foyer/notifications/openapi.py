from typing import Any

from foyer.core.openapi import REFERENCE_TEMPLATE, build_struct_schemas
from foyer.notifications.frames import (
    AuthenticationFrame,
    DeliveryTestPayload,
    Frame,
    SyncRequestPayload,
    UpdateFrame,
)


def add_frame_schemas(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Add socket frames and push payloads, which no operation refers to, as components."""
    schemas = result["components"]["schemas"]
    frame_types = [*Frame.__subclasses__(), *UpdateFrame.__subclasses__()]
    struct_types: list[type] = [
        *frame_types,
        AuthenticationFrame,
        DeliveryTestPayload,
        SyncRequestPayload,
    ]
    for struct_type in struct_types:
        schemas.update(build_struct_schemas(struct_type))
    schemas["ServerFrame"] = {
        "description": "Any frame that the WebSocket at /live sends.",
        "anyOf": [
            {"$ref": REFERENCE_TEMPLATE.format(name=frame_type.__name__)}
            for frame_type in frame_types
        ],
    }
    return result
