from uuid import uuid4

import pytest

from foyer.console.tests.clients import create_console_client, read_csv_rows
from foyer.forms.models import Form, Submission
from foyer.forms.submissions import submit_form
from foyer.forms.tests.factories import FormFactory, FormFieldFactory, SubmissionFactory
from foyer.notifications.models import NotificationRecord
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory, TenantFactory
from foyer.uploads.tests.factories import UPLOAD_CONTENT, UploadFactory

TEXT_ROW = {"label": "Which boat?", "kind": "text"}


def post_form(client, rows, form=None, **values):
    """Post the add page, or the change page of `form`. A row with an `id` is an existing one."""
    data = {
        "title": "Damage report",
        "is_open": "on",
        "fields-TOTAL_FORMS": len(rows),
        "fields-INITIAL_FORMS": sum("id" in row for row in rows),
        **values,
    }
    for index, row in enumerate(rows):
        data |= {f"fields-{index}-{name}": value for name, value in {"position": "", **row}.items()}
    return client.post(f"/admin/forms/form/{f'{form.id}/change' if form else 'add'}/", data)


def build_row(field, **changes):
    names = ("id", "label", "kind", "position")
    return {name: getattr(field, name) for name in names} | changes


def get_attachment_path(upload):
    return f"/admin/forms/submission/attachments/{upload.id}"


def test_rows_become_fields_in_order(console_client, member_client):
    choice_row = {"label": "Usable?", "kind": "choice", "options": " Yes, fully\r\n\r\nNo\r\nNo"}
    post_form(console_client, [TEXT_ROW, choice_row, {"label": "Photo", "kind": "photo"}])

    [form] = member_client.get("/forms").json()["results"]

    assert [(field["label"], field["options"]) for field in form["fields"]] == [
        ("Which boat?", []),
        ("Usable?", ["Yes, fully", "No"]),
        ("Photo", []),
    ]


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ({"label": "Usable?", "kind": "choice"}, "A choice needs at least one option."),
        (TEXT_ROW | {"options": "Heron"}, "Set the kind to Choice"),
        ({"label": "", "kind": "text"}, "This field is required."),
    ],
)
def test_invalid_row_is_refused(console_client, row, expected_message):
    response = post_form(console_client, [row])

    assert expected_message in response.text
    assert not Form.objects.exists()


def test_change_reorders_deletes_and_appends_rows(console_client):
    form = FormFactory()
    first, second, third = FormFieldFactory.create_batch(3, form=form)
    rows = [
        build_row(first, position=2),
        build_row(second, DELETE="on"),
        build_row(third, position=0),
    ]

    post_form(console_client, [*rows, TEXT_ROW], form)

    assert [field.label for field in form.fields.all()] == [third.label, first.label, "Which boat?"]


def test_deleting_last_question_is_refused(console_client):
    field = FormFieldFactory()

    response = post_form(console_client, [build_row(field, DELETE="on")], field.form)

    assert "A form has from 1 to 100 questions." in response.text


def test_editing_label_keeps_key(console_client):
    field = FormFieldFactory()

    post_form(console_client, [build_row(field, label="Which blade?")], field.form)

    assert field.form.fields.values_list("key", "label").get() == (field.key, "Which blade?")


def test_notify_members_reaches_only_audience(console_client):
    group = GroupFactory()
    expected_membership = MembershipFactory(group_ids=[group.id])

    post_form(console_client, [TEXT_ROW], notify_members="on", audience_group_ids=[group.id])

    assert NotificationRecord.objects.get().membership == expected_membership


def test_form_without_notify_members_has_no_recipients(console_client):
    post_form(console_client, [TEXT_ROW])

    assert Form.objects.exists()
    assert not NotificationRecord.objects.exists()


def test_deleting_form_keeps_submissions(console_client):
    form = SubmissionFactory().form

    console_client.post(f"/admin/forms/form/{form.id}/delete/", {"post": "yes"})

    assert Submission.objects.values_list("form", "form_title").get() == (None, form.title)


def test_submission_page_escapes_answers(console_client):
    submission = SubmissionFactory(answers={"boat": "<b>Heron</b>"})

    response = console_client.get(f"/admin/forms/submission/{submission.id}/change/")

    assert "&lt;b&gt;Heron&lt;/b&gt;" in response.text


def test_submission_page_links_downloadable_attachment(console_client, membership):
    field, upload = FormFieldFactory(kind="document"), UploadFactory(membership=membership)
    submission = submit_form(membership, field.form_id, {field.key: upload.id})

    page = console_client.get(f"/admin/forms/submission/{submission.id}/change/")

    assert get_attachment_path(upload) in page.text
    assert console_client.get(get_attachment_path(upload)).getvalue() == UPLOAD_CONTENT


def test_unattached_upload_is_404(console_client):
    assert console_client.get(get_attachment_path(UploadFactory())).status_code == 404


def test_attachment_is_404_for_other_tenants_administrator(tenant):
    upload = UploadFactory(parent_id=uuid4())
    with activate_tenant(TenantFactory().id):
        client = create_console_client(MembershipFactory(role="admin").user)

    assert client.get(get_attachment_path(upload)).status_code == 404


def test_export_has_one_column_for_reworded_question(console_client, membership):
    field = FormFieldFactory(key="item", label="Which boat?")
    submit_form(membership, field.form_id, {"item": "Heron"})
    field.form.fields.update(label="Which blade?")
    submit_form(membership, field.form_id, {"item": "Bow side"})
    SubmissionFactory()

    response = console_client.get(
        "/admin/forms/submission/export.csv", {"form__id__exact": field.form_id}
    )

    assert [row[4:] for row in read_csv_rows(response)] == [
        ["Which blade?"],
        ["Bow side"],
        ["Heron"],
    ]


@pytest.mark.parametrize(
    ("field_format", "answers", "expected_cell"),
    [
        ("amount", {"item": "42.50"}, "42.50"),
        ("checkbox", {"item": True}, "Yes"),
        ("checkbox", {}, "No"),
        ("multiple", {"item": ["Bow", "Stern"]}, "Bow; Stern"),
    ],
)
def test_export_formats_answer(console_client, field_format, answers, expected_cell):
    question = {"key": "item", "label": "Item", "kind": "choice", "format": field_format}
    SubmissionFactory(questions=[question], answers=answers)

    _, row = read_csv_rows(console_client.get("/admin/forms/submission/export.csv"))

    assert row[4] == expected_cell


def test_tick_box_is_stored_as_format_of_choice(console_client):
    post_form(console_client, [{"label": "I agree", "kind": "checkbox"}])

    assert Form.objects.get().fields.values_list("kind", "format").get() == ("choice", "checkbox")


def test_changing_amount_to_number_clears_format(console_client):
    field = FormFieldFactory(kind="number", format="amount")

    post_form(console_client, [build_row(field, format="amount")], field.form)

    assert field.form.fields.get().format == ""


def test_submission_page_stores_decision(console_client):
    path = f"/admin/forms/submission/{SubmissionFactory(decision='pending').id}/change/"

    console_client.post(path, {"decision": "approved"})

    assert Submission.objects.get().decision == "approved"


def test_submission_page_shows_earlier_version(console_client, membership):
    field = FormFieldFactory()
    submission = submit_form(membership, field.form_id, {field.key: "Heron"})
    submit_form(membership, field.form_id, {field.key: "Swan"}, submission.id, revision=2)

    assert "Heron" in console_client.get(f"/admin/forms/submission/{submission.id}/change/").text


def test_submission_of_deleted_form_can_be_deleted(console_client):
    submission = SubmissionFactory(form=None, form_title="Claim")

    console_client.post(f"/admin/forms/submission/{submission.id}/delete/", {"post": "yes"})

    assert not Submission.objects.exists()
