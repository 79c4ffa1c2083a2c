import secrets

from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.core.validators import ProhibitNullCharactersValidator
from django.db import models
from django.db.models import Q
from django.utils import timezone

from foyer.core.text_search import build_search_indexes, build_search_vector_field
from foyer.tenants.fields import EncryptedJsonField
from foyer.tenants.models import AudienceModel, Membership, TenantModel

MAX_FIELD_COUNT = 100
MAX_OPTION_COUNT = 50


def generate_field_key() -> str:
    return f"field_{secrets.token_hex(4)}"


class Form(AudienceModel):
    title = models.CharField(max_length=200)
    description = models.TextField(blank=True, max_length=2000)
    is_open = models.BooleanField("open for answers", default=True)
    title_vector = build_search_vector_field("title")
    full_vector = build_search_vector_field("title", "description")

    class Meta:
        indexes = [
            models.Index(fields=["tenant", "title", "id"], name="form_by_title"),
            *build_search_indexes("form"),
        ]

    def __str__(self) -> str:
        return self.title


class FieldKind(models.TextChoices):
    TEXT = "text"
    NUMBER = "number"
    DATE = "date"
    CHOICE = "choice"
    PHOTO = "photo"
    DOCUMENT = "document"


ATTACHMENT_KINDS = (FieldKind.PHOTO, FieldKind.DOCUMENT)


def validate_options(options: list[str]) -> None:
    if len(options) > MAX_OPTION_COUNT:
        raise ValidationError(f"A choice can have up to {MAX_OPTION_COUNT} options.")
    if len({option.strip() for option in options} - {""}) < len(options):
        raise ValidationError("Each option needs its own text.")
    ProhibitNullCharactersValidator()("".join(options))


class FormField(TenantModel):
    form = models.ForeignKey(Form, models.CASCADE, related_name="fields", db_index=False)
    # Independent of the label, so that a draft keeps its answer when the label is edited.
    key = models.SlugField(default=generate_field_key, db_index=False, editable=False)
    label = models.CharField("question", max_length=200)
    kind = models.CharField(max_length=10, choices=FieldKind.choices, default=FieldKind.TEXT)
    required = models.BooleanField(default=False)
    options = ArrayField(models.CharField(max_length=200), default=list, blank=True)
    position = models.PositiveIntegerField(default=0)

    class Meta:
        verbose_name = "question"
        ordering = ["position", "key"]
        constraints = [
            models.UniqueConstraint(fields=["form", "key"], name="form_field_unique_key"),
            models.CheckConstraint(
                condition=~Q(kind=FieldKind.CHOICE, options=[]),
                name="form_field_choice_has_options",
                violation_error_message="A choice needs at least one option.",
            ),
        ]

    def __str__(self) -> str:
        return self.label

    def validate_field(self, field: models.Field) -> None:
        super().validate_field(field)
        if field.name == "options":
            validate_options(self.options)

    def clean(self) -> None:
        if self.options and self.kind != FieldKind.CHOICE:
            raise ValidationError({"options": "Set the kind to Choice, or clear these options."})


class SubmissionStatus(models.TextChoices):
    """The statuses draft, uploading and failed exist only on the device."""

    SUBMITTED = "submitted"


class Submission(TenantModel):
    form = models.ForeignKey(
        Form, models.SET_NULL, null=True, related_name="submissions", db_index=False
    )
    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="submissions", db_index=False
    )
    # Copied from the form when it is answered, so that editing or deleting it changes neither.
    form_title = models.CharField(max_length=200, default="")
    questions = models.JSONField(default=list)
    # By field key. An attachment's value holds its Upload's id, name, mime_type and size_bytes.
    answers = EncryptedJsonField(default=dict)
    status = models.CharField(
        max_length=10, choices=SubmissionStatus.choices, default=SubmissionStatus.SUBMITTED
    )
    submitted_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(
                fields=["membership", "-submitted_at", "-id"], name="submission_by_member"
            ),
            models.Index(fields=["form", "-submitted_at", "-id"], name="submission_by_form"),
            models.Index(fields=["tenant", "-submitted_at", "-id"], name="submission_by_time"),
        ]

    def __str__(self) -> str:
        return self.form_title
