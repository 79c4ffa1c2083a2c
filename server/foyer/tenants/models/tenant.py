import uuid
from pathlib import PurePosixPath
from zoneinfo import ZoneInfo

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.core.validators import RegexValidator
from django.db import models

from foyer.core.locales import list_time_zone_names
from foyer.core.models import UuidModel
from foyer.tenants.master_key import generate_wrapped_data_key
from foyer.tenants.modules import Module, list_module_keys

HEX_COLOR_PATTERN = r"^#[0-9a-fA-F]{6}$"
RETENTION_CHOICES = [
    (None, "Never"),
    (30, "After 30 days"),
    (90, "After 90 days"),
    (180, "After 180 days"),
    (365, "After 1 year"),
    (730, "After 2 years"),
    (1825, "After 5 years"),
]


class Language(models.TextChoices):
    ENGLISH = "en"
    GERMAN = "de"
    FRENCH = "fr"
    SPANISH = "es"


def validate_time_zone(name: str) -> None:
    if name not in list_time_zone_names():
        raise ValidationError("Enter a time zone such as Europe/London.")


def build_logo_path(tenant: "Tenant", file_name: str) -> str:
    return f"logos/{uuid.uuid4()}.png"


def define_retention_field(label: str, help_text: str) -> "models.Field[int | None, int | None]":
    return models.PositiveSmallIntegerField(
        label, choices=RETENTION_CHOICES, null=True, blank=True, default=None, help_text=help_text
    )


class Tenant(UuidModel):
    name = models.CharField(max_length=100)
    logo = models.FileField(upload_to=build_logo_path, blank=True)
    primary_color = models.CharField(
        "colour",
        max_length=7,
        default="#0E7C66",
        validators=[RegexValidator(HEX_COLOR_PATTERN, "Enter a colour such as #0E7C66.")],
    )
    enabled_modules = ArrayField(
        models.CharField(max_length=20, choices=Module.choices),
        default=list_module_keys,
        blank=True,
    )
    time_zone = models.CharField(max_length=64, default="UTC", validators=[validate_time_zone])
    language = models.CharField(max_length=10, choices=Language.choices, default=Language.ENGLISH)
    shows_attendees = models.BooleanField(
        "show who’s going",
        default=True,
        help_text="Members see first names with initials, and can hide their own.",
    )
    notification_retention_days = define_retention_field(
        "delete notifications", "Older ones leave every member’s bell for good, read or not."
    )
    visit_retention_days = define_retention_field(
        "delete visits",
        "Older ones leave the visitor log for good. Export them first if you need to.",
    )
    done_task_retention_days = define_retention_field(
        "delete done tasks", "Counted from when a task was done or removed. Open tasks always stay."
    )
    wrapped_data_key = models.TextField(default=generate_wrapped_data_key, editable=False)

    class Meta:
        verbose_name = "organisation"
        constraints = [
            models.CheckConstraint(
                condition=models.Q(primary_color__regex=HEX_COLOR_PATTERN),
                name="tenant_primary_color_is_hex",
            )
        ]

    def __str__(self) -> str:
        return self.name

    def clean(self) -> None:
        # The name is part of an e-mail subject, which cannot hold a line break.
        self.name = " ".join(self.name.split())

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def logo_url(self) -> str | None:
        """The public URL. It changes with the logo, so clients may cache it indefinitely."""
        if not self.logo.name:
            return None
        version = PurePosixPath(self.logo.name).stem
        return f"{settings.PUBLIC_URL}/tenants/{self.id}/logo?version={version}"

    def has_module(self, module: Module | None) -> bool:
        """None stands for what cannot be switched off."""
        return module is None or module in self.enabled_modules


class PlatformKey(models.Model):
    """The data key of content that belongs to no tenant. The table holds one row."""

    SINGLETON_ID = 1

    wrapped_data_key = models.TextField(default=generate_wrapped_data_key, editable=False)

    def __str__(self) -> str:
        return "Platform key"
