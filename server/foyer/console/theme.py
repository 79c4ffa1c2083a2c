from django.http import HttpRequest

from foyer.console.access import get_access
from foyer.tenants.branding import select_text_color
from foyer.tenants.models import Tenant


def get_brand_colors(request: HttpRequest) -> dict[str, str]:
    """Unfold writes these as CSS variables, from which theme.css derives every colour."""
    organiser = get_access(request).organiser
    color = (organiser.tenant if organiser else Tenant()).primary_color
    return {"fill": color, "text": select_text_color(color)}
