from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

http_application = get_asgi_application()

# The consumer imports models, which need the app registry that the call above populates.
from foyer.notifications.routing import socket_router  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": socket_router})
