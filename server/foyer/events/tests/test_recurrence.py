from datetime import date

import pytest
from django.core.exceptions import ValidationError

from foyer.events.recurrence import Repetition, build_recurrence, list_series_days

FIRST_TUESDAY = date(2040, 3, 6)
END_OF_MARCH = date(2040, 3, 31)
END_OF_MAY = date(2040, 5, 31)


def list_days(repetition, first_day=FIRST_TUESDAY):
    days = list_series_days(repetition, build_recurrence(repetition, first_day), first_day)
    return [f"{day.day} {day:%b}" for day in days]


def test_weekly_on_chosen_weekdays():
    repetition = Repetition("weekly", date(2040, 3, 15), weekdays=[2, 4])

    assert list_days(repetition) == ["6 Mar", "8 Mar", "13 Mar", "15 Mar"]


def test_every_two_weeks():
    assert list_days(Repetition("every_2_weeks", END_OF_MARCH)) == ["6 Mar", "20 Mar"]


def test_monthly_keeps_week_of_month():
    assert list_days(Repetition("monthly", END_OF_MAY)) == ["6 Mar", "3 Apr", "1 May"]


def test_monthly_on_last_weekday():
    days = list_days(Repetition("monthly_last", END_OF_MAY), date(2040, 3, 27))

    assert days == ["27 Mar", "24 Apr", "29 May"]


@pytest.mark.parametrize(
    "text",
    [
        "13/03/2040\r\n20/3/40\r\n",
        "2040-03-13, 2040-03-20",
        "2040-03-10 to 2040-03-25",
        "2040-03-10 - 2040-03-25",
        "10/03/2040–25/03/2040",
    ],
)
def test_skipped_days_are_omitted(text):
    assert list_days(Repetition("weekly", END_OF_MARCH, skipped_days=text)) == ["6 Mar", "27 Mar"]


@pytest.mark.parametrize(
    ("repetition", "expected_message"),
    [
        (Repetition("weekly"), "Choose a day after"),
        (Repetition("weekly", END_OF_MARCH, weekdays=[4]), "The first date is a Tuesday"),
        (Repetition("monthly_last", END_OF_MAY), "isn’t the last Tuesday"),
        (Repetition("weekly", END_OF_MARCH, skipped_days="13/3"), "isn’t a date"),
        (Repetition("weekly", END_OF_MARCH, skipped_days="2040-03-14"), "doesn’t take place"),
        (Repetition("weekly", END_OF_MARCH, skipped_days="2040-03-06"), "The first date can’t"),
        (Repetition("weekly", date(2042, 1, 1), weekdays=range(1, 8)), "up to 366"),
    ],
)
def test_invalid_repetition_names_cause(repetition, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        list_days(repetition)
