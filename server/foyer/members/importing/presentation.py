"""The wording and the lists of the preview page."""

from collections import defaultdict
from typing import Any

from django.template.defaultfilters import pluralize

from foyer.members.importing.parsing import Person
from foyer.members.importing.planning import ImportPlan, MemberChange, get_leave_option_name
from foyer.members.importing.services import DEFER_OPTION, ImportPreview
from foyer.members.importing.tables import Options

SAMPLE_PERSON_COUNT = 50
MAX_MESSAGE_COUNT = 500
# With MAX_COLUMN_COUNT, these keep the form under Django's limit of 1,000 fields.
MAX_SHARED_ADDRESS_COUNT = 200
MAX_LEAVE_CHOICE_COUNT = 250


def format_member_count(count: int) -> str:
    return f"{count:,} member{pluralize(count)}"


def describe_change(change: MemberChange) -> str:
    parts = []
    if change.removed_groups:
        parts.append(f"Out of {', '.join(sorted(map(str, change.removed_groups)))}")
    if change.added_group_names:
        parts.append(f"Into {', '.join(change.added_group_names)}")
    for email, name in change.added_guardians:
        parts.append(f"New guardian: {name} ({email})" if name else f"New guardian: {email}")
    return " · ".join(parts)


def group_changes(changes: list[MemberChange]) -> list[tuple[str, list[str]]]:
    """Return each distinct change with the names of all the members whom it concerns."""
    names_by_description = defaultdict(list)
    for change in changes:
        name = str(change.membership)
        if change.listed_name.casefold() not in ("", name.casefold()):
            name += f" (“{change.listed_name}” in the file)"
        names_by_description[describe_change(change)].append(name)
    return sorted(names_by_description.items())


def list_leave_choices(plan: ImportPlan, options: Options) -> list[dict[str, Any]]:
    counts = dict(plan.leaver_counts.most_common(MAX_LEAVE_CHOICE_COUNT))
    return [
        {
            "option_name": get_leave_option_name(group),
            "label": f"Take {format_member_count(counts[group])} out of {group}",
            "is_checked": bool(options.get(get_leave_option_name(group))),
        }
        for group in sorted(counts, key=str)
    ]


def sample_people(people: list[Person]) -> list[Person]:
    """Prefer names with non-ASCII letters, which reveal an incorrect encoding, then families."""
    ranked_people = sorted(people, key=lambda person: (person.name.isascii(), not person.guardians))
    return sorted(ranked_people[:SAMPLE_PERSON_COUNT], key=lambda person: person.row_number)


def count_invitations(plan: ImportPlan) -> int:
    return sum(bool(person.email) for person in plan.new_people)


def get_confirmation_label(plan: ImportPlan, options: Options) -> str:
    """Return "" when there is nothing to import."""
    new_count, changed_count = len(plan.new_people), len(plan.changes)
    if not new_count:
        return f"Update {format_member_count(changed_count)}" if changed_count else ""
    if changed_count:
        return f"Add {new_count:,} and update {format_member_count(changed_count)}"
    is_invitation = count_invitations(plan) == new_count and not options.get(DEFER_OPTION)
    return f"{'Invite' if is_invitation else 'Add'} {format_member_count(new_count)}"


def describe_result(plan: ImportPlan, options: Options) -> str:
    sentences = []
    if plan.new_people:
        sentences.append(f"Added {format_member_count(len(plan.new_people))}.")
    if plan.changes:
        sentences.append(f"Updated {format_member_count(len(plan.changes))}.")
    if plan.errors:
        sentences.append(f"Skipped {len(plan.errors):,} row{pluralize(plan.errors)}.")
    if count_invitations(plan):
        state = "wait until you send them" if options.get(DEFER_OPTION) else "are on their way"
        sentences.append(f"Invitations {state}.")
    return " ".join(sentences) or "Nothing needed changing."


def build_preview_context(preview: ImportPreview, options: Options) -> dict[str, Any]:
    plan = preview.plan
    return {
        "preview": preview,
        "plan": plan,
        "options": options,
        "people": sample_people(plan.new_people),
        "shared_addresses": plan.shared_addresses[:MAX_SHARED_ADDRESS_COUNT],
        "leave_choices": list_leave_choices(plan, options),
        "change_groups": group_changes(plan.changes),
        "row_errors": plan.errors[:MAX_MESSAGE_COUNT],
        "row_warnings": plan.warnings[:MAX_MESSAGE_COUNT],
        "invitation_count": count_invitations(plan),
        "confirmation_label": get_confirmation_label(plan, options),
    }
