"""The language and time zone that a client reports in its request headers."""

from collections.abc import Callable
from functools import cache
from typing import NamedTuple
from zoneinfo import available_timezones

from django.conf import settings
from django.http import HttpRequest, HttpResponseBase
from django.utils import translation
from django.utils.translation.trans_real import parse_accept_lang_header
from drf_spectacular.utils import OpenApiParameter

LANGUAGE_TAG_MAX_LENGTH = 100
FALLBACK_LANGUAGE = "en"

LOCALE_PARAMETERS = [
    OpenApiParameter(
        "Accept-Language",
        str,
        OpenApiParameter.HEADER,
        description="The preferred tag sets the language of text. Its region, or a `-u-hc-h12` "
        "or `-u-hc-h23` extension, sets the clock format.",
    ),
    OpenApiParameter(
        "X-Time-Zone",
        str,
        OpenApiParameter.HEADER,
        description="An IANA name. Without a known one, text uses the tenant's zone and names it.",
    ),
]


class ClientLocale(NamedTuple):
    """An empty string is a value that the client has not reported."""

    language_tag: str = ""
    time_zone: str = ""


@cache
def list_time_zone_names() -> list[str]:
    return sorted(available_timezones() - {"localtime"})


def read_language_tag(request: HttpRequest) -> str:
    """Return the preferred tag of Accept-Language in lower case, or "" if it is malformed."""
    weighted_tags = parse_accept_lang_header(request.META.get("HTTP_ACCEPT_LANGUAGE", ""))
    return weighted_tags[0][0][:LANGUAGE_TAG_MAX_LENGTH] if weighted_tags else ""


def read_client_locale(request: HttpRequest) -> ClientLocale:
    """A malformed or unknown value counts as not reported."""
    language_tag = read_language_tag(request)
    time_zone = request.META.get("HTTP_X_TIME_ZONE", "")
    return ClientLocale(language_tag, time_zone if time_zone in list_time_zone_names() else "")


def select_language(language_tag: str) -> str:
    language = language_tag.partition("-")[0]
    return language if language in dict(settings.LANGUAGES) else FALLBACK_LANGUAGE


def is_console_request(request: HttpRequest) -> bool:
    return request.path_info.startswith("/admin/")


class RequestLanguageMiddleware:
    """Activates the request's preferred language everywhere but in the console.

    Django's LocaleMiddleware would translate the console too, and prefer a cookie to the header.
    """

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        language = select_language(read_language_tag(request))
        if language == FALLBACK_LANGUAGE or is_console_request(request):
            return self.get_response(request)
        with translation.override(language, deactivate=True):
            return self.get_response(request)
