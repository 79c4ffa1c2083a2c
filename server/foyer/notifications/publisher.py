"""Sends to channel layer groups from synchronous code, without waiting for Redis.

A failed send is logged and dropped: the app refetches on each return to the foreground.
"""

import asyncio
import logging
import os
from collections.abc import Mapping
from functools import cache
from threading import Thread
from typing import Any

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import InMemoryChannelLayer, channel_layers

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 5

GroupMessages = Mapping[str, dict[str, Any]]


@cache
def get_event_loop(process_id: int) -> asyncio.AbstractEventLoop:
    """Return a long-lived loop, because channels_redis opens a connection per loop.

    `process_id` keys the cache: a forked worker does not inherit its parent's thread.
    """
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="live-publisher", daemon=True).start()
    return loop


async def send_messages(messages: GroupMessages) -> None:
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            for group_name, message in messages.items():
                await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, message)
    except Exception as error:
        logger.warning("Channel layer send failed: error_type=%s", type(error).__name__)


def send_to_groups(messages: GroupMessages) -> None:
    if isinstance(channel_layers[DEFAULT_CHANNEL_LAYER], InMemoryChannelLayer):
        # Its queues are not thread-safe; async_to_sync runs on the loop that owns them.
        async_to_sync(send_messages)(messages)
    else:
        asyncio.run_coroutine_threadsafe(send_messages(messages), get_event_loop(os.getpid()))
