"""What the organiser's views share."""

from typing import Any, TypeVar
from uuid import UUID

from django import forms
from django.contrib import admin
from django.core.exceptions import ValidationError
from django.http import HttpRequest
from django.shortcuts import get_object_or_404
from django.template.response import TemplateResponse

from foyer.console.access import get_organiser
from foyer.organising.audiences.base import Audience

AudienceT = TypeVar("AudienceT", bound=Audience)


def load_audience(request: HttpRequest, audience_type: type[AudienceT], item_id: UUID) -> AudienceT:
    """Raise Http404 unless the signed-in organiser may open the item."""
    actor = get_organiser(request)
    return audience_type(actor, get_object_or_404(audience_type.list_items(actor), id=item_id))


def render_page(
    request: HttpRequest, template_name: str, title: str, context: dict[str, Any]
) -> TemplateResponse:
    page_context = {**admin.site.each_context(request), "title": title, **context}
    return TemplateResponse(request, template_name, page_context)


def read_form(form: forms.Form) -> dict[str, Any]:
    """Return the values of a form that has no fields for the organiser to correct."""
    if not form.is_valid():
        raise ValidationError(form.errors.as_data())
    return form.cleaned_data
