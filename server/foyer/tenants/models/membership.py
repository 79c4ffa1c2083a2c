from typing import ClassVar

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.utils import timezone

from foyer.accounts.models import DISPLAY_NAME_MAX_LENGTH, User
from foyer.tenants.models.scoped import TenantModel

GROUP_NAME_MAX_LENGTH = 100


class Group(TenantModel):
    """A set of members that content can be limited to. Delete through `delete_group`."""

    name = models.CharField(max_length=GROUP_NAME_MAX_LENGTH)

    class Meta:
        ordering = ["name"]
        constraints = [models.UniqueConstraint(fields=["tenant", "name"], name="group_unique_name")]

    def __str__(self) -> str:
        return self.name


class Membership(TenantModel):
    class Role(models.TextChoices):
        MEMBER = "member"
        ADMIN = "admin", "Administrator"

    class Status(models.TextChoices):
        INVITED = "invited"
        ACTIVE = "active"
        REMOVED = "removed"

    user = models.ForeignKey(User, models.CASCADE, related_name="memberships")
    role = models.CharField(max_length=10, choices=Role.choices, default=Role.MEMBER)
    status = models.CharField(max_length=10, choices=Status.choices, default=Status.INVITED)
    # The name that this tenant's administrator entered.
    invited_name = models.CharField("name", max_length=DISPLAY_NAME_MAX_LENGTH, blank=True)
    # An array, so that the authentication query also loads all that audience filters need.
    group_ids = ArrayField(models.UUIDField(), default=list, blank=True, verbose_name="groups")
    invite_code_hash = models.CharField(max_length=64, blank=True, db_index=True, editable=False)
    invite_expires_at = models.DateTimeField(null=True, blank=True, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    # Crosses tenants. tests/test_model_guards.py lists the modules that may use it.
    unscoped: ClassVar[models.Manager["Membership"]] = models.Manager()

    class Meta:
        verbose_name = "member"
        default_manager_name = "objects"
        indexes = [
            GinIndex(fields=["group_ids"], name="membership_by_group"),
            models.Index(
                fields=["tenant"], condition=~models.Q(status="active"), name="membership_inactive"
            ),
        ]
        constraints = [
            models.UniqueConstraint(fields=["tenant", "user"], name="membership_unique_user")
        ]

    def __str__(self) -> str:
        return self.visible_name or self.user.email

    @property
    def visible_name(self) -> str:
        """The name that this tenant may see. A person shares `user.display_name` by joining."""
        is_active = self.status == self.Status.ACTIVE
        return (self.user.display_name if is_active else "") or self.invited_name
