from io import BytesIO

import factory
from factory.django import DjangoModelFactory

from foyer.storage.services import save_file
from foyer.tenants.encryption import get_tenant_cipher
from foyer.tenants.tests.factories import MembershipFactory
from foyer.uploads.models import Upload

UPLOAD_CONTENT = b"%PDF-1.7 receipt for rigger bolts"


class UploadFactory(DjangoModelFactory):
    class Meta:
        model = Upload

    class Params:
        is_photo = factory.Trait(name="photo.jpg", mime_type="image/jpeg")

    membership = factory.SubFactory(MembershipFactory)
    name = "receipt.pdf"
    mime_type = "application/pdf"
    size_bytes = len(UPLOAD_CONTENT)
    storage_key = factory.LazyFunction(
        lambda: save_file(get_tenant_cipher(), BytesIO(UPLOAD_CONTENT))
    )


def get_upload_url(upload):
    return f"http://testserver/uploads/{upload.id}"
