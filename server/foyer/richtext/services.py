from datetime import timedelta

from django.apps import apps
from django.db import transaction
from django.db.models import Func
from django.utils import timezone

from foyer.richtext.models import RichTextModel
from foyer.storage.models import StoredImage
from foyer.storage.services import delete_files_on_commit

# The editor uploads an image before its document is saved.
UNUSED_IMAGE_RETENTION = timedelta(days=7)


@transaction.atomic
def delete_unused_images() -> None:
    images = StoredImage.objects.filter(created_at__lt=timezone.now() - UNUSED_IMAGE_RETENTION)
    for model in apps.get_models():
        if issubclass(model, RichTextModel):
            used_image_ids = model.objects.values(image_id=Func("image_ids", function="unnest"))
            images = images.exclude(id__in=used_image_ids)
        for field in model._meta.fields:
            if field.related_model is StoredImage:
                rows = model._default_manager.exclude(**{field.name: None})
                images = images.exclude(id__in=rows.values(field.name))
    storage_keys_by_id = dict(images.values_list("id", "storage_key"))
    StoredImage.objects.filter(id__in=storage_keys_by_id).delete()
    delete_files_on_commit(storage_keys_by_id.values())
