from uuid import UUID

from django.db import models
from django.utils import timezone

from foyer.core.text_search import build_search_indexes
from foyer.richtext.models import RichTextModel
from foyer.storage.models import StoredImage
from foyer.tenants.models import Membership, TenantModel


class Post(RichTextModel):
    published_at = models.DateTimeField(default=timezone.now)
    cover_image = models.ForeignKey(
        StoredImage, models.SET_NULL, null=True, blank=True, editable=False, related_name="+"
    )
    is_urgent = models.BooleanField("urgent", default=False)
    # True from saving with a future date until the periodic job has announced the post.
    is_scheduled = models.BooleanField(default=False, editable=False)
    is_notification_pending = models.BooleanField(default=False, editable=False)

    class Meta:
        verbose_name = "news post"
        indexes = [
            models.Index(
                fields=["tenant", "-published_at", "-id"],
                include=["audience_group_ids"],
                name="post_by_publication",
            ),
            models.Index(
                fields=["tenant"], condition=models.Q(is_scheduled=True), name="post_scheduled"
            ),
            *build_search_indexes("post"),
        ]

    def collect_image_ids(self) -> list[UUID]:
        cover_image_ids = [self.cover_image_id] if self.cover_image_id else []
        return [*cover_image_ids, *super().collect_image_ids()]


class PostRead(TenantModel):
    post = models.ForeignKey(Post, models.CASCADE, related_name="reads")
    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="post_reads", db_index=False
    )
    read_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["membership", "post"], name="post_read_unique")
        ]
