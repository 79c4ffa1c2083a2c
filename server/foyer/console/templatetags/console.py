from typing import Any

from django import template
from django.contrib import admin
from django.utils.html import format_html

from foyer.accounts.models import User
from foyer.accounts.names import abbreviate_name
from foyer.console.effects import describe_effects
from foyer.tenants.models import Membership

# The app's Avatar chooses among the same hues in the same way.
AVATAR_HUES = [25, 55, 85, 150, 205, 250, 290, 320]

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


@register.simple_tag
def render_icon(name: str, class_name: str = "") -> str:
    """`name` is that of a Material Symbol."""
    html = '<span class="material-symbols-outlined {}" aria-hidden="true">{}</span>'
    return format_html(html, class_name, name)


@register.simple_tag
def render_avatar(person: Membership | User) -> str:
    hue = AVATAR_HUES[sum(map(ord, str(person.id))) % len(AVATAR_HUES)]
    initials = "".join(word[0] for word in abbreviate_name(str(person)).split())
    html = '<span class="console-avatar" style="--hue: {}" aria-hidden="true">{}</span>'
    return format_html(html, hue, initials.upper())
