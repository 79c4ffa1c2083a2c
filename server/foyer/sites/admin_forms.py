import re
from typing import Any

from django import forms
from unfold.widgets import UnfoldAdminTextInputWidget

NUMBER_PATTERN = r"([-+]?\d{1,3}[.,]\d+)°?"
# "51.4662, -0.9781", "(51,4662; -0,9781)" and "51.4662° N, 0.9781° W", as maps apps copy them.
PAIR_PATTERN = re.compile(rf"\(?{NUMBER_PATTERN} ?([NS]?)[,; ] ?{NUMBER_PATTERN} ?([EW]?)\)?")


def format_coordinate(number: str, hemisphere: str) -> str:
    sign = "-" if hemisphere in {"S", "W"} else ""
    return sign + number.replace(",", ".")


def split_coordinates(text: str) -> tuple[str, str] | None:
    """Return the latitude and the longitude if `text` holds both."""
    match = PAIR_PATTERN.fullmatch(" ".join(text.replace("\N{MINUS SIGN}", "-").split()))
    if match is None:
        return None
    return format_coordinate(match[1], match[2]), format_coordinate(match[3], match[4])


class SiteForm(forms.ModelForm):
    """Either coordinate field accepts a pasted pair."""

    class Meta:
        widgets = {"lat": UnfoldAdminTextInputWidget, "lng": UnfoldAdminTextInputWidget}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for name in ("lat", "lng"):
            if pair := split_coordinates(self.data.get(name, "")):
                self.data = dict(self.data.items(), lat=pair[0], lng=pair[1])
