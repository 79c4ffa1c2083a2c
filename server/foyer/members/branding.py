from typing import Any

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


def build_branding_context(tenant: Tenant) -> dict[str, Any]:
    """Return the context that members/branded_page.html needs."""
    return {"tenant": tenant, "button_text_color": select_text_color(tenant.primary_color)}
