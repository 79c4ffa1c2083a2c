from django.db import models
from django.utils import timezone

from foyer.core.models import UuidModel


class SignInCode(UuidModel):
    """An unverified one-time code. Verification deletes the row, which makes it single-use."""

    email = models.EmailField()
    code_hash = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    # Set only when `email` has no membership, to limit mail to such addresses per client.
    unknown_address_client_hash = models.CharField(max_length=64, blank=True, db_index=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["email", "created_at"], name="sign_in_code_by_email")]
