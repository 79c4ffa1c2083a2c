from types import SimpleNamespace
from typing import Any

from django import forms

from foyer.richtext.admin_forms import NormalizedImageField
from foyer.storage.images import NormalizedImage
from foyer.storage.signed_images import build_signed_image_url


class CoverForm(forms.ModelForm):
    """For a model with `cover_image`. Cleans to `cover` and `should_remove_cover`."""

    cover = NormalizedImageField(
        label="Cover picture", required=False, help_text="Shown twice as wide as it is high."
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if image_id := self.instance.cover_image_id:
            # The widget previews any value that has a `url`.
            self.initial["cover"] = SimpleNamespace(url=build_signed_image_url(image_id))

    def clean_cover(self) -> NormalizedImage | None:
        """Return the new cover. A file field gives False when cleared, else its initial value."""
        value = self.cleaned_data["cover"]
        self.cleaned_data["should_remove_cover"] = value is False
        return value if isinstance(value, NormalizedImage) else None
