from django.db import models
from django.utils import timezone

from foyer.core.text_search import build_search_indexes
from foyer.richtext.models import RichTextModel
from foyer.tenants.models import TenantModel


class Category(TenantModel):
    name = models.CharField(max_length=100)
    order = models.IntegerField(default=0, help_text="Lower numbers come first.")

    class Meta:
        verbose_name_plural = "categories"
        ordering = ["order", "name", "id"]

    def __str__(self) -> str:
        return self.name


class Article(RichTextModel):
    category = models.ForeignKey(Category, models.RESTRICT, related_name="articles", db_index=False)
    updated_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        indexes = [
            models.Index(fields=["category", "title", "id"], name="article_by_category"),
            # Counts the visible articles of each category without reading their bodies.
            models.Index(
                fields=["tenant", "category"], include=["audience_group_ids"], name="article_counts"
            ),
            *build_search_indexes("article"),
        ]
