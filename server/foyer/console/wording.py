"""Replaces those of Django's and Unfold's form texts that speak of values and objects."""

from typing import Any

from django.core.exceptions import ValidationError
from django.forms import BaseForm
from django.http import Http404, HttpRequest, HttpResponse
from unfold.admin import ModelAdmin

# Keyed by error code. Each entry is the start of Django's message and its replacement.
PLAIN_ERRORS = {
    "invalid_choice": ("Select a valid choice", "That choice is no longer available."),
    "max_length": ("Ensure this value", "Use at most %(limit_value)d characters."),
    "max_value": ("Ensure this value", "Enter %(limit_value)s or less."),
    "min_value": ("Ensure this value", "Enter %(limit_value)s or more."),
    "null": ("This field cannot be", "This field is required."),
    "null_characters_not_allowed": ("Null", "This contains a character that can’t be saved."),
}


def reword_error(error: ValidationError) -> None:
    if error.code in PLAIN_ERRORS:
        default_start, message = PLAIN_ERRORS[error.code]
        if error.messages[0].startswith(default_start):
            error.message = message


def reword_form_errors(form: BaseForm) -> None:
    for errors in form.errors.as_data().values():
        for error in errors:
            reword_error(error)


class PlainWordingMixin(ModelAdmin):
    def get_object(self, request: HttpRequest, object_id: str, from_field: Any = None) -> Any:
        """Raise Http404 where Django would quote the missing id in a message."""
        row = super().get_object(request, object_id, from_field)
        if row is None:
            raise Http404
        return row

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        reword_form_errors(context["adminform"].form)
        for inline in context["inline_admin_formsets"]:
            for form in inline.formset:
                reword_form_errors(form)
        return super().render_change_form(request, context, *args, **kwargs)
