from collections.abc import Callable
from contextlib import suppress

from django.http import HttpRequest, HttpResponseBase, UnreadablePostError

# The body size that the TLS proxy allows.
MAX_DRAINED_BYTES = 21 * 1024 * 1024
DRAIN_CHUNK_BYTES = 64 * 1024


class NoStoreMiddleware:
    """Keeps responses out of the phone's HTTP cache, which is on disk and keyed by URL only."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        response = self.get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response


class DrainBodyMiddleware:
    """Reads the rest of a body that was refused unread, such as an upload with an expired token.

    Closing a socket with unread data resets it, and the proxy then answers 502 in place of 401.
    """

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        response = self.get_response(request)
        content_length = str(request.META.get("CONTENT_LENGTH"))
        if content_length.isdecimal() and int(content_length) < MAX_DRAINED_BYTES:
            with suppress(UnreadablePostError):
                while request.read(DRAIN_CHUNK_BYTES):
                    pass
        return response
