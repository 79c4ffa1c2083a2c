"""Errors that services raise. The API answers them as `{code, detail}` with `status_code`."""


class ApiError(Exception):
    """`code` is stable and selects the app's text; `detail` is readable by a member."""

    status_code = 400

    def __init__(
        self, code: str, detail: str, field_errors: dict[str, list[str]] | None = None
    ) -> None:
        super().__init__(code, detail)
        self.code = code
        self.detail = detail
        self.field_errors = field_errors or {}


class ForbiddenError(ApiError):
    status_code = 403


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
