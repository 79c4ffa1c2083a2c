from typing import Any
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.db import models
from django.utils.text import Truncator

from foyer.core.text_search import build_search_vector_field
from foyer.richtext.markup import extract_text, list_image_ids, list_image_sources, sanitize_html
from foyer.storage.models import StoredImage
from foyer.tenants.models import AudienceModel

MAX_BODY_LENGTH = 200_000
EXCERPT_LENGTH = 160


def validate_body_html(body_html: str) -> None:
    """Require text or an image, and that every image is one of the tenant's StoredImages."""
    sanitized_html = sanitize_html(body_html)
    image_sources = list_image_sources(sanitized_html)
    if not extract_text(sanitized_html) and not image_sources:
        raise ValidationError("This field is required.", code="required")
    image_ids = set(list_image_ids(sanitized_html))
    stored_image_count = StoredImage.objects.filter(id__in=image_ids).count()
    if stored_image_count < len(image_ids) or None in image_sources:
        raise ValidationError(
            "A picture in the text comes from another website or wasn’t uploaded. "
            "Save it to your computer and add it with the picture button."
        )


class RichTextModel(AudienceModel):
    """A titled, searchable document. `save()` sanitises the body and derives the other columns."""

    title = models.CharField(max_length=200)
    body_html = models.TextField("text", max_length=MAX_BODY_LENGTH)
    body_text = models.TextField(default="", editable=False)
    excerpt = models.TextField(default="", editable=False)
    # The StoredImages that the document shows. A periodic job deletes all others.
    image_ids = ArrayField(models.UUIDField(), default=list, editable=False)
    title_vector = build_search_vector_field("title")
    full_vector = build_search_vector_field("title", "body_text")

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.title

    def save(self, *args: Any, **kwargs: Any) -> None:
        self.derive_columns()
        super().save(*args, **kwargs)

    def validate_field(self, field: models.Field) -> None:
        super().validate_field(field)
        if field.name == "body_html":
            validate_body_html(self.body_html)

    def derive_columns(self) -> None:
        """Call this before `bulk_create`, which does not call `save()`."""
        self.body_html = sanitize_html(self.body_html)
        self.body_text = extract_text(self.body_html)
        self.excerpt = Truncator(self.body_text.replace("\n", " ")).chars(EXCERPT_LENGTH)
        self.image_ids = self.collect_image_ids()

    def collect_image_ids(self) -> list[UUID]:
        return list_image_ids(self.body_html)
