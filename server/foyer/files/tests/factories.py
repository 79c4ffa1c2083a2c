import factory
from factory.django import DjangoModelFactory

from foyer.files.models import FileItem, Folder
from foyer.storage.tests.factories import save_content


class FolderFactory(DjangoModelFactory):
    class Meta:
        model = Folder

    name = factory.Sequence(lambda index: f"Folder {index}")


class FileItemFactory(DjangoModelFactory):
    class Meta:
        model = FileItem

    class Params:
        content = b"%PDF-1.4 content"

    name = factory.Sequence(lambda index: f"File {index}.pdf")
    mime_type = "application/pdf"
    size_bytes = factory.LazyAttribute(lambda file_item: len(file_item.content))
    storage_key = factory.LazyAttribute(save_content)
