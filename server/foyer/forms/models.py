import secrets
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.core.validators import ProhibitNullCharactersValidator
from django.db import models
from django.db.models import Q
from django.utils import timezone

from foyer.core.text_search import build_search_indexes, build_search_vector_field
from foyer.tenants.fields import EncryptedJsonField, EncryptedTextField
from foyer.tenants.models import AudienceModel, Membership, TenantModel
from foyer.tenants.queries import list_active_administrators

MAX_FIELD_COUNT = 100
MAX_OPTION_COUNT = 50


def generate_field_key() -> str:
    return f"field_{secrets.token_hex(4)}"


class Form(AudienceModel):
    title = models.CharField(max_length=200)
    description = models.TextField(blank=True, max_length=2000)
    is_open = models.BooleanField("open for answers", default=True)
    due_on = models.DateField(
        "due date",
        null=True,
        blank=True,
        default=None,
        help_text="With a date, the form stays in each member’s Tasks until they have sent it.",
    )
    requires_decision = models.BooleanField(
        "ask for a decision",
        default=False,
        help_text="Each submission waits to be approved, declined or sent back.",
    )
    # Membership ids. Those who are no longer active administrators are ignored.
    reviewer_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    title_vector = build_search_vector_field("title")
    full_vector = build_search_vector_field("title", "description")

    class Meta:
        indexes = [
            models.Index(fields=["tenant", "title", "id"], name="form_by_title"),
            models.Index(fields=["tenant"], condition=Q(due_on__isnull=False), name="form_due"),
            *build_search_indexes("form"),
        ]

    def __str__(self) -> str:
        return self.title

    @property
    def is_due(self) -> bool:
        return self.is_open and self.due_on is not None

    def list_pending_memberships(self) -> models.QuerySet[Membership]:
        """Return the members of the audience who have not submitted the form."""
        members = self.list_invited_memberships()
        return members.exclude(id__in=self.submissions.values("membership_id"))

    def validate_field(self, field: models.Field) -> None:
        super().validate_field(field)
        if field.name == "reviewer_ids":
            reviewers = list_active_administrators().filter(id__in=self.reviewer_ids)
            if reviewers.count() < len(self.reviewer_ids):
                raise ValidationError("Choose only administrators who have joined.")


class FieldKind(models.TextChoices):
    TEXT = "text"
    NUMBER = "number"
    DATE = "date"
    CHOICE = "choice"
    PHOTO = "photo"
    DOCUMENT = "document"


class FieldFormat(models.TextChoices):
    LONG_TEXT = "long_text", "Long text"
    AMOUNT = "amount", "Amount"
    CHECKBOX = "checkbox", "Tick box"
    MULTIPLE = "multiple", "Several choices"


KIND_BY_FORMAT: dict[str, FieldKind] = {
    FieldFormat.LONG_TEXT: FieldKind.TEXT,
    FieldFormat.AMOUNT: FieldKind.NUMBER,
    FieldFormat.CHECKBOX: FieldKind.CHOICE,
    FieldFormat.MULTIPLE: FieldKind.CHOICE,
}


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
    format = models.CharField(max_length=10, choices=FieldFormat.choices, blank=True, default="")
    required = models.BooleanField(default=False)
    options = ArrayField(models.CharField(max_length=200), default=list, blank=True)
    position = models.PositiveIntegerField(default=0)

    class Meta:
        verbose_name = "question"
        ordering = ["position", "key"]
        constraints = [
            models.UniqueConstraint(fields=["form", "key"], name="form_field_unique_key"),
            models.CheckConstraint(
                condition=~Q(kind=FieldKind.CHOICE, options=[]) | Q(format=FieldFormat.CHECKBOX),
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
        if self.format and KIND_BY_FORMAT.get(self.format) != self.kind:
            raise ValidationError({"kind": "This kind of question has no such format."})
        if self.options and (self.kind != FieldKind.CHOICE or self.format == FieldFormat.CHECKBOX):
            raise ValidationError({"options": "Set the kind to Choice, or clear these options."})


class SubmissionStatus(models.TextChoices):
    """The statuses draft, uploading and failed exist only on the device."""

    SUBMITTED = "submitted"


class Decision(models.TextChoices):
    PENDING = "pending", "Waiting"
    APPROVED = "approved"
    DECLINED = "declined"
    SENT_BACK = "sent_back", "Sent back"


OPEN_DECISIONS = (Decision.PENDING, Decision.SENT_BACK)
FINAL_DECISIONS = (Decision.APPROVED, Decision.DECLINED)


class SubmissionContent(TenantModel):
    """What one version of a submission holds."""

    # Copied from the form when it is answered, so that editing or deleting it changes nothing.
    # Each has a key, a label, a kind and, only if the field has one, a format.
    questions = models.JSONField(default=list)
    # By field key. An attachment's value holds its Upload's id, name, mime_type and size_bytes.
    answers = EncryptedJsonField(default=dict)
    submitted_at = models.DateTimeField(default=timezone.now)
    # Empty when the form asked for no decision.
    decision = models.CharField(max_length=10, choices=Decision.choices, blank=True, default="")
    decision_note = EncryptedTextField("note", max_length=2000, blank=True, default="")
    decided_by = models.ForeignKey(
        Membership, models.SET_NULL, null=True, editable=False, related_name="+"
    )
    decided_at = models.DateTimeField(null=True, editable=False)

    class Meta:
        abstract = True


class Submission(SubmissionContent):
    """Holds the latest version. Delete through `delete_submission`."""

    form = models.ForeignKey(
        Form, models.SET_NULL, null=True, related_name="submissions", db_index=False
    )
    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="submissions", db_index=False
    )
    # Set if a guardian sent it for `membership`. Only the sender reads the answers in the app.
    guardian = models.ForeignKey(
        Membership, models.CASCADE, null=True, default=None, editable=False, related_name="+"
    )
    form_title = models.CharField(max_length=200, default="")
    status = models.CharField(
        max_length=10, choices=SubmissionStatus.choices, default=SubmissionStatus.SUBMITTED
    )
    # The `revision` of the request that wrote this version, and a digest of its `answers`.
    revision = models.PositiveIntegerField(default=1, editable=False)
    answers_digest = EncryptedTextField(blank=True, default="", editable=False)

    class Meta:
        indexes = [
            models.Index(
                fields=["membership", "-submitted_at", "-id"], name="submission_by_member"
            ),
            models.Index(fields=["form", "-submitted_at", "-id"], name="submission_by_form"),
            models.Index(fields=["tenant", "-submitted_at", "-id"], name="submission_by_time"),
            models.Index(
                fields=["tenant", "-submitted_at", "-id"],
                condition=Q(decision=Decision.PENDING),
                name="submission_pending",
            ),
        ]

    def __str__(self) -> str:
        return self.form_title

    @property
    def sender(self) -> Membership:
        return self.guardian or self.membership

    @property
    def sender_id(self) -> UUID:
        return self.guardian_id or self.membership_id

    def clean(self) -> None:
        if self.decision != Decision.SENT_BACK:
            return
        if self.form_id is None:
            raise ValidationError({"decision": "The form was deleted, so this can’t be corrected."})
        if not self.decision_note.strip():
            raise ValidationError({"decision_note": "Say what needs correcting."})


class SubmissionVersion(SubmissionContent):
    """A version that the member has replaced."""

    submission = models.ForeignKey(Submission, models.CASCADE, related_name="earlier_versions")

    class Meta:
        ordering = ["-submitted_at"]

    def __str__(self) -> str:
        return f"Earlier version of {self.submission}"
