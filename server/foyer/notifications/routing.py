from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from foyer.notifications.consumers import LiveConsumer

# The socket takes a token and no cookie, so it needs no Origin check.
# django-stubs types `path` and `re_path` for HTTP views only.
socket_router = URLRouter(
    [
        path("live", LiveConsumer.as_asgi()),  # type: ignore[arg-type, list-item]
        re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type, list-item]
    ]
)
