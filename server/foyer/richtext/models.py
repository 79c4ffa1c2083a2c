from typing import Any
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils.text import Truncator

from foyer.core.text_search import build_search_vector_field
from foyer.richtext.markup import extract_text, list_image_ids, sanitize_html
from foyer.tenants.models import AudienceModel

MAX_BODY_LENGTH = 200_000
EXCERPT_LENGTH = 160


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

    def derive_columns(self) -> None:
        """Call this before `bulk_create`, which does not call `save()`."""
        self.body_html = sanitize_html(self.body_html)
        self.body_text = extract_text(self.body_html)
        self.excerpt = Truncator(self.body_text).chars(EXCERPT_LENGTH)
        self.image_ids = self.collect_image_ids()

    def collect_image_ids(self) -> list[UUID]:
        return list_image_ids(self.body_html)
