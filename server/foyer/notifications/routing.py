from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from foyer.notifications.consumers import LiveConsumer

# The socket takes a token and no cookie, so it needs no Origin check.
socket_router = URLRouter(
    [path("live", LiveConsumer.as_asgi()), re_path("", WebsocketDenier.as_asgi())]
)
