"""A date at either end of Python's range is refused by every console form and list filter."""

from datetime import datetime

import pytest
from django import forms
from django.db import models

from foyer.console.tests.crawling import ADMINS, TENANT_ADMIN_MODELS, get_list_url, list_models_with
from foyer.console.tests.form_values import build_valid_fields

pytestmark = pytest.mark.usefixtures("without_sidebar")


@pytest.fixture(
    params=[("9999-12-31", "23:30", "Pacific/Honolulu"), ("0001-01-01", "00:30", "Asia/Tokyo")]
)
def extreme_time(request, tenant):
    """A local day and time that cannot be converted to UTC."""
    day, time, tenant.time_zone = request.param
    tenant.save()
    return day, time


def build_date_fields(form_class, day, time):
    fields = {}
    for name, field in form_class.base_fields.items():
        if isinstance(field, forms.SplitDateTimeField):
            fields |= {f"{name}_0": day, f"{name}_1": time}
        elif isinstance(field, forms.DateField):
            fields[name] = day
        elif isinstance(field, forms.TimeField):
            fields[name] = time
    return fields


def test_form_shows_error(console_client, console_request, extreme_time):
    day, time = extreme_time

    for model in list_models_with("create_row"):
        fields = build_date_fields(ADMINS[model].get_form(console_request), day, time)
        if day in fields.values():
            url = f"{get_list_url(model)}add/"
            response = console_client.post(url, build_valid_fields(model) | fields)
            assert "Choose a year from 1900 to 2200." in response.text, model


def test_list_filter_is_no_server_error(console_client, tenant, extreme_time):
    day, time = extreme_time
    # The filter's own links carry the UTC offset.
    timestamp = datetime.fromisoformat(f"{day} {time}").replace(tzinfo=tenant.zone_info)

    for model in TENANT_ADMIN_MODELS:
        for field in model._meta.fields:
            if isinstance(field, models.DateTimeField) and field.name in ADMINS[model].list_filter:
                query = {f"{field.name}__gte": timestamp}
                assert console_client.get(get_list_url(model), query).status_code < 500
