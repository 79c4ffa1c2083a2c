from collections.abc import Iterable, Mapping
from typing import Any

import msgspec
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request


def encode_string_subclass(value: Any) -> str:
    """Convert DRF's ErrorDetail and Django's SafeString, which msgspec does not encode."""
    if isinstance(value, str):
        return str.__str__(value)
    raise NotImplementedError(f"Cannot encode type={type(value).__name__} as JSON.")


JSON_ENCODER = msgspec.json.Encoder(enc_hook=encode_string_subclass)


class StructRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else JSON_ENCODER.encode(data)


class SingleRendererNegotiation(DefaultContentNegotiation):
    """Ignore the Accept header, so that `Accept: image/*` on a download is not a 406."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type
