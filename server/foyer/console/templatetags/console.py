from typing import Any

from django import template
from django.contrib import admin

register = template.Library()


@register.simple_tag
def get_model_admin(opts: Any) -> admin.ModelAdmin:
    """Django passes `opts`, but not the admin, to its deletion templates."""
    return admin.site.get_model_admin(opts.model)
