"""Turns a notification into text in its reader's language and time zone."""

from collections.abc import Iterable, Sequence
from uuid import UUID

import msgspec
from django.utils.translation import gettext as _

from foyer.core.locales import ClientLocale
from foyer.delivery.domains import KINDS
from foyer.notifications.kinds import Message, PreferenceGroup, join_details
from foyer.notifications.models import Notification, NotificationRecord
from foyer.tenants.formatting import Formatter, activate_locale
from foyer.tenants.models import Membership, Tenant


def load_concerned_names(id_lists: Sequence[Iterable[UUID]]) -> list[tuple[str, ...]]:
    """Return the current names for each list of membership ids, in at most one query."""
    all_ids = {membership_id for ids in id_lists for membership_id in ids}
    if not all_ids:
        return [()] * len(id_lists)
    names = dict(Membership.objects.filter(id__in=all_ids).values_list("id", "name"))
    return [tuple(filter(None, map(names.get, ids))) for ids in id_lists]


def render_message(
    notification: Notification, concerned_names: Sequence[str], formatter: Formatter
) -> Message:
    """Call inside the `activate_locale` block that yielded `formatter`."""
    if notification.stored_message is not None:
        return Message(**notification.stored_message)
    kind = KINDS[notification.kind]
    message = kind.render(msgspec.convert(notification.parameters, kind.parameters_type), formatter)
    # Published content is the same whichever family member it was shared with.
    if not concerned_names or kind.group is PreferenceGroup.CONTENT:
        return message
    names_text = _("For %(names)s") % {"names": formatter.format_list(concerned_names)}
    return Message(message.title, join_details(message.body, names_text))


def render_records(
    records: Sequence[NotificationRecord], client_locale: ClientLocale, tenant: Tenant
) -> list[tuple[NotificationRecord, Message]]:
    """`records` must have their `notification` loaded."""
    name_lists = load_concerned_names([record.concerned_membership_ids for record in records])
    with activate_locale(client_locale, tenant) as formatter:
        return [
            (record, render_message(record.notification, concerned_names, formatter))
            for record, concerned_names in zip(records, name_lists, strict=True)
        ]
