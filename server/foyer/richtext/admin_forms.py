from typing import Any

from django import forms
from django.core.files.uploadedfile import UploadedFile
from django_prose_editor.widgets import ProseEditorWidget, prose_editor_base_media
from unfold.widgets import UnfoldAdminImageFieldWidget

from foyer.richtext import markup
from foyer.storage.images import normalize_image
from foyer.storage.signed_images import get_image_url_prefix
from foyer.storage.validators import validate_file_size


class RichTextWidget(ProseEditorWidget):
    """The editor that editor.js configures. It sends images to `upload_url`."""

    def __init__(self, upload_url: str) -> None:
        attributes = {
            "data-upload-url": upload_url,
            "data-image-url-prefix": get_image_url_prefix(),
        }
        super().__init__(attributes, preset="richtext")

    @property
    def media(self) -> forms.Media:
        # django-stubs types `js` as strings only.
        script: Any = forms.Script("richtext/editor.js", type="module")
        return prose_editor_base_media + forms.Media(
            # Naming the library's stylesheet orders ours after it.
            css={"all": ["django_prose_editor/editor.css", "richtext/editor.css"]},
            js=[script],
        )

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
