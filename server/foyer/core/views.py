from django.conf import settings
from django.db import connection
from drf_spectacular.utils import extend_schema
from redis import Redis, RedisError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foyer.core.errors import UnavailableError


class PublicView(APIView):
    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        """Answer 204 while the process serves requests. The app probes reachability here."""
        return Response(status=204)


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, socket_timeout=1, socket_connect_timeout=1) as client:
            client.ping()
    except RedisError as error:
        raise UnavailableError("service_unavailable", "Redis is unavailable.") from error


class ReadinessView(PublicView):
    @extend_schema(operation_id="getReadiness", responses={204: None})
    def get(self, request: Request) -> Response:
        """Answer 204 while PostgreSQL and Redis respond, and 503 otherwise."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        if redis_url := getattr(settings, "REDIS_URL", None):
            check_redis(redis_url)
        return Response(status=204)
