from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Func, JSONField, OuterRef, QuerySet
from django.db.models.functions import JSONObject

from foyer.forms.models import Form, FormField, Submission
from foyer.tenants.models import Membership, build_audience_filter

FORM_COLUMNS: tuple[str, ...] = ("id", "title", "description")
FIELD_OBJECTS = FormField.objects.filter(form_id=OuterRef("id")).values(
    json=JSONObject(key="key", label="label", kind="kind", required="required", options="options")
)
# One JSON document per form decodes faster than an SQL array of one per field.
FIELD_ROWS = Func(ArraySubquery(FIELD_OBJECTS), function="to_jsonb", output_field=JSONField())


def list_visible_forms(membership: Membership) -> QuerySet[Form]:
    return Form.objects.filter(build_audience_filter(membership), is_open=True)


def list_form_rows(membership: Membership) -> QuerySet[Any, dict[str, Any]]:
    """Return visible forms, each with its fields in order as `field_rows`."""
    return list_visible_forms(membership).values(*FORM_COLUMNS, field_rows=FIELD_ROWS)


def list_own_submissions(membership: Membership) -> QuerySet[Submission]:
    return Submission.objects.filter(membership_id=membership.id)
