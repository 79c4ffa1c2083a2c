from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from config.socket_limits import limit_socket_message_size

limit_socket_message_size()
http_application = get_asgi_application()

# The consumer imports models, which need the app registry that the call above populates.
from foyer.notifications.routing import socket_router  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": socket_router})
