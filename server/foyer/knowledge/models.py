from django.core.exceptions import ValidationError
from django.db import models
from django.utils import timezone

from foyer.core.text_search import build_search_indexes
from foyer.richtext.models import RichTextModel
from foyer.tenants.models import Membership, TenantModel


class Category(TenantModel):
    name = models.CharField(max_length=100)
    order = models.IntegerField(default=0, help_text="Lower numbers come first.")

    class Meta:
        verbose_name = "article category"
        verbose_name_plural = "article categories"
        ordering = ["order", "name", "id"]

    def __str__(self) -> str:
        return self.name


class Article(RichTextModel):
    category = models.ForeignKey(Category, models.RESTRICT, related_name="articles", db_index=False)
    updated_at = models.DateTimeField(default=timezone.now, editable=False)
    requires_confirmation = models.BooleanField(
        "must be confirmed",
        default=False,
        help_text="It stays in each member’s Tasks until they tap “I’ve read this”.",
    )
    due_on = models.DateField("confirm by", null=True, blank=True, default=None)
    # Rises when an administrator asks again. Only confirmations of this version count.
    confirmation_version = models.PositiveIntegerField(default=1, editable=False)

    class Meta:
        indexes = [
            models.Index(fields=["category", "title", "id"], name="article_by_category"),
            models.Index(fields=["tenant", "title", "id"], name="article_by_title"),
            # Counts the visible articles of each category without reading their bodies.
            models.Index(
                fields=["tenant", "category"], include=["audience_group_ids"], name="article_counts"
            ),
            models.Index(
                fields=["tenant"],
                condition=models.Q(requires_confirmation=True),
                name="article_to_confirm",
            ),
            *build_search_indexes("article"),
        ]

    def clean(self) -> None:
        if self.due_on and not self.requires_confirmation:
            raise ValidationError({"due_on": "Turn on “Must be confirmed”, or clear this date."})

    def list_pending_memberships(self) -> models.QuerySet[Membership]:
        """Return the members of the audience who have not confirmed the current version."""
        confirmations = self.confirmations.filter(version=self.confirmation_version)
        members = self.list_invited_memberships()
        return members.exclude(id__in=confirmations.values("membership_id"))


class ArticleConfirmation(TenantModel):
    article = models.ForeignKey(Article, models.CASCADE, related_name="confirmations")
    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="article_confirmations", db_index=False
    )
    version = models.PositiveIntegerField(default=1)
    confirmed_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["membership", "article", "version"], name="article_confirmation_unique"
            )
        ]
