from django.contrib.sessions.models import Session
from django.db import models

from foyer.tenants.fields import EncryptedTextField
from foyer.tenants.models import TenantModel


class PostReceipt(TenantModel):
    """The last POST that one rendered page completed, and its response. See repeated_posts.py."""

    # Signing out, or the deletion of expired sessions, deletes the receipt.
    session = models.ForeignKey(Session, models.CASCADE, related_name="+", editable=False)
    request_digest = models.CharField(max_length=64, default="", editable=False)
    response_json = EncryptedTextField(default="", editable=False)
