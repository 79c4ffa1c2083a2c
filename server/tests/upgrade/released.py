"""The fixture of release 1.0.0: a club with a row in every table, and a second organisation."""

import json
from datetime import UTC, datetime
from pathlib import Path

FIXTURE_DIRECTORY = Path(__file__).parent / "fixture"
CAPTURED_AT = datetime(2027, 3, 1, 12, tzinfo=UTC)


def read_fixture_json(file_name):
    return json.loads((FIXTURE_DIRECTORY / file_name).read_bytes())


# `access_token` and `refresh_token` are those of maya@example.org.
CREDENTIALS = read_fixture_json("credentials.json")
IDS = read_fixture_json("ids.json")
MIGRATION_HASHES = read_fixture_json("migration_hashes.json")
# What the release answered to `access_token` at CAPTURED_AT.
RESPONSES = read_fixture_json("responses.json")
