from datetime import time
from typing import Any, ClassVar, Self

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from foyer.core.locales import LANGUAGE_TAG_MAX_LENGTH, ClientLocale
from foyer.core.models import UuidModel
from foyer.core.text import has_visible_text

DISPLAY_NAME_MAX_LENGTH = 100


def normalize_email(email: str) -> str:
    return email.strip().lower()


def normalize_name(name: str) -> str:
    """Collapse white space. A name with no visible character becomes empty."""
    return " ".join(name.split()) if has_visible_text(name) else ""


class User(UuidModel, AbstractBaseUser):
    """A person, shared by all their organisations. Sign-in uses e-mailed codes, no password."""

    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=DISPLAY_NAME_MAX_LENGTH, blank=True)
    is_operator = models.BooleanField(default=False)
    # On the user, so that the authentication query loads it for an RSVP. None is "no reminder".
    default_reminder_offset_min = models.PositiveSmallIntegerField(
        null=True, blank=True, default=60
    )
    # In each device's own zone. The times are kept while quiet hours are off.
    has_quiet_hours = models.BooleanField(default=False)
    quiet_hours_start = models.TimeField(default=time(22))
    quiet_hours_end = models.TimeField(default=time(7))
    # What any device last reported. E-mails use these once no device is signed in.
    language_tag = models.CharField(max_length=LANGUAGE_TAG_MAX_LENGTH, blank=True, default="")
    time_zone = models.CharField(max_length=64, blank=True, default="")

    USERNAME_FIELD = "email"

    objects: ClassVar[BaseUserManager[Self]] = BaseUserManager()

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(email=Lower("email")), name="user_email_is_lowercase"
            )
        ]

    def __str__(self) -> str:
        return self.display_name or self.email

    def save(self, *args: Any, **kwargs: Any) -> None:
        self.email = normalize_email(self.email)
        super().save(*args, **kwargs)

    def get_full_name(self) -> str:
        """Django's admin templates show a user by this method."""
        return self.display_name


class DeviceSession(UuidModel):
    """One signed-in device. Deleting the row revokes every token issued for it."""

    user = models.ForeignKey(User, models.CASCADE, related_name="device_sessions")
    created_at = models.DateTimeField(default=timezone.now)
    refreshed_at = models.DateTimeField(default=timezone.now)
    # What the device last reported. Text that is sent to it without a request uses these.
    language_tag = models.CharField(max_length=LANGUAGE_TAG_MAX_LENGTH, blank=True, default="")
    time_zone = models.CharField(max_length=64, blank=True, default="")

    @property
    def client_locale(self) -> ClientLocale:
        return ClientLocale(self.language_tag, self.time_zone)
