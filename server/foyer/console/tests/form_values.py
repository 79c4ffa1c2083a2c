"""Valid input for each console form, and values that a form field is likely to refuse."""

from datetime import UTC, date, datetime

from django import forms
from django.contrib.postgres.forms import SimpleArrayField
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db.models import Model

from foyer.bookings.admin_forms import WeekdayHoursWidget
from foyer.bookings.tests.factories import ResourceFactory
from foyer.console.admin_forms import GroupIdsField
from foyer.console.tests.crawling import create_row
from foyer.knowledge.tests.factories import CategoryFactory
from foyer.richtext.admin_forms import NormalizedImageField
from foyer.storage.validators import MAX_FILE_MEGABYTES
from foyer.tenants.models import Group, Membership
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory

START = {"starts_at_0": "2040-07-04", "starts_at_1": "18:00"}
END = {"ends_at_0": "2040-07-04", "ends_at_1": "19:00"}


def build_inline_fields(prefix, *rows):
    """Return the POST fields of an inline. Rows with an `id` are stored ones, and come first."""
    fields = {
        f"{prefix}-{index}-{name}": value
        for index, row in enumerate(rows)
        for name, value in row.items()
    }
    return fields | {
        f"{prefix}-TOTAL_FORMS": len(rows),
        f"{prefix}-INITIAL_FORMS": sum("id" in row for row in rows),
    }


def create_related_fields(model, get_member):
    """Create the rows that the model's form must refer to, and return their POST fields."""
    match model._meta.label:
        case "bookings.Booking":
            return {"resource": ResourceFactory().id, "membership": get_member().id}
        case "knowledge.Article":
            return {"category": CategoryFactory().id}
        case "tasks.TaskAssignment":
            return {"members": [get_member().id]}
    return {}


def build_valid_fields(model, get_member=MembershipFactory):
    """Return POST fields that the model's form accepts. A new form needs an entry here."""
    published_at = {"published_at_0": "2040-07-04", "published_at_1": "18:00"}
    hours = {"open_from": "08:00", "open_to": "20:00", "slot_minutes": 60}
    # After START, so that the closure does not refuse the booking.
    days = {"starts_on": "2040-08-01", "ends_on": "2040-08-31"}
    question = build_inline_fields("fields", {"label": "Boat", "kind": "text"})
    action_item = build_inline_fields("action_items", {"text": "Book the marquee"})
    duty = build_inline_fields("duties", {"title": "Run the bar", "capacity": 2})
    settings = {"name": "Canal Club", "primary_color": "#112233", "time_zone": "Europe/London"}
    fields_by_label = {
        "assets.Asset": {"tag": "R-1", "name": "Radio", "condition": "Good"},
        "bookings.Booking": {**START, **END},
        "bookings.Closure": {"reason": "Summer break", **days},
        "bookings.Resource": {"name": "Boardroom", "type": "room", "capacity": 1, **hours},
        "challenges.Challenge": {"title": "July steps", "metric": "steps", **days},
        "events.Event": {"title": "Regatta", **START, **END, **duty},
        "feedback.Feedback": {"reply": "Fixed.", "is_handled": "on"},
        "files.FileItem": {"name": "Rules", "content": SimpleUploadedFile("rules.txt", b"Rules")},
        "files.Folder": {"name": "Minutes"},
        "forms.Form": {"title": "Damage report", **question},
        "forms.Submission": {"decision": "sent_back", "decision_note": "Add the receipt."},
        "knowledge.Article": {"title": "Rigging", "body_html": "Text"},
        "knowledge.Category": {"name": "Safety", "order": 1},
        "locations.Site": {"name": "Boathouse", "address": "1 Quay", "lat": 51, "lng": 1},
        "meetings.Meeting": {"title": "Committee", **START, **END, **action_item},
        "members.OrganisationSettings": settings,
        "news.Post": {"title": "Results", "body_html": "Text", **published_at},
        "tasks.Task": {"title": "Return the radio"},
        "tasks.TaskAssignment": {"title": "Return the radio"},
        "tenants.Group": {"name": "Coaches"},
        "tenants.Membership": {"email": "hana@example.org", "role": "admin"},
        "visits.KioskDevice": {"name": "Reception"},
    }
    return fields_by_label[model._meta.label] | create_related_fields(model, get_member)


def create_unavailable_rows(model):
    with activate_tenant(TenantFactory().id):
        rows = [create_row(model)]
    return [*rows, MembershipFactory(status="removed")] if model is Membership else rows


def list_edge_values(field):
    """Return values for `field` as a service would receive them."""
    match field:
        case forms.ModelMultipleChoiceField():
            return [[row] for row in create_unavailable_rows(field.queryset.model)]
        case forms.ModelChoiceField():
            return [None, *create_unavailable_rows(field.queryset.model)]
        case GroupIdsField():
            return [[group.id] for group in create_unavailable_rows(Group)]
        case forms.MultipleChoiceField():
            return [["unknown"]]
        case forms.ChoiceField():
            return ["", "unknown"]
        case forms.SplitDateTimeField():
            return [None, *(datetime(year, 1, 1, tzinfo=UTC) for year in (1800, 2000, 2100, 9999))]
        case forms.DateField():
            return [None, *(date(year, 1, 1) for year in (1800, 2000, 2100, 9999))]
        case forms.FloatField():
            return [None, -1000.0, 1000.0, float("nan")]
        case forms.IntegerField():
            return [None, -1, 0, 1000, 10**12]
        case SimpleArrayField():
            return [["a\0"], ["a" * 1000], ["a"] * 1000]
        case NormalizedImageField():
            # Its service takes a NormalizedImage, which only a valid image can produce.
            return []
        case forms.FileField():
            contents = [b"", b"Text", bytes((MAX_FILE_MEGABYTES + 1) * 2**20)]
            return [SimpleUploadedFile("file.png", content) for content in contents]
        case forms.CharField():
            return ["", " ", "a\0", "a" * 300_000, "<p></p>", '<img src="https://example.org/a">']
        case forms.TimeField():
            return [None]
        case forms.Field(widget=WeekdayHoursWidget()):
            # Only `Resource.clean` validates it.
            return []
        case forms.BooleanField():
            return []
    raise LookupError(f"Add edge values for field_type={type(field).__name__}.")


def encode_value(html_name, value):
    """Return the POST fields with which a browser submits `value`."""
    if isinstance(value, datetime):
        return {f"{html_name}_0": [str(value.date())], f"{html_name}_1": [str(value.time())]}
    items = value if isinstance(value, list) else ["" if value is None else value]
    return {html_name: [str(item.pk if isinstance(item, Model) else item) for item in items]}
