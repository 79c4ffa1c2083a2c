from typing import Any

from uvicorn import Config
from uvicorn.protocols.websockets.auto import AutoWebSocketsProtocol

# A client sends one message, which holds its access token.
MAX_MESSAGE_BYTES = 8 * 1024


def limit_socket_message_size() -> None:
    """Apply `--ws-max-size` whether or not uvicorn's command line has it.

    uvicorn buffers a whole message, by default up to 16 MB, before the application sees it. It has
    no configuration file, and builds its Config before it imports the application, so each
    connection's constructor is the first code that can lower the value.
    """
    protocol_class: Any = AutoWebSocketsProtocol
    initialize_protocol = protocol_class.__init__

    def initialize_with_limit(protocol: Any, config: Config, *args: Any, **kwargs: Any) -> None:
        config.ws_max_size = min(config.ws_max_size, MAX_MESSAGE_BYTES)
        initialize_protocol(protocol, config, *args, **kwargs)

    protocol_class.__init__ = initialize_with_limit
