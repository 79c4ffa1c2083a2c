from hashlib import sha256

from django.conf import settings

from tests.upgrade.released import MIGRATION_HASHES


def hash_source_file(path):
    # Text mode makes the hash independent of the checkout's line endings.
    return sha256((settings.BASE_DIR / path).read_text(encoding="utf-8").encode()).hexdigest()


def test_released_migration_files_are_unchanged():
    assert {path: hash_source_file(path) for path in MIGRATION_HASHES} == MIGRATION_HASHES
