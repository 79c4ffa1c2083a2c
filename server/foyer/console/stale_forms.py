"""Refuses a form that was opened before another change to the values that it shows."""

from collections.abc import Callable
from copy import copy
from datetime import date, time
from functools import partial
from typing import Any

import msgspec
from django import forms
from django.core.exceptions import BadRequest
from django.db import models
from django.forms import BoundField, ModelForm
from django.forms.utils import pretty_name
from django.http import Http404, HttpRequest, HttpResponse
from django.utils.html import strip_tags
from django.utils.text import Truncator, capfirst
from unfold.admin import ModelAdmin

from foyer.console.effects import format_day_and_time
from foyer.console.form_versions import MAIN_FORM_KEY, FormVersion, PageForms, PageVersion

VERSION_FIELD = "form_version"
MAX_QUOTED_LENGTH = 120


def format_value(field: forms.Field, value: Any) -> str:
    match value:
        case list():
            return ", ".join(format_value(field, item) for item in value)
        case dict():
            texts = {key: format_value(field, item) or "none" for key, item in value.items()}
            return "; ".join(f"{capfirst(key)}: {text}" for key, text in texts.items())
        case None:
            return ""
        case bool():
            return "on" if value else "off"
        case date():
            return format_day_and_time(value)
        case time():
            return value.isoformat("minutes")
    if isinstance(field, forms.ModelChoiceField):
        return str(field.queryset.filter(pk=value).first() or "")  # type: ignore[union-attr]
    labels = {str(key): label for key, label in getattr(field, "choices", [])}
    return strip_tags(str(labels.get(str(value), value)))


def describe_stored_value(field: BoundField) -> str:
    text = Truncator(format_value(field.field, field.initial)).chars(MAX_QUOTED_LENGTH)
    return f"{field.label} is now “{text}”." if text else f"{field.label} is now empty."


def describe_form_conflicts(form: ModelForm, opened: FormVersion, stored: FormVersion) -> list[str]:
    return [
        describe_stored_value(form[name])
        if name in form.fields
        else f"{pretty_name(name)} can no longer be changed."
        for name in stored | opened
        if opened.get(name) != stored.get(name)
    ]


def describe_conflicts(page: PageForms, opened: PageVersion, stored: PageVersion) -> list[str]:
    conflicts = []
    for key, form in page.map_forms().items():
        row_name = f"{capfirst(form.instance._meta.verbose_name)} “{form.instance}”"
        if key not in opened:
            conflicts.append(f"{row_name} was added.")
            continue
        for conflict in describe_form_conflicts(form, opened[key], stored[key]):
            conflicts.append(conflict if key == MAIN_FORM_KEY else f"{row_name}: {conflict}")
    deleted_keys = opened.keys() - stored.keys()
    for formset in page.formsets:
        if count := sum(key.startswith(f"{formset.prefix}.") for key in deleted_keys):
            plural_name = capfirst(str(formset.model._meta.verbose_name_plural))
            conflicts.append(f"{plural_name} that were removed: {count}.")
    return conflicts


def find_page_forms(response: HttpResponse) -> PageForms:
    context = getattr(response, "context_data", None) or {}
    if "adminform" in context:
        inlines = context["inline_admin_formsets"]
        formsets = [inline.formset for inline in inlines if inline.has_change_permission]
        return PageForms(context["adminform"].form, formsets)
    list_formset = getattr(context.get("cl"), "formset", None)
    return PageForms(None, [] if list_formset is None else [list_formset])


def read_opened_version(request: HttpRequest) -> PageVersion:
    try:
        return msgspec.json.decode(request.POST[VERSION_FIELD], type=PageVersion)
    except msgspec.DecodeError as error:
        raise BadRequest(f"{VERSION_FIELD} is not valid: {error}") from error


def run_versioned_view(view: Callable[[HttpRequest], Any], request: HttpRequest) -> HttpResponse:
    """Put the version in a page, and pass its POST to `view` only while that version is current.

    `run_post_once` holds the tenant's lock, so no other form is saved between check and write.
    """
    is_post = request.method == "POST"
    # A script that posts without opening the page has no version.
    if is_post and VERSION_FIELD not in request.POST:
        return view(request)

    get_request = copy(request)
    get_request.method = "GET"
    current_response = view(get_request)
    page = find_page_forms(current_response)
    stored_version = page.compute_version()
    if not stored_version:
        return view(request) if is_post else current_response

    if is_post:
        opened_version = read_opened_version(request)
        if opened_version == stored_version:
            return view(request)
        conflicts = describe_conflicts(page, opened_version, stored_version)
        current_response.context_data["version_conflicts"] = conflicts
        page.restore_edits(request.POST, opened_version)
    current_response.context_data[VERSION_FIELD] = msgspec.json.encode(stored_version).decode()
    return current_response


class StaleFormMixin(ModelAdmin):
    """Versions every change page and editable list. A form needs nothing of its own for this."""

    def change_view(
        self, request: HttpRequest, object_id: str, form_url: str = "", extra_context: Any = None
    ) -> HttpResponse:
        view = partial(
            super().change_view, object_id=object_id, form_url=form_url, extra_context=extra_context
        )
        try:
            return run_versioned_view(view, request)
        except Http404:
            return self.admin_site.render_unavailable(request, 404, self.read_typed_text(request))

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        view = partial(super().changelist_view, extra_context=extra_context)
        is_action = request.method == "POST" and "_save" not in request.POST
        return view(request) if is_action else run_versioned_view(view, request)

    def read_typed_text(self, request: HttpRequest) -> dict[str, str]:
        """Return the submitted text by label, so that it can be copied after its row is deleted."""
        return {
            str(field.verbose_name): request.POST[field.name]
            for field in self.opts.fields
            if isinstance(field, models.CharField | models.TextField)
            and not field.choices
            and request.POST.get(field.name)
        }
