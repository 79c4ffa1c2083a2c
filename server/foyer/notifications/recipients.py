from collections import defaultdict
from uuid import UUID

from django.db.models import QuerySet

from foyer.notifications.kinds import RecipientRule
from foyer.tenants.models import Guardianship, Membership

# By recipient's membership id: the members concerned, or [] if that is only the recipient.
Recipients = dict[UUID, list[UUID]]


def map_recipients(members: QuerySet[Membership], rule: RecipientRule) -> Recipients:
    """Return who is notified about `members`. A guardian appears once for all dependants."""
    concerned_ids_by_recipient = defaultdict(list)
    if RecipientRule.MEMBER in rule:
        for membership_id in members.exclude(user=None).values_list("id", flat=True):
            concerned_ids_by_recipient[membership_id] = [membership_id]
    if RecipientRule.GUARDIANS in rule:
        guardianships = Guardianship.objects.filter(
            dependant__in=members,
            guardian__status=Membership.Status.ACTIVE,
            guardian__user__isnull=False,
        ).order_by("dependant__name")
        for guardian_id, dependant_id in guardianships.values_list("guardian_id", "dependant_id"):
            concerned_ids_by_recipient[guardian_id].append(dependant_id)
    return {
        recipient_id: [] if concerned_ids == [recipient_id] else concerned_ids
        for recipient_id, concerned_ids in concerned_ids_by_recipient.items()
    }


def split_recipients(recipients: Recipients) -> dict[UUID, Recipients]:
    """Return each concerned member's own recipients, by that member's id."""
    recipients_by_member: dict[UUID, Recipients] = defaultdict(dict)
    for recipient_id, concerned_ids in recipients.items():
        for member_id in concerned_ids or [recipient_id]:
            is_own = member_id == recipient_id
            recipients_by_member[member_id][recipient_id] = [] if is_own else [member_id]
    return recipients_by_member
