from typing import Any

from django import forms
from django.core.files.uploadedfile import UploadedFile
from unfold.contrib.forms.widgets import WysiwygWidget
from unfold.widgets import UnfoldAdminImageFieldWidget

from foyer.richtext import markup
from foyer.storage.images import normalize_image
from foyer.storage.validators import validate_file_size


class RichTextWidget(WysiwygWidget):
    """Unfold's Trix editor, extended with images and tables by editor.js."""

    template_name = "richtext/editor.html"

    class Media:
        css = {"all": ["richtext/editor.css"]}
        js = [forms.Script("richtext/editor.js", type="module")]

    def format_value(self, value: str | None) -> str:
        # After a validation error, `value` is the submitted HTML and not yet sanitised.
        return markup.sign_image_sources(markup.sanitize_html(value or ""))


class RichTextField(forms.CharField):
    """Cleans to sanitised HTML, so that the editor's own markup does not count as length."""

    def to_python(self, value: Any) -> str:
        return markup.sanitize_html(super().to_python(value) or "")


class NormalizedImageField(forms.FileField):
    """Cleans an upload to a NormalizedImage."""

    widget = UnfoldAdminImageFieldWidget({"accept": "image/*"})
    default_validators = [validate_file_size]

    def clean(self, data: Any, initial: Any = None) -> Any:
        value = super().clean(data, initial)
        return normalize_image(value) if isinstance(value, UploadedFile) else value


class ImageUploadForm(forms.Form):
    file = NormalizedImageField()
