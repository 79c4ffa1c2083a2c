"""The columns of the member export that let an import restore families."""

from collections import defaultdict
from functools import partial

from django.db.models import F, QuerySet

from foyer.console.exports import ExportColumns
from foyer.tenants.models import Guardianship, Membership


def list_family_columns(members: QuerySet[Membership]) -> ExportColumns:
    """Return only the columns that one of `members` needs."""
    guardians_by_dependant = defaultdict(list)
    links = Guardianship.objects.filter(dependant__in=members.values("id"))
    rows = links.values("dependant_id", name=F("guardian__name"), email=F("guardian__email"))
    for row in rows.order_by("name", "email"):
        guardians_by_dependant[row["dependant_id"]].append(dict(row))

    def get_guardian_value(index: int, field_name: str, member: Membership) -> object:
        guardians = guardians_by_dependant.get(member.id, [])
        return guardians[index][field_name] if index < len(guardians) else ""

    columns: ExportColumns = [
        (f"Guardian {index + 1} {field_name}", partial(get_guardian_value, index, field_name))
        for index in range(max(map(len, guardians_by_dependant.values()), default=0))
        for field_name in ("name", "email")
    ]
    if members.filter(is_guardian_only=True).exists():
        columns.append(("Guardian only", lambda member: member.is_guardian_only))
    return columns
