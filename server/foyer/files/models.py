from django.core.exceptions import ValidationError
from django.db import models
from django.db.models import F, Func, Q, Value
from django.utils import timezone

from foyer.core.text_search import build_search_indexes, build_search_vector_field
from foyer.tenants.models import AudienceModel

FOLDER_CYCLE_MESSAGE = "A folder can’t be moved inside itself."
# PostgreSQL's parser reads "plan_2027.pdf" as one token unless its separators become spaces.
NAME_WORDS = Func(
    F("name"), Value("._-/"), Value("    "), function="translate", output_field=models.TextField()
)


class Folder(AudienceModel):
    """Its audience also limits every folder and file below it."""

    name = models.CharField(max_length=100)
    parent = models.ForeignKey(
        "self", models.RESTRICT, null=True, blank=True, related_name="children"
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=~Q(parent=F("id")),
                name="folder_is_not_own_parent",
                violation_error_message=FOLDER_CYCLE_MESSAGE,
            )
        ]

    def __str__(self) -> str:
        return self.name

    def clean(self) -> None:
        parent_ids = dict(Folder.objects.values_list("id", "parent_id"))
        ancestor_id = self.parent_id
        while ancestor_id is not None:
            if ancestor_id == self.id:
                raise ValidationError({"parent": FOLDER_CYCLE_MESSAGE})
            ancestor_id = parent_ids.get(ancestor_id)


class FileItem(AudienceModel):
    folder = models.ForeignKey(Folder, models.RESTRICT, null=True, blank=True, related_name="files")
    name = models.CharField(max_length=200)
    mime_type = models.CharField(max_length=150, editable=False)
    size_bytes = models.PositiveBigIntegerField(editable=False)
    storage_key = models.CharField(max_length=100, default="", editable=False)
    # Increases when the content is replaced, which makes the app's offline copy stale.
    version = models.PositiveIntegerField(default=1, editable=False)
    updated_at = models.DateTimeField(default=timezone.now, editable=False)
    title_vector = build_search_vector_field(NAME_WORDS)
    full_vector = build_search_vector_field(NAME_WORDS)

    class Meta:
        verbose_name = "file"
        indexes = [
            models.Index(fields=["folder", "name", "id"], name="file_by_folder"),
            models.Index(
                fields=["tenant", "name", "id"], condition=Q(folder=None), name="file_at_root"
            ),
            *build_search_indexes("file"),
        ]

    def __str__(self) -> str:
        return self.name
