from datetime import timedelta

from django.db import models
from django.db.models import Q
from django.utils import timezone

from foyer.storage.images import IMAGE_MIME_TYPE
from foyer.tenants.fields import EncryptedTextField
from foyer.tenants.models import Membership, TenantModel

MAX_UPLOAD_BYTES = 20 * 1024 * 1024
UNATTACHED_LIFETIME = timedelta(days=7)


class Upload(TenantModel):
    """A member's file, encrypted under the tenant's key. Delete through `delete_uploads`."""

    membership = models.ForeignKey(Membership, models.CASCADE, related_name="uploads")
    name = EncryptedTextField()
    mime_type = models.CharField(max_length=255)
    size_bytes = models.PositiveIntegerField()
    storage_key = models.CharField(max_length=255)
    created_at = models.DateTimeField(default=timezone.now)
    # The id of the record that the file was sent with. Those records live in higher layers.
    parent_id = models.UUIDField(null=True, blank=True, db_index=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["tenant", "created_at"],
                condition=Q(parent_id=None),
                name="upload_unattached",
            )
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def is_image(self) -> bool:
        return self.mime_type == IMAGE_MIME_TYPE
