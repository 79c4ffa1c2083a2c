"""Converts every failure to the API's `{code, detail, fieldErrors}` body."""

import logging
from typing import Any

from django.conf import settings
from django.core.exceptions import (
    NON_FIELD_ERRORS,
    PermissionDenied,
    RequestDataTooBig,
    ValidationError,
)
from django.db import InterfaceError, OperationalError
from django.http import Http404
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from rest_framework import exceptions
from rest_framework.response import Response

from foyer.core.errors import ApiError, ForbiddenError
from foyer.core.responses import ErrorResponse

logger = logging.getLogger(__name__)

NOT_FOUND_DETAIL = gettext_lazy("No longer available.")
FORBIDDEN_DETAIL = gettext_lazy("You aren’t allowed to do this.")


def flatten_field_errors(detail: Any, path: str = "") -> dict[str, list[str]]:
    """Flatten DRF's nested validation detail to messages by dotted field path."""
    if isinstance(detail, str):
        detail = [detail]
    if isinstance(detail, list) and all(isinstance(message, str) for message in detail):
        return {path or "nonFieldErrors": detail}
    field_errors = {}
    for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        field_errors.update(flatten_field_errors(child, f"{path}.{key}" if path else str(key)))
    return field_errors


def describe_field_errors(detail: Any) -> ErrorResponse:
    field_errors = flatten_field_errors(detail)
    return ErrorResponse("validation_failed", _("Some fields are not valid."), field_errors)


def describe_validation_error(error: ValidationError) -> ErrorResponse:
    """One message with a `code` keeps that code; any other error is `validation_failed`."""
    if code := getattr(error, "code", None):
        return ErrorResponse(code, error.messages[0])
    messages = ValidationError(error.update_error_dict({})).message_dict
    if NON_FIELD_ERRORS in messages:
        messages["nonFieldErrors"] = messages.pop(NON_FIELD_ERRORS)
    return describe_field_errors(messages)


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    match error:
        case ApiError():
            body = ErrorResponse(error.code, error.detail, error.field_errors)
            return Response(body, error.status_code)
        case ValidationError():
            return Response(describe_validation_error(error), 400)
        case ForbiddenError():
            return Response(ErrorResponse(error.code, str(error)), 403)
        case PermissionDenied():
            body = ErrorResponse("permission_denied", str(error) or str(FORBIDDEN_DETAIL))
            return Response(body, 403)
        case Http404():
            return Response(ErrorResponse("not_found", str(NOT_FOUND_DETAIL)), 404)
        case RequestDataTooBig():
            return Response(ErrorResponse("request_too_large", _("The request is too large.")), 413)
        case exceptions.ValidationError():
            return Response(describe_field_errors(error.detail), 400)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            body = ErrorResponse("not_authenticated", _("Sign in to continue."))
            return Response(body, 401, headers={"WWW-Authenticate": "Bearer"})
        case exceptions.Throttled():
            detail = _("Too many requests. Try again in a minute.")
            headers = {"Retry-After": str(error.wait)}  # type: ignore[attr-defined]
            return Response(ErrorResponse("too_many_requests", detail), 429, headers=headers)
        case exceptions.APIException():
            return Response(ErrorResponse(error.default_code, str(error)), error.status_code)
        case OperationalError() | InterfaceError():
            logger.error("Database unavailable: error_type=%s", type(error).__name__)
            detail = _("%(app)s is unavailable. Try again shortly.") % {"app": settings.APP_NAME}
            return Response(ErrorResponse("service_unavailable", detail), 503)
    return None
