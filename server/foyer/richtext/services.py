from datetime import datetime, timedelta

from django.apps import apps
from django.db import transaction
from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from foyer.richtext.models import RichTextModel
from foyer.storage.models import StoredImage
from foyer.storage.services import delete_files_on_commit

# The editor uploads an image before its document is saved.
UNUSED_IMAGE_RETENTION = timedelta(days=7)


def build_unused_filter(now: datetime) -> Q:
    """Match the old images that no row of their own tenant refers to. Needs no scope."""
    is_unused = Q(created_at__lt=now - UNUSED_IMAGE_RETENTION)
    for model in apps.get_models():
        references = [
            Q(**{field.name: OuterRef("id")})
            for field in model._meta.fields
            if field.related_model is StoredImage
        ]
        if issubclass(model, RichTextModel):
            references.append(Q(image_ids__contains=[OuterRef("id")]))
        for reference in references:
            rows = model._base_manager.filter(reference, tenant_id=OuterRef("tenant_id"))
            is_unused &= ~Q(Exists(rows))
    return is_unused


@transaction.atomic
def delete_unused_images() -> None:
    images = StoredImage.objects.filter(build_unused_filter(timezone.now()))
    storage_keys_by_id = dict(images.values_list("id", "storage_key"))
    StoredImage.objects.filter(id__in=storage_keys_by_id).delete()
    delete_files_on_commit(storage_keys_by_id.values())
