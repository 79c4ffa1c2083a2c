"""The look of public pages and e-mails."""

from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from PIL import ImageColor

from foyer.tenants.models import Tenant

# The WCAG relative luminance at which black and white text have equal contrast.
EQUAL_CONTRAST_LUMINANCE = 0.179


def linearize_channel(value: float) -> float:
    return value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4


def select_text_color(background_color: str) -> str:
    channels = ImageColor.getrgb(background_color)
    red, green, blue = (linearize_channel(channel / 255) for channel in channels)
    luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue
    return "#000000" if luminance > EQUAL_CONTRAST_LUMINANCE else "#FFFFFF"


def list_store_links() -> list[tuple[str, str]]:
    urls_by_label = {"App Store": settings.APP_STORE_URL, "Google Play": settings.GOOGLE_PLAY_URL}
    return [(label, url) for label, url in urls_by_label.items() if url]


def build_branding_context(tenant: Tenant) -> dict[str, Any]:
    """Return the context that public/page.html and public/email.html need."""
    return {
        "tenant": tenant,
        "button_text_color": select_text_color(tenant.primary_color),
        "app_name": settings.APP_NAME,
        "store_links": list_store_links(),
    }


def render_public_page(
    request: HttpRequest, template_name: str, context: dict[str, Any], tenant: Tenant | None = None
) -> HttpResponse:
    """Render a template that extends public/page.html. Without `tenant` it has the app's brand."""
    branding = build_branding_context(tenant or Tenant(name=settings.APP_NAME))
    return render(request, template_name, branding | context)
