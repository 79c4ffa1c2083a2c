"""Settings for `makemigrations --check`, which otherwise connects to the development database."""

from dev.settings import *  # noqa: F403

DATABASES = {}
