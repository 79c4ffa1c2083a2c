"""Development settings: no Redis, inline jobs, and mail to the terminal and the dev mailbox."""

import base64
from urllib.parse import urlsplit

from config.settings.base import *  # noqa: F403
from config.settings.base import CONTENT_SECURITY_POLICY, INSTALLED_APPS, MIDDLEWARE, env
from dev.worker import enqueue_job

DEBUG = True
SECRET_KEY = "development-only-secret-key-that-protects-demo-data"
MASTER_KEYS = [base64.urlsafe_b64encode(b"development-only-master-key-0001").decode()]
PUBLIC_URL = env.str("PUBLIC_URL", default="http://127.0.0.1:8000")
ALLOWED_HOSTS = ["localhost", "127.0.0.1", urlsplit(PUBLIC_URL).hostname]
SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = False
# Image URLs start with PUBLIC_URL, whichever of ALLOWED_HOSTS serves the page.
CONTENT_SECURITY_POLICY["DIRECTIVES"]["img-src"].append(PUBLIC_URL)

ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]

# The browser preview is served from another loopback port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_EXPOSE_HEADERS = ["retry-after"]
CORS_ALLOW_HEADERS = [
    "accept-language",
    "authorization",
    "content-type",
    "x-tenant-id",
    "x-time-zone",
]

EMAIL_BACKEND = "dev.mailbox.MailboxBackend"
DEFAULT_FROM_EMAIL = "Foyer <foyer@example.org>"
CELERY_TASK_ALWAYS_EAGER = True
# Inline, an import's request would last until all of its invitations are sent.
CELERY_TASK_ANNOTATIONS = {"foyer.delivery.jobs.send_outgoing_mail": {"apply_async": enqueue_job}}
