"""The administration console at /admin."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any

from csp.constants import NONCE, NONE, SELF, UNSAFE_INLINE

SESSION_COOKIE_AGE = int(timedelta(days=7).total_seconds())
# The CSRF cookie keeps the default path "/", because public pages have forms too.
SESSION_COOKIE_PATH = "/admin"
SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = True
# Unfold's row and detail actions are links, so another site's link must not carry the session.
SESSION_COOKIE_SAMESITE = "Strict"
LOGOUT_REDIRECT_URL = "admin:login"

# Also covers the public pages. console/content_security.py adds what only the console needs.
CONTENT_SECURITY_POLICY: dict[str, Any] = {
    "DIRECTIVES": {
        "default-src": [SELF],
        "script-src": [SELF, NONCE],
        # Unfold, the editor and the tenant's colour use inline styles.
        "style-src": [SELF, UNSAFE_INLINE],
        "img-src": [SELF, "data:"],
        "object-src": [NONE],
        "base-uri": [NONE],
        "form-action": [SELF],
        "frame-ancestors": [NONE],
    }
}

# Dates in lists and read-only fields name their weekday.
FORMAT_MODULE_PATH = "foyer.console.formats"

STATIC_URL = "/static/"
# Serves the files from the installed packages, so a deployment needs no collectstatic step.
WHITENOISE_USE_FINDERS = True

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]


def create_url_callback(static_path: str) -> Callable[[Any], str]:
    """Unfold would try to import a plain string, on every page."""
    return lambda request: STATIC_URL + static_path


UNFOLD = {
    "SITE_TITLE": "Foyer administration",
    "SITE_HEADER": "Foyer administration",
    "SITE_URL": None,
    "SHOW_VIEW_ON_SITE": False,
    "SIDEBAR": {"navigation": "foyer.console.navigation.build_sidebar"},
    "SITE_FAVICONS": [{"rel": "icon", "href": f"{STATIC_URL}public/mark.svg"}],
    "STYLES": [
        create_url_callback("public/palette.css"),
        create_url_callback("console/theme.css"),
        create_url_callback("console/components.css"),
        create_url_callback("console/console.css"),
        create_url_callback("console/lists.css"),
        create_url_callback("console/forms.css"),
    ],
    "COLORS": {"brand": "foyer.console.theme.get_brand_colors"},
}
