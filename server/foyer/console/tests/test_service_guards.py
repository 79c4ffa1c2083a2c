"""Every console form writes through a service that refuses all that the form refuses."""

from copy import copy
from unittest.mock import patch

import pytest
from django.core.files import File
from django.db import transaction
from django.forms import FileField
from django.test import RequestFactory

from foyer.console.access import ConsoleAccess
from foyer.console.errors import SERVICE_ERRORS
from foyer.console.tests.crawling import ADMINS, create_row, get_list_url, is_overridden
from foyer.console.tests.form_values import build_valid_fields, encode_value, list_edge_values

WRITE_METHODS = [
    pytest.param(model_admin, method_name, id=f"{model_admin.opts.label}.{method_name}")
    for model_admin in ADMINS.values()
    for method_name in ("create_row", "update_row")
    if is_overridden(model_admin, method_name)
]


def capture_valid_input(client, model_admin, method_name):
    """Submit valid fields, and return the FormInput that would have been written."""
    model = model_admin.model
    path = "add/" if method_name == "create_row" else f"{create_row(model).pk}/change/"
    # The request must not close its files, which the service reads later.
    with (
        patch.object(model_admin, "write_form") as write_form,
        patch("django.http.HttpRequest.close"),
    ):
        response = client.post(get_list_url(model) + path, build_valid_fields(model))
    assert write_form.called, response.context["errors"]
    return write_form.call_args.args[1]


def list_edge_cases(form_input):
    """Return a bound field and a value for each edge value of the form and its inline rows."""
    forms = [form_input.form, *(formset[0] for formset in form_input.formsets)]
    fields = [field for form in forms for field in form.visible_fields()]
    return [(field, value) for field in fields for value in list_edge_values(field.field)]


def is_refused_by_form(field, value):
    form = field.form
    data, files = form.data.copy(), form.files.copy()
    if isinstance(field.field, FileField):
        files[field.html_name] = value
    else:
        for name, items in encode_value(field.html_name, value).items():
            data.setlist(name, items)
    edge_form = type(form)(data, files, prefix=form.prefix, instance=copy(form.instance))
    return not edge_form.is_valid()


def build_service_arguments(form_input, field=None, value=None):
    """Return the `values` and `options` of `form_input`, with `value` for the bound `field`."""
    values, options = form_input.values, form_input.options
    if field is not None:
        if field.form.prefix:
            target = values[field.form.prefix.removesuffix("-0")][0]
        else:
            target = values if field.name in values else options
        # A text area can stand for a list, with one item per line.
        is_line = isinstance(value, str) and isinstance(target[field.name], list)
        target[field.name] = [value] if is_line else value
    for option in options.values():
        if isinstance(option, File):
            option.seek(0)
    return values, options


def is_refused_by_service(model_admin, actor, form_input, field=None, value=None):
    row = form_input.form.instance
    arguments = build_service_arguments(form_input, field, value)
    try:
        with transaction.atomic():
            if row._state.adding:
                model_admin.create_row(actor, *arguments)
            else:
                model_admin.update_row(actor, row.pk, *arguments)
            transaction.set_rollback(True)
    except SERVICE_ERRORS:
        return True
    return False


@pytest.mark.parametrize(("model_admin", "method_name"), WRITE_METHODS)
def test_service_refuses_what_form_refuses(console_client, administrator, model_admin, method_name):
    form_input = capture_valid_input(console_client, model_admin, method_name)
    refused_cases = [case for case in list_edge_cases(form_input) if is_refused_by_form(*case)]

    accepted_cases = [
        f"{field.html_name}={value!r:.40}"
        for field, value in refused_cases
        if not is_refused_by_service(model_admin, administrator, form_input, field, value)
    ]

    assert refused_cases
    assert accepted_cases == []


@pytest.mark.parametrize(("model_admin", "method_name"), WRITE_METHODS)
def test_service_accepts_valid_input(console_client, administrator, model_admin, method_name):
    """Without this, a service that refuses everything would pass the test above."""
    form_input = capture_valid_input(console_client, model_admin, method_name)

    assert not is_refused_by_service(model_admin, administrator, form_input)


@pytest.mark.parametrize(
    ("permission", "method_name"),
    [("add", "create_row"), ("change", "update_row"), ("delete", "delete_model")],
)
def test_every_permitted_write_has_service_method(administrator, permission, method_name):
    request = RequestFactory().get("/admin/")
    request.console_access = ConsoleAccess([administrator], is_operator=True)

    for model_admin in ADMINS.values():
        if model_admin.get_model_perms(request)[permission]:
            assert is_overridden(model_admin, method_name), model_admin


@pytest.mark.parametrize("method_name", ["save_model", "save_formset"])
def test_no_admin_saves_rows_itself(method_name):
    assert [model for model in ADMINS if method_name in vars(type(ADMINS[model]))] == []
