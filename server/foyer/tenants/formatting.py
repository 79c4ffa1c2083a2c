"""Formats dates, times and lists for one reader."""

import re
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date, datetime, time
from functools import lru_cache
from zoneinfo import ZoneInfo

from babel import Locale, UnknownLocaleError, dates, lists, localedata
from django.utils import translation
from django.utils.translation import gettext as _

from foyer.accounts.models import User
from foyer.accounts.queries import get_latest_client_locale
from foyer.core.locales import ClientLocale, select_language
from foyer.tenants.models import Tenant
from foyer.tenants.queries import list_user_memberships

# CLDR's English without a region is American; Foyer's is British.
DEFAULT_LOCALE_NAMES = {"en": "en_GB"}
REGION_PATTERN = re.compile(r"[a-z]+(?:-[a-z]{4})?-([a-z]{2}|\d{3})\b")
HOUR_CYCLE_PATTERN = re.compile(r"-hc-h(11|12|23|24)\b")


@dataclass(frozen=True)
class Formatter:
    locale: Locale
    uses_24_hour_clock: bool
    zone: ZoneInfo
    should_name_zone: bool

    def format_skeleton(self, skeleton: str, timestamp: datetime) -> str:
        return dates.format_skeleton(skeleton, timestamp, tzinfo=self.zone, locale=self.locale)

    def format_day(self, day: date) -> str:
        """Return "Monday 5 July". A day is the same in every zone."""
        return self.format_skeleton("MMMMEEEEd", datetime.combine(day, time(12), self.zone))

    def format_time(self, timestamp: datetime) -> str:
        return self.format_skeleton("Hm" if self.uses_24_hour_clock else "hm", timestamp)

    def format_day_and_time(self, timestamp: datetime) -> str:
        day_text = self.format_skeleton("MMMEd", timestamp)
        return _("%(day)s, %(time)s") % {"day": day_text, "time": self.format_time(timestamp)}

    # A whole audience reads the same periods. `locale` also determines gettext's language.
    @lru_cache(maxsize=4096)  # noqa: B019
    def format_period(self, starts_at: datetime, ends_at: datetime | None = None) -> str:
        """Return "Mon 5 Jul, 18:00-19:00", with the zone's name unless it is the reader's."""
        text = self.format_day_and_time(starts_at)
        if ends_at is not None:
            start_day = starts_at.astimezone(self.zone).date()
            is_same_day = ends_at.astimezone(self.zone).date() == start_day
            format_end = self.format_time if is_same_day else self.format_day_and_time
            text = f"{text}–{format_end(ends_at)}"
        if not self.should_name_zone:
            return text
        city = dates.get_timezone_location(self.zone, self.locale, return_city=True)
        return _("%(period)s (%(city)s time)") % {"period": text, "city": city}

    def format_list(self, items: Sequence[str]) -> str:
        return lists.format_list(items, locale=self.locale)


def get_region(language_tag: str) -> str:
    match = REGION_PATTERN.match(language_tag)
    return match[1].upper() if match else ""


@lru_cache(maxsize=1024)
def select_locale(language: str, region: str) -> Locale:
    if localedata.exists(f"{language}_{region}"):
        return Locale(language, region)
    return Locale.parse(DEFAULT_LOCALE_NAMES.get(language, language))


@lru_cache(maxsize=1024)
def uses_24_hour_clock(language_tag: str) -> bool:
    """Follow the tag's hour cycle, or else its region, also for an unsupported language."""
    if match := HOUR_CYCLE_PATTERN.search(language_tag):
        return match[1] in {"23", "24"}
    language, region = language_tag.partition("-")[0], get_region(language_tag)
    if not region:
        return True
    locale_name = f"{language}_{region}"
    try:
        # "und" resolves to the region's most common language.
        locale = Locale.parse(locale_name if localedata.exists(locale_name) else f"und_{region}")
    except UnknownLocaleError:
        return True
    return "H" in locale.time_formats["short"].pattern


@contextmanager
def activate_locale(client_locale: ClientLocale, tenant: Tenant) -> Iterator[Formatter]:
    """Set gettext's language and yield a Formatter. `tenant` supplies unreported values."""
    language_tag = client_locale.language_tag.lower() or tenant.language
    language = select_language(language_tag)
    with translation.override(language):
        yield Formatter(
            locale=select_locale(language, get_region(language_tag)),
            uses_24_hour_clock=uses_24_hour_clock(language_tag),
            zone=ZoneInfo(client_locale.time_zone or tenant.time_zone),
            should_name_zone=not client_locale.time_zone,
        )


def activate_user_language(user: User) -> translation.override:
    """Set gettext's language for text about an account, which belongs to no tenant.

    A user who has reported no language gets that of their first tenant.
    """
    language_tag = get_latest_client_locale(user).language_tag
    if not language_tag and (membership := list_user_memberships(user).first()):
        language_tag = membership.tenant.language
    return translation.override(select_language(language_tag))
