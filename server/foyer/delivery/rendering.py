"""Turns a notification into text in its reader's language and time zone."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

import msgspec
from django.utils.text import Truncator
from django.utils.translation import gettext as _

from foyer.accounts.names import get_first_name
from foyer.core.locales import ClientLocale
from foyer.delivery.domains import KINDS, TargetValues, is_cancellation
from foyer.delivery.records import BellRecord
from foyer.delivery.targets import load_record_targets
from foyer.notifications.kinds import Message, PreferenceGroup, join_details
from foyer.notifications.models import Notification
from foyer.tenants.formatting import Formatter, activate_locale
from foyer.tenants.models import Membership

MAX_NAMES_LENGTH = 60


class BellEntry(NamedTuple):
    record: BellRecord
    message: Message
    # None when the target is withdrawn.
    target_values: TargetValues | None


def load_concerned_names(id_lists: Sequence[Iterable[UUID]]) -> list[tuple[str, ...]]:
    """Return the current first names for each list of membership ids, in at most one query."""
    all_ids = {membership_id for ids in id_lists for membership_id in ids}
    if not all_ids:
        return [()] * len(id_lists)
    rows = Membership.objects.filter(id__any=all_ids).values_list("id", "name")
    names = {membership_id: get_first_name(name) for membership_id, name in rows}
    return [tuple(filter(None, map(names.get, ids))) for ids in id_lists]


def is_corrected(notification: Notification | BellRecord, target_values: TargetValues) -> bool:
    parameters = notification.parameters or {}
    current_values = msgspec.to_builtins(target_values)
    return any(current_values.get(name, value) != value for name, value in parameters.items())


def render_message(
    notification: Notification | BellRecord, target_values: TargetValues, formatter: Formatter
) -> Message:
    """Call inside the `activate_locale` block that yielded `formatter`."""
    kind = KINDS.get(notification.kind)
    if kind is None or (
        notification.stored_message and not is_corrected(notification, target_values)
    ):
        return Message(**notification.stored_message)
    parameters = msgspec.convert(notification.parameters | target_values, kind.parameters_type)
    return kind.render(parameters, formatter)


def append_concerned_names(
    message: Message,
    notification: Notification | BellRecord,
    names: Sequence[str],
    formatter: Formatter,
) -> Message:
    # Published content is the same whichever family member it was shared with.
    if not names or KINDS[notification.kind].group is PreferenceGroup.CONTENT:
        return message
    name_list = Truncator(formatter.format_list(names)).chars(MAX_NAMES_LENGTH)
    names_text = _("For %(names)s") % {"names": name_list}
    return Message(message.title, join_details(message.body, names_text))


def render_records(
    reader: Membership,
    records: Sequence[BellRecord],
    client_locale: ClientLocale,
    now: datetime,
) -> list[BellEntry]:
    """`records` belong to `reader`."""
    name_lists = load_concerned_names([record.concerned_membership_ids for record in records])
    targets = load_record_targets(reader, records, now)
    entries = []
    with activate_locale(client_locale, reader.tenant) as formatter:
        for record, concerned_names in zip(records, name_lists, strict=True):
            values = {} if is_cancellation(record.kind) else targets.get(record.target_id)
            if values is None:
                message = Message(_("No longer available."), "")
            else:
                message = render_message(record, values, formatter)
                message = append_concerned_names(message, record, concerned_names, formatter)
            entries.append(BellEntry(record, message, values))
    return entries
