from uuid import uuid4

import pytest
from django.core.exceptions import ValidationError

from foyer.forms import services
from foyer.forms.models import MAX_FIELD_COUNT, MAX_OPTION_COUNT
from foyer.forms.tests.factories import FormFactory, FormFieldFactory

pytestmark = pytest.mark.usefixtures("tenant")

TEXT_ROW = {"label": "Which boat?", "kind": "text"}
CHOICE_ROW = {"label": "Usable?", "kind": "choice"}
FORM_VALUES = {"title": "Damage report", "fields": [TEXT_ROW]}
EXCESS_OPTIONS = [str(index) for index in range(MAX_OPTION_COUNT + 1)]
INVALID_FORM_CHANGES = [
    ({"title": ""}, "title"),
    ({"description": "x" * 2001}, "description"),
    ({"audience_group_ids": [uuid4()]}, "audience_group_ids"),
    ({"fields": []}, "from 1 to 100 questions"),
    ({"fields": [TEXT_ROW] * (MAX_FIELD_COUNT + 1)}, "from 1 to 100 questions"),
    ({"fields": [TEXT_ROW, TEXT_ROW | {"label": ""}]}, "fields.1.label"),
    ({"fields": [TEXT_ROW | {"kind": "signature"}]}, "fields.0.kind"),
    ({"fields": [TEXT_ROW | {"options": ["Heron"]}]}, "Set the kind to Choice"),
    ({"fields": [CHOICE_ROW]}, "at least one option"),
    ({"fields": [CHOICE_ROW | {"options": ["Yes", "Yes"]}]}, "its own text"),
    ({"fields": [CHOICE_ROW | {"options": ["Yes", " "]}]}, "its own text"),
    ({"fields": [CHOICE_ROW | {"options": ["a\x00b"]}]}, "Null characters"),
    ({"fields": [CHOICE_ROW | {"options": EXCESS_OPTIONS}]}, "up to 50 options"),
]


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_FORM_CHANGES)
def test_create_form_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.create_form(FORM_VALUES | changes)


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_FORM_CHANGES)
def test_update_form_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.update_form(FormFactory().id, changes)


def test_update_form_without_fields_keeps_them():
    field = FormFieldFactory()

    services.update_form(field.form_id, {"is_open": False})

    assert field.form.fields.get() == field
