from typing import Any

from django import template
from django.contrib import admin

from foyer.console.effects import describe_effects

register = template.Library()


@register.simple_tag
def get_model_admin(opts: Any) -> admin.ModelAdmin:
    """Django passes `opts`, but not the admin, to its deletion templates."""
    return admin.site.get_model_admin(opts.model)


@register.simple_tag
def describe_deletion(model_admin: Any, row: Any, queryset: Any) -> list[str]:
    """The single view passes `row`, and the bulk view `queryset`."""
    rows = model_admin.model._default_manager.filter(pk=row.pk) if row else queryset
    return describe_effects(model_admin.list_deletion_effects(rows))


@register.simple_tag
def compute_selection_digest(opts: Any, queryset: Any) -> str:
    model_admin: Any = get_model_admin(opts)
    return model_admin.compute_selection_digest(queryset)
