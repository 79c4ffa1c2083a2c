"""Production settings. A missing secret or address raises ImproperlyConfigured at start."""

import ssl
from urllib.parse import urlsplit

import redis
from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *  # noqa: F403
from config.settings.base import REST_FRAMEWORK, env
from foyer.tenants.master_key import build_master_cipher

MIN_SECRET_KEY_LENGTH = 50


def get_required_variable(name: str) -> str:
    value = env.str(name, default="")
    if not value:
        raise ImproperlyConfigured(
            f"Set the {name} environment variable; see .env.example. "
            "For development, set DJANGO_SETTINGS_MODULE=dev.settings instead."
        )
    return value


SECRET_KEY = get_required_variable("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY needs at least {MIN_SECRET_KEY_LENGTH} characters.")

MASTER_KEYS = get_required_variable("MASTER_KEYS").split(",")
try:
    build_master_cipher(MASTER_KEYS)
except ValueError:
    raise ImproperlyConfigured("MASTER_KEYS must list Base64 keys of 32 bytes.") from None

PUBLIC_URL = get_required_variable("PUBLIC_URL").rstrip("/")
if not PUBLIC_URL.startswith("https://"):
    raise ImproperlyConfigured(f"PUBLIC_URL={PUBLIC_URL} must start with https://.")

DATABASE_URL = get_required_variable("DATABASE_URL")
REDIS_URL = get_required_variable("REDIS_URL")
DEFAULT_FROM_EMAIL = get_required_variable("DEFAULT_FROM_EMAIL")
vars().update(env.email_url_config(get_required_variable("EMAIL_URL")))

ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]
CSRF_COOKIE_SECURE = True
SESSION_COOKIE_SECURE = True
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health(/ready)?$"]
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
REST_FRAMEWORK["NUM_PROXIES"] = env.int("PROXY_COUNT", default=1)

CELERY_BROKER_URL = REDIS_URL
if urlsplit(REDIS_URL).scheme == "rediss":
    # Without options, Celery accepts any certificate.
    CELERY_BROKER_USE_SSL = {"ssl_cert_reqs": ssl.CERT_REQUIRED, "ssl_check_hostname": True}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [
                {
                    "address": REDIS_URL,
                    # redis-py's default socket_timeout disconnects idle subscribers.
                    "socket_timeout": None,
                    "socket_connect_timeout": 1,
                    # With no socket open, nothing reads the connection or notices that Redis
                    # restarted. These two test and replace it before the next subscription.
                    "health_check_interval": 1,
                    "retry_on_error": [redis.ConnectionError],
                }
            ]
        },
    }
}

# Warnings and errors go to standard error. Request bodies and headers are never logged.
LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "filters": {"redact_tokens": {"()": "foyer.core.log_filters.SignedUrlFilter"}},
    "handlers": {
        "stderr": {
            "class": "logging.StreamHandler",
            "formatter": "plain",
            "filters": ["redact_tokens"],
        }
    },
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"django.request": {"level": "ERROR"}},
}
