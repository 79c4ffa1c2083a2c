from datetime import UTC, date, datetime, timedelta

import pytest
from django.utils.translation import get_language

from foyer.core.locales import ClientLocale, list_time_zone_names
from foyer.tenants.formatting import activate_locale
from foyer.tenants.models import Tenant

STARTS_AT = datetime(2027, 3, 31, 17, tzinfo=UTC)


def format_period(client_locale, ends_at=None, **tenant_values):
    with activate_locale(client_locale, Tenant(**tenant_values)) as formatter:
        # CLDR versions differ in the space before "pm".
        return " ".join(formatter.format_period(STARTS_AT, ends_at).split())


@pytest.mark.parametrize(
    ("language_tag", "expected_text"),
    [
        ("", "Wed 31 Mar, 18:00"),
        ("*", "Wed 31 Mar, 18:00"),
        ("en", "Wed 31 Mar, 18:00"),
        ("en-GB", "Wed 31 Mar, 18:00"),
        ("en-US", "Wed, Mar 31, 6:00 PM"),
        ("en-AU", "Wed 31 Mar, 6:00 pm"),
        ("en-QQ", "Wed 31 Mar, 18:00"),
        ("en-US-u-hc-h23", "Wed, Mar 31, 18:00"),
        ("en-GB-u-hc-h12", "Wed 31 Mar, 6:00 pm"),
    ],
)
def test_format_follows_region_and_hour_cycle(language_tag, expected_text):
    assert format_period(ClientLocale(language_tag, "Europe/London")) == expected_text


@pytest.mark.parametrize(
    ("language_tag", "expected_text"),
    [("pt-BR", "Wed 31 Mar, 18:00"), ("ko-Kore-KR", "Wed 31 Mar, 6:00 pm")],
)
def test_unsupported_language_has_english_words_and_regional_clock(language_tag, expected_text):
    assert format_period(ClientLocale(language_tag, "Europe/London")) == expected_text


def test_supported_language_is_activated():
    with activate_locale(ClientLocale("de-AT"), Tenant()):
        assert get_language() == "de"


def test_unreported_language_is_the_tenants():
    text = format_period(ClientLocale(time_zone="Europe/Berlin"), language="de")

    assert text == "Mi., 31. März, 19:00"


def test_period_past_readers_midnight_names_end_day():
    text = format_period(ClientLocale("en-GB", "Asia/Kolkata"), STARTS_AT + timedelta(hours=2))

    assert text == "Wed 31 Mar, 22:30–Thu 1 Apr, 00:30"


def test_every_tenant_zone_can_be_named():
    texts = [format_period(ClientLocale(), time_zone=name) for name in list_time_zone_names()]

    assert all(text.endswith(" time)") for text in texts)


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
def test_day_is_independent_of_zone(time_zone):
    with activate_locale(ClientLocale("en-GB", time_zone), Tenant()) as formatter:
        assert formatter.format_day(date(2027, 3, 31)) == "Wednesday 31 March"
