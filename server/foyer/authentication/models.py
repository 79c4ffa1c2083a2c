from django.db import models
from django.utils import timezone

from foyer.core.models import UuidModel


class CodePurpose(models.TextChoices):
    SIGN_IN = "sign_in"
    EMAIL_CHANGE = "email_change"
    DELETION = "deletion"


class SignInCode(UuidModel):
    """An unverified one-time code. Verification deletes the row, which makes it single-use."""

    email = models.EmailField()
    purpose = models.CharField(
        max_length=20, choices=CodePurpose.choices, default=CodePurpose.SIGN_IN
    )
    code_hash = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    # Identifies the network address or the account that requested the code.
    client_hash = models.CharField(max_length=64, blank=True, db_index=True)
    # Identifies the web page that requested the code, so that a double click sends one.
    page_hash = models.CharField(max_length=64, blank=True, default="")
    is_unknown_address = models.BooleanField(default=False)
    # The membership whose invite code started this sign-in.
    invited_membership_id = models.UUIDField(null=True, default=None)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["email", "created_at"], name="sign_in_code_by_email")]
