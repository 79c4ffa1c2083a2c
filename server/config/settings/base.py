"""Settings shared by production, development and tests."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ

from config.settings.console import *  # noqa: F403
from config.settings.notifications import *  # noqa: F403
from config.settings.public import *  # noqa: F403
from config.settings.schedule import *  # noqa: F403
from config.settings.storage import *  # noqa: F403

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parents[2]

FOYER_APPS = sorted(f"foyer.{path.parent.name}" for path in BASE_DIR.glob("foyer/*/__init__.py"))
INSTALLED_APPS = [
    # Templates resolve in this order: the console overrides Unfold, which overrides the admin.
    "foyer.console",
    "unfold.apps.BasicAppConfig",
    "unfold.contrib.filters",
    "unfold.contrib.forms",
    "foyer.console.apps.ConsoleAdminConfig",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "django_prose_editor",
    "rest_framework",
    "drf_spectacular",
    *(name for name in FOYER_APPS if name != "foyer.console"),
]

MIDDLEWARE = [
    "foyer.core.middleware.DrainBodyMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "foyer.core.middleware.NoStoreMiddleware",
    "foyer.core.locales.RequestLanguageMiddleware",
    "foyer.console.content_security.ContentSecurityPolicyMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "foyer.console.middleware.OrganiserScopeMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
CSRF_FAILURE_VIEW = "foyer.tenants.error_pages.render_csrf_failure"
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
# The console's language.
LANGUAGE_CODE = "en-gb"
# Members read these languages. Each but English needs a catalogue in LOCALE_PATHS.
LANGUAGES = [("en", "English"), ("de", "German"), ("fr", "French"), ("es", "Spanish")]
LOCALE_PATHS = [BASE_DIR / "locale"]
TIME_ZONE = "UTC"

DATABASES = {"default": env.db("DATABASE_URL", default="postgres:///foyer_dev")}
DATABASES["default"]["ENGINE"] = "foyer.core.postgresql"
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=8),
    "timeout": 10,
    # The delay between attempts doubles until this time, and requests fail until the next one.
    "reconnect_timeout": 5,
}
# JIT compilation of a query with many expressions takes far longer than running it. The default
# random_page_cost assumes spinning disks, and scans all members to join a page's few.
DATABASES["default"]["OPTIONS"].setdefault("options", "-c jit=off -c random_page_cost=1.1")

# Holds each process's request counts; the least recently used are evicted.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "OPTIONS": {"MAX_ENTRIES": 10_000},
    }
}
REQUESTS_PER_MINUTE = env.int("REQUESTS_PER_MINUTE", default=600)

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media"))
EMAIL_TIMEOUT = 10
APP_URL_SCHEME = env.str("APP_URL_SCHEME", default="foyer")

CHANNEL_LAYERS: dict[str, Any] = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_IGNORE_RESULT = True
# Without this, a worker closes its connection pool after every job.
CELERY_DB_REUSE_MAX = 1000

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["foyer.accounts.authentication.AccessTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["foyer.core.parsers.StrictJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["foyer.core.renderers.StructRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "foyer.core.renderers.SingleRendererNegotiation",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["foyer.core.throttling.AccountRateThrottle"],
    "EXCEPTION_HANDLER": "foyer.core.exception_handling.handle_api_exception",
    "NON_FIELD_ERRORS_KEY": "nonFieldErrors",
    "NUM_PROXIES": 0,
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(hours=1),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Foyer API",
    "VERSION": "1.2.0",
    "OAS_VERSION": "3.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "GET_LIB_DOC_EXCLUDES": "foyer.tenants.openapi.list_undocumented_base_classes",
    "POSTPROCESSING_HOOKS": [
        "foyer.core.openapi.add_error_responses",
        "foyer.notifications.openapi.add_frame_schemas",
    ],
}
