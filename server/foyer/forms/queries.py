from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from itertools import product
from uuid import UUID

from django.db.models import Max, Q, QuerySet

from foyer.forms.models import Decision, Form, FormField, Submission
from foyer.tenants.models import (
    Membership,
    build_audience_filter,
    build_own_audience_filter,
)

FORM_FIELDS = ("title", "description", "due_on", "audience_group_ids")


def list_visible_forms(membership: Membership) -> QuerySet[Form]:
    return Form.objects.filter(build_audience_filter(membership), is_open=True)


def list_submittable_forms(membership: Membership) -> QuerySet[Form]:
    """Return the forms that can be sent for `membership`."""
    return Form.objects.filter(build_own_audience_filter(membership), is_open=True)


def list_form_summaries(membership: Membership) -> QuerySet[Form]:
    return list_visible_forms(membership).only(*FORM_FIELDS)


def load_form_fields(form_ids: Sequence[UUID]) -> dict[UUID, list[FormField]]:
    """Return the fields by form id. `prefetch_related` would build a queryset per form."""
    fields_by_form_id: dict[UUID, list[FormField]] = {id: [] for id in form_ids}
    for field in FormField.objects.filter(form_id__any=form_ids).defer("tenant"):
        fields_by_form_id[field.form_id].append(field)
    return fields_by_form_id


def list_own_submissions(membership: Membership) -> QuerySet[Submission]:
    """Return what `membership` has sent, for themselves or for a current dependant."""
    is_for_dependant = Q(membership__in=membership.dependants, guardian_id=membership.id)
    return Submission.objects.filter(
        Q(membership_id=membership.id, guardian=None) | is_for_dependant
    )


def load_submission_times(
    members: Sequence[Membership], forms: Sequence[Form]
) -> dict[tuple[UUID | None, UUID], datetime]:
    """Return the time of the latest submission by (form_id, membership_id), whoever sent it."""
    submissions = Submission.objects.filter(membership__in=members, form__in=forms)
    rows = submissions.values_list("form_id", "membership_id").annotate(latest=Max("submitted_at"))
    return {(form_id, membership_id): latest for form_id, membership_id, latest in rows}


def load_due_forms(membership: Membership) -> dict[Form, list[Membership]]:
    """Return each open form with a due date, with the family members who still owe it."""
    forms = list(list_form_summaries(membership).filter(due_on__isnull=False))
    if not forms:
        return {}
    submission_times = load_submission_times(membership.family, forms)
    members_by_form = defaultdict(list)
    for form, member in product(forms, membership.family):
        if form.is_participant(member) and (form.id, member.id) not in submission_times:
            members_by_form[form].append(member)
    return members_by_form


def list_submission_summaries(membership: Membership) -> QuerySet[Submission]:
    return list_own_submissions(membership).only(
        "form", "membership", "guardian", "form_title", "status", "submitted_at", "decision"
    )


def list_correction_forms(membership: Membership, submission: Submission) -> QuerySet[Form]:
    """Return the submission's form if its sender may still correct it, even once it is closed."""
    member = membership.get_family_member(submission.membership_id)
    return Form.objects.filter(build_own_audience_filter(member)).filter(submissions=submission)


def find_correction_form(membership: Membership, submission: Submission) -> Form | None:
    if submission.decision != Decision.SENT_BACK:
        return None
    return list_correction_forms(membership, submission).only(*FORM_FIELDS).first()
