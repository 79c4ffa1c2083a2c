"""The errors that services raise besides Django's ValidationError, PermissionDenied and Http404.

`code` is stable and selects the app's text; `detail` is readable by a member. The API translates
errors in exception_handling.py, and the console in console/errors.py.
"""

from django.core.exceptions import PermissionDenied


class ApiError(Exception):
    """The base of the errors for whose status Django has no exception. Raise a subclass."""

    status_code = 400

    def __init__(
        self, code: str, detail: str, field_errors: dict[str, list[str]] | None = None
    ) -> None:
        super().__init__(code, detail)
        self.code = code
        self.detail = detail
        self.field_errors = field_errors or {}


class ConflictError(ApiError):
    """The input is valid, but the current state does not allow it."""

    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503


class ForbiddenError(PermissionDenied):
    """A PermissionDenied that the app distinguishes from others by its `code`."""

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code
