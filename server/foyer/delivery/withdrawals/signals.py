"""Announces each write that can hide shared content, whichever service makes it."""

from typing import Any

from django.apps import apps
from django.db.models.signals import post_delete, post_save

from foyer.events.models import Event
from foyer.meetings.models import Meeting
from foyer.notifications.access_changes import publish_withdrawal
from foyer.tenants.models import AudienceModel


def can_be_hidden(row: AudienceModel) -> bool:
    """Only its audience hides an event or meeting. A folder, date or closing hides other rows."""
    return bool(row.audience_group_ids) or not isinstance(row, Event | Meeting)


def announce_save(
    instance: AudienceModel, created: bool, update_fields: frozenset[str] | None, **kwargs: Any
) -> None:
    # An edit saves every column; a save with `update_fields` maintains counts and flags.
    if not created and update_fields is None and can_be_hidden(instance):
        publish_withdrawal(instance)


def announce_deletion(instance: AudienceModel, **kwargs: Any) -> None:
    publish_withdrawal(instance)


def connect_receivers() -> None:
    for model in apps.get_models():
        if issubclass(model, AudienceModel):
            post_save.connect(announce_save, sender=model)
            post_delete.connect(announce_deletion, sender=model)
