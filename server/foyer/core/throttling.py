import time

from django.conf import settings
from django.core.cache import cache
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

WINDOW_SECONDS = 60


class AccountRateThrottle(BaseThrottle):
    """Allows each account REQUESTS_PER_MINUTE in each process, from any number of networks.

    The count is in the process's memory, so it costs no round trip and does not need Redis.
    DRF's UserRateThrottle would serialise a timestamp per earlier request, without a lock.
    """

    def allow_request(self, request: Request, view: object) -> bool:
        # A kiosk has no user. It and the sign-in routes have limits of their own.
        if not (request.user and request.user.is_authenticated):
            return True
        window_index, self.elapsed_seconds = divmod(int(time.time()), WINDOW_SECONDS)
        key = f"request_count:{request.user.pk}:{window_index}"
        cache.add(key, 0, timeout=2 * WINDOW_SECONDS)
        return cache.incr(key) <= settings.REQUESTS_PER_MINUTE

    def wait(self) -> int:
        return WINDOW_SECONDS - self.elapsed_seconds
