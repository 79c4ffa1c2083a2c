import secrets

from cryptography.fernet import Fernet

from config.settings.base import *  # noqa: F403
from config.settings.base import DATABASES

SECRET_KEY = secrets.token_urlsafe(50)
MASTER_KEYS = [Fernet.generate_key().decode()]
PUBLIC_URL = "http://testserver"
DEFAULT_FROM_EMAIL = "Foyer <foyer@example.org>"
CELERY_TASK_ALWAYS_EAGER = True
# Without this, every test client indexes all static files.
WHITENOISE_AUTOREFRESH = True

# Concurrency tests open one connection per thread, more than the pool holds.
del DATABASES["default"]["OPTIONS"]["pool"]
