from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import Serializer


def validate_body(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    """Return the validated body, keyed by each field's `source`. PATCH bodies are partial."""
    serializer = serializer_class(data=request.data, partial=request.method == "PATCH")
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data


def validate_query(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    """Return the validated query parameters, keyed by each field's `source`."""
    serializer = serializer_class(data=request.query_params.dict())
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
