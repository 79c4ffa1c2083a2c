"""The console's translation of the errors that services raise."""

from django.core.exceptions import PermissionDenied, ValidationError
from django.http import Http404

from foyer.core.errors import ApiError
from foyer.core.exception_handling import FORBIDDEN_DETAIL, NOT_FOUND_DETAIL

SERVICE_ERRORS = (ValidationError, PermissionDenied, Http404, ApiError)


def convert_service_error(error: Exception) -> ValidationError:
    """Return one of SERVICE_ERRORS in the form that a page can show."""
    match error:
        case ValidationError():
            return error
        case ApiError():
            return ValidationError(error.detail)
        case PermissionDenied():
            return ValidationError(str(error) or FORBIDDEN_DETAIL)
    return ValidationError(NOT_FOUND_DETAIL)
