"""The language and time zone that a client reports in its request headers."""

from functools import cache
from typing import NamedTuple
from zoneinfo import available_timezones

from django.utils.translation.trans_real import parse_accept_lang_header
from drf_spectacular.utils import OpenApiParameter
from rest_framework.request import Request

LANGUAGE_TAG_MAX_LENGTH = 100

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


def read_client_locale(request: Request) -> ClientLocale:
    """A malformed or unknown value counts as not reported."""
    weighted_tags = parse_accept_lang_header(request.META.get("HTTP_ACCEPT_LANGUAGE", ""))
    language_tag = weighted_tags[0][0][:LANGUAGE_TAG_MAX_LENGTH] if weighted_tags else ""
    time_zone = request.META.get("HTTP_X_TIME_ZONE", "")
    return ClientLocale(language_tag, time_zone if time_zone in list_time_zone_names() else "")
