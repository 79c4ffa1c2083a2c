from typing import Any

from django import forms
from django.core.files.uploadedfile import UploadedFile
from unfold.contrib.forms.widgets import WysiwygWidget
from unfold.widgets import UnfoldAdminImageFieldWidget

from foyer.richtext import markup
from foyer.storage.forms import BoundedFileField
from foyer.storage.images import ImageError, normalize_image
from foyer.storage.models import StoredImage


class RichTextWidget(WysiwygWidget):
    """Unfold's Trix editor, extended with pictures and tables by editor.js."""

    template_name = "richtext/editor.html"

    class Media:
        css = {"all": ["richtext/editor.css"]}
        js = [forms.Script("richtext/editor.js", type="module")]

    def format_value(self, value: str | None) -> str:
        # After a validation error, `value` is the submitted HTML and not yet sanitised.
        return markup.sign_image_sources(markup.sanitize_html(value or ""))


class RichTextField(forms.CharField):
    """Cleans to sanitised HTML. A picture that members could not see is an error."""

    def to_python(self, value: Any) -> str:
        html = markup.sanitize_html(super().to_python(value) or "")
        has_content = markup.extract_text(html) or markup.list_image_sources(html)
        return html if has_content else ""

    def validate(self, value: str) -> None:
        super().validate(value)
        image_ids = set(markup.list_image_ids(value))
        has_unknown_image = StoredImage.objects.filter(id__in=image_ids).count() < len(image_ids)
        if has_unknown_image or None in markup.list_image_sources(value):
            raise forms.ValidationError(
                "A picture in the text comes from another website or wasn’t uploaded. "
                "Save it to your computer and add it with the picture button."
            )


class PictureField(BoundedFileField):
    """Cleans an upload to a NormalizedImage."""

    widget = UnfoldAdminImageFieldWidget({"accept": "image/*"})

    def clean(self, data: Any, initial: Any = None) -> Any:
        value = super().clean(data, initial)
        if not isinstance(value, UploadedFile):
            return value
        try:
            return normalize_image(value)
        except ImageError as error:
            raise forms.ValidationError(error.detail) from error


class PictureUploadForm(forms.Form):
    file = PictureField()
