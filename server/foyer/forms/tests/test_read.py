import pytest

from foyer.forms.tests.factories import FormFactory, FormFieldFactory, SubmissionFactory
from foyer.tenants.tests.factories import GroupFactory


def test_form_lists_fields_by_position(member_client):
    form = FormFactory()
    FormFieldFactory(form=form, key="a_last", position=2)
    FormFieldFactory(form=form, key="z_first", position=1)

    [listed_form] = member_client.get("/forms").json()["results"]

    assert [field["key"] for field in listed_form["fields"]] == ["z_first", "a_last"]


def test_due_form_has_time_of_own_submission(member_client, membership):
    submitted_at = "2030-01-05T12:00:00Z"
    SubmissionFactory(form__due_on="2030-01-10", membership=membership, submitted_at=submitted_at)

    assert member_client.get("/forms").json()["results"][0]["submittedAt"] == submitted_at


def test_due_form_ignores_submission_of_other_member(member_client):
    SubmissionFactory(form__due_on="2030-01-10")

    assert member_client.get("/forms").json()["results"][0]["submittedAt"] is None


def test_list_omits_closed_forms_and_other_audiences(member_client):
    FormFactory(is_open=False)
    FormFactory(audience_group_ids=[GroupFactory().id])

    assert member_client.get("/forms").json()["results"] == []


def test_form_for_other_audience_is_404(member_client):
    form = FormFactory(audience_group_ids=[GroupFactory().id])

    assert member_client.get(f"/forms/{form.id}").status_code == 404


def test_reordering_fields_keeps_version(member_client):
    form = FormFactory()
    first_field, last_field = FormFieldFactory.create_batch(2, form=form)
    expected_version = member_client.get(f"/forms/{form.id}").json()["version"]

    first_field.position = last_field.position + 1
    first_field.save()

    assert member_client.get(f"/forms/{form.id}").json()["version"] == expected_version


def test_submission_list_holds_own_submissions_newest_first(membership, member_client):
    older, newer = SubmissionFactory.create_batch(2, membership=membership)
    SubmissionFactory()

    results = member_client.get("/submissions").json()["results"]

    assert [result["id"] for result in results] == [str(newer.id), str(older.id)]


def test_other_members_submission_is_404(member_client):
    assert member_client.get(f"/submissions/{SubmissionFactory().id}").status_code == 404


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [("/forms", 3), ("/forms/{0.form_id}", 3), ("/submissions", 2), ("/submissions/{0.id}", 3)],
)
def test_query_count(path, expected_count, membership, member_client, django_assert_num_queries):
    for submission in SubmissionFactory.create_batch(3, membership=membership):
        FormFieldFactory.create_batch(2, form=submission.form)

    with django_assert_num_queries(expected_count):
        assert member_client.get(path.format(submission)).status_code == 200
