import pytest

from foyer.core.exception_handling import flatten_field_errors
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
        pytest.param("[]", "validation_failed", id="array"),
        pytest.param(" " * 3_000_000, "request_too_large", id="oversized"),
    ],
)
def test_invalid_body_returns_error_code(body, expected_code):
    response = ApiClient().post("/auth/start", body, content_type="application/json")

    assert response.json()["code"] == expected_code
