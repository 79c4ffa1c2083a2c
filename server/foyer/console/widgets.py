"""Member pickers, and the browser's own date and time pickers."""

import re
from datetime import time
from typing import Any

from django import forms
from django.contrib.admin.widgets import AutocompleteMixin
from django.urls.converters import UUIDConverter


class MemberPickerMixin(AutocompleteMixin):
    placeholder = "Type a name"

    def build_attrs(self, base_attrs: Any, extra_attrs: Any = None) -> dict[str, Any]:
        return super().build_attrs(base_attrs, extra_attrs) | {"data-placeholder": self.placeholder}

    def optgroups(self, name: str, value: Any, attr: Any = None) -> Any:
        """Omit a submitted value that is not an id: the parent's query would raise on it."""
        ids = [text for text in value if re.fullmatch(UUIDConverter.regex, text)]
        return super().optgroups(name, ids, attr)


class MemberSelect(MemberPickerMixin, forms.Select):
    pass


class MemberSelectMultiple(MemberPickerMixin, forms.SelectMultiple):
    pass


class DateWidget(forms.DateInput):
    input_type = "date"

    class Media:
        js = [forms.Script("console/period.js", type="module")]

    def __init__(self, attrs: dict[str, Any] | None = None) -> None:
        super().__init__(attrs, format="%Y-%m-%d")


class TimeWidget(forms.TimeInput):
    """Names the zone in which its value is read."""

    input_type = "time"
    template_name = "console/widgets/time.html"

    def format_value(self, value: Any) -> str | None:
        if not isinstance(value, time):
            return value
        # Omitting stored seconds would make an untouched field count as changed.
        return value.isoformat("seconds" if value.second else "minutes")


class DateTimeWidget(forms.SplitDateTimeWidget):
    template_name = "console/widgets/date_time.html"

    def __init__(self, attrs: dict[str, Any] | None = None) -> None:
        widgets = [DateWidget({"aria-label": "Date"}), TimeWidget({"aria-label": "Time"})]
        forms.MultiWidget.__init__(self, widgets, attrs)
