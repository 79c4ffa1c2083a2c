from collections.abc import Sequence
from functools import cached_property
from typing import Any, ClassVar
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex, OpClass
from django.core.exceptions import ValidationError
from django.db import models
from django.db.models.functions import Lower, Upper
from django.http import Http404
from django.utils import timezone

from foyer.accounts.models import DISPLAY_NAME_MAX_LENGTH, User, normalize_name
from foyer.core.lookups import IndexableUnaccent
from foyer.core.text_search import WordVector
from foyer.tenants.models.scoped import INVALID_CHOICE_MESSAGE, TenantModel

GROUP_NAME_MAX_LENGTH = 100


class Group(TenantModel):
    """A set of members that content can be limited to. Delete through `delete_group`."""

    name = models.CharField(max_length=GROUP_NAME_MAX_LENGTH)

    class Meta:
        ordering = ["name"]
        constraints = [models.UniqueConstraint(fields=["tenant", "name"], name="group_unique_name")]

    def __str__(self) -> str:
        return self.name

    def validate_field(self, field: models.Field) -> None:
        super().validate_field(field)
        other_groups = Group.objects.exclude(id=self.id)
        if field.name == "name" and other_groups.filter(name__iexact=self.name.strip()).exists():
            raise ValidationError("A group with this name already exists.")


def validate_group_ids(group_ids: Sequence[UUID]) -> None:
    if Group.objects.filter(id__in=group_ids).count() < len(set(group_ids)):
        raise ValidationError(INVALID_CHOICE_MESSAGE, code="invalid_choice")


class Membership(TenantModel):
    """A person in one organisation."""

    class Role(models.TextChoices):
        MEMBER = "member"
        ADMIN = "admin", "Administrator"

    class Status(models.TextChoices):
        INVITED = "invited"
        ACTIVE = "active"
        REMOVED = "removed"

    # None for a dependant who has no sign-in.
    user = models.ForeignKey(
        User, models.CASCADE, related_name="memberships", null=True, blank=True
    )
    # The account that becomes `user` on accepting. The dependant stays active in the meantime.
    invited_user = models.ForeignKey(
        User, models.SET_NULL, related_name="+", null=True, default=None, editable=False
    )
    role = models.CharField(max_length=10, choices=Role.choices, default=Role.MEMBER)
    status = models.CharField(max_length=10, choices=Status.choices, default=Status.INVITED)
    # The only name that the tenant sees. It follows `user.display_name` while `status` is active.
    name = models.CharField(max_length=DISPLAY_NAME_MAX_LENGTH, blank=True)
    # The only address that the tenant sees. It follows `user.email` while `status` is active.
    email = models.EmailField("e-mail address", blank=True, default="")
    # True once an active membership has ended: its rows are that person's history.
    has_left = models.BooleanField(default=False, editable=False)
    # Sees what is shared with everyone, but uses no capacity and hosts no visitor.
    is_guardian_only = models.BooleanField("guardian only", default=False)
    # The member's choice not to be named among an event's attendees.
    is_name_hidden = models.BooleanField(default=False, editable=False)
    # An array, so that the authentication query also loads all that audience filters need.
    group_ids = ArrayField(models.UUIDField(), default=list, blank=True, verbose_name="groups")
    invite_code_hash = models.CharField(max_length=64, blank=True, db_index=True, editable=False)
    invite_expires_at = models.DateTimeField(null=True, blank=True, editable=False)
    # When a guardian's request erases this membership, unless it has a `user` by then.
    deletion_due_at = models.DateTimeField(null=True, default=None, editable=False)
    # Who can request the deletion of this membership once it is removed and has no `user`.
    last_guardian_ids = ArrayField(models.UUIDField(), default=list, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    # Crosses tenants. tests/test_model_guards.py lists the modules that may use it.
    unscoped: ClassVar[models.Manager["Membership"]] = models.Manager()

    class Meta:
        verbose_name = "member"
        default_manager_name = "objects"
        indexes = [
            GinIndex(fields=["group_ids"], name="membership_by_group"),
            GinIndex(WordVector("name"), name="membership_name_search"),
            # Serves `icontains` in the console's member search and pickers.
            GinIndex(
                OpClass(Upper(IndexableUnaccent("name")), "gin_trgm_ops"),
                OpClass(Upper("email"), "gin_trgm_ops"),
                name="membership_substring_search",
            ),
            models.Index("tenant", Lower("name"), "email", "id", name="membership_by_name"),
            models.Index(
                fields=["tenant"], condition=~models.Q(status="active"), name="membership_inactive"
            ),
            models.Index(
                fields=["tenant"],
                condition=models.Q(is_guardian_only=True),
                name="membership_guardian_only",
            ),
            models.Index(
                fields=["deletion_due_at"],
                condition=models.Q(deletion_due_at__isnull=False),
                name="membership_deletion_due",
            ),
        ]
        constraints = [
            models.UniqueConstraint(fields=["tenant", "user"], name="membership_unique_user"),
            models.CheckConstraint(
                condition=models.Q(user__isnull=False) | models.Q(role="member"),
                name="membership_administrator_has_user",
                violation_error_message="An administrator needs an e-mail address.",
            ),
        ]

    def __str__(self) -> str:
        return self.name or self.email

    def save(self, *args: Any, **kwargs: Any) -> None:
        if self._state.adding and self.user:
            self.email = self.user.email
        super().save(*args, **kwargs)

    def clean(self) -> None:
        self.name = normalize_name(self.name)

    def validate_field(self, field: models.Field) -> None:
        super().validate_field(field)
        if field.name == "group_ids":
            validate_group_ids(self.group_ids)

    def get_user(self) -> User:
        """Return `user` where it cannot be None, as on an authenticated membership."""
        if self.user is None:
            raise ValueError(f"membership_id={self.id} has no user.")
        return self.user

    def get_addressee(self) -> User:
        """Return the account that this membership's invitation is for."""
        return self.invited_user or self.get_user()

    @property
    def is_administrator(self) -> bool:
        return self.role == self.Role.ADMIN

    @property
    def is_invited(self) -> bool:
        return self.status == self.Status.INVITED or self.invited_user_id is not None

    @cached_property
    def dependants(self) -> list["Membership"]:
        """The active dependants by name. Authentication assigns [] to skip the query."""
        dependants = Membership.objects.filter(
            guardian_links__guardian_id=self.id, status=self.Status.ACTIVE
        )
        return list(dependants.order_by("name", "id"))

    @cached_property
    def guardian_ids(self) -> list[UUID]:
        """`lock_membership` assigns them to skip the query."""
        return list(self.guardian_links.values_list("guardian_id", flat=True))

    @property
    def family(self) -> list["Membership"]:
        return [self, *self.dependants]

    def is_in_audience(self, audience_group_ids: Sequence[UUID]) -> bool:
        """Return whether this member takes part, in their own right, in a row's audience."""
        is_shared = not audience_group_ids or not set(audience_group_ids).isdisjoint(self.group_ids)
        return is_shared and not self.is_guardian_only

    def list_family_in_audience(self, audience_group_ids: Sequence[UUID]) -> list["Membership"]:
        """Return the family members who take part, or [] for a member with no dependants."""
        family = self.family if self.dependants else []
        return [member for member in family if member.is_in_audience(audience_group_ids)]

    def get_family_member(self, membership_id: UUID | None) -> "Membership":
        """Return this membership (also for None) or a dependant. Any other id raises Http404."""
        for member in self.family:
            if membership_id in (None, member.id):
                return member
        raise Http404


IS_INVITED = models.Q(status=Membership.Status.INVITED) | models.Q(invited_user__isnull=False)


class Guardianship(TenantModel):
    """`guardian` acts for `dependant`. A dependant is any membership that has a guardian."""

    guardian = models.ForeignKey(Membership, models.CASCADE, related_name="dependant_links")
    dependant = models.ForeignKey(Membership, models.CASCADE, related_name="guardian_links")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["guardian", "dependant"], name="guardianship_unique_pair"
            ),
            models.CheckConstraint(
                condition=~models.Q(guardian=models.F("dependant")),
                name="guardianship_distinct_members",
                violation_error_message="A member cannot be their own guardian.",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.guardian}, guardian of {self.dependant}"


class Leadership(TenantModel):
    """`membership` leads `group`. console/scope.py defines what that permits."""

    membership = models.ForeignKey(Membership, models.CASCADE, related_name="leaderships")
    group = models.ForeignKey(Group, models.CASCADE, related_name="leaderships")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["membership", "group"], name="leadership_unique_pair")
        ]

    def __str__(self) -> str:
        return f"{self.membership}, leader of {self.group}"
