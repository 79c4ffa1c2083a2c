from django.db import models
from django.utils import timezone

from foyer.tenants.models import TenantModel


class StoredImage(TenantModel):
    """A JPEG that an administrator published: a cover, or an image in rich text."""

    storage_key = models.CharField(max_length=100)
    width = models.PositiveIntegerField()
    height = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now)
