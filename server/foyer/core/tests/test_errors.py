import pytest
from django.core.exceptions import PermissionDenied, ValidationError
from django.http import Http404

from foyer.core.errors import ConflictError, ForbiddenError
from foyer.core.exception_handling import flatten_field_errors, handle_api_exception
from tests.clients import ApiClient


def test_nested_field_errors_use_dotted_paths():
    detail = {"entries": [{}, {"value": ["Too large."]}]}

    assert flatten_field_errors(detail) == {"entries.1.value": ["Too large."]}


def test_unknown_path_returns_json_error():
    assert ApiClient().get("/unknown").json()["code"] == "not_found"


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        pytest.param("{", "parse_error", id="malformed"),
        pytest.param('{"email": "\\ud800"}', "parse_error", id="lone-surrogate"),
        pytest.param("[" * 100_000, "parse_error", id="deeply-nested"),
        pytest.param('{"email":' + "[" * 32 + "]" * 32 + "}", "parse_error", id="past-max-depth"),
        pytest.param('{"email":' + "[" * 31 + "]" * 31 + "}", "validation_failed", id="max-depth"),
        pytest.param("[]", "validation_failed", id="array"),
        pytest.param(" " * 3_000_000, "request_too_large", id="oversized"),
    ],
)
def test_invalid_body_returns_error_code(body, expected_code):
    response = ApiClient().post("/auth/start", body, content_type="application/json")

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize(
    ("error", "expected_status", "expected_code"),
    [
        (ValidationError({"title": "Too long."}), 400, "validation_failed"),
        (ValidationError("Too late.", code="slot_in_past"), 400, "slot_in_past"),
        (PermissionDenied(), 403, "permission_denied"),
        (ForbiddenError("module_disabled", "Switched off."), 403, "module_disabled"),
        (Http404(), 404, "not_found"),
        (ConflictError("event_full", "Full."), 409, "event_full"),
    ],
)
def test_service_error_is_translated(error, expected_status, expected_code):
    response = handle_api_exception(error, {})

    assert response.status_code == expected_status
    assert response.data.code == expected_code


@pytest.mark.parametrize(
    ("message", "expected_field_errors"),
    [
        ({"title": "Too long."}, {"title": ["Too long."]}),
        ("Too long.", {"nonFieldErrors": ["Too long."]}),
    ],
)
def test_validation_error_lists_field_errors(message, expected_field_errors):
    response = handle_api_exception(ValidationError(message), {})

    assert response.data.field_errors == expected_field_errors
