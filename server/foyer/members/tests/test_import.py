from datetime import timedelta

from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from foyer.console.tests.browser_forms import open_form
from foyer.members.importing.tables import MAX_FILE_BYTES
from foyer.members.jobs import delete_expired_imports
from foyer.members.models import Invitation, MemberImport
from foyer.members.tests.factories import MemberImportFactory
from foyer.members.tests.member_lists import (
    IMPORT_URL,
    MEMBER_LIST,
    MEMBERS_URL,
    open_preview,
    run_import,
    upload_file,
)
from foyer.tenants.models import Group, Membership
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory, TenantFactory


def list_invited_names():
    return sorted(Membership.objects.filter(status="invited").values_list("name", flat=True))


def test_preview_creates_no_membership(console_client):
    response = console_client.get(upload_file(console_client).url)

    assert "Invite 2 members" in response.text
    assert list_invited_names() == []


def test_preview_lists_errors_by_row(console_client):
    response = console_client.get(upload_file(console_client, f"{MEMBER_LIST}<b>oops</b>,Ann,").url)

    assert "Row 4</strong> “&lt;b&gt;oops&lt;/b&gt;” isn’t" in response.text


def test_import_sends_invitations(console_client, mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        run_import(console_client)

    assert {message.to[0] for message in mailoutbox} == {"ben@example.org", "hana@example.org"}


def test_second_import_changes_nothing(console_client):
    run_import(console_client)
    Invitation.objects.update(status="sent")

    run_import(console_client, MEMBER_LIST.upper())

    assert list_invited_names() == ["Ben", "Hana Müller"]
    assert not Invitation.objects.filter(status="queued").exists()


def test_import_skips_removed_member(console_client):
    MembershipFactory(user__email="ben@example.org", status="removed")

    run_import(console_client)

    assert list_invited_names() == ["Hana Müller"]


def test_import_creates_missing_group(console_client):
    run_import(console_client)

    expected_ids = [Group.objects.get(name="Coaches").id]
    assert Membership.objects.get(user__email="hana@example.org").group_ids == expected_ids


def test_import_matches_group_without_case(console_client):
    group = GroupFactory(name="COACHES")

    run_import(console_client)

    assert Membership.objects.get(user__email="hana@example.org").group_ids == [group.id]


def test_preview_offers_encodings_for_non_utf8_file(console_client):
    response = console_client.get(upload_file(console_client, encoding="cp1252").url)

    assert "encoding isn’t UTF-8" in response.text
    assert 'name="encoding" value="cp1252"' in response.text


def test_import_uses_chosen_encoding(console_client):
    console_client.post(upload_file(console_client, encoding="cp1252").url + "?encoding=cp1252")

    assert list_invited_names() == ["Ben", "Hana Müller"]


def test_file_above_size_limit_is_refused(console_client):
    assert "larger than 5 MB" in upload_file(console_client, "x" * (MAX_FILE_BYTES + 1)).text


def count_import_queries(client, row_count, group_name):
    rows = (
        f"Child {index},{group_name} {row_count}.{index},parent{row_count}.{index}@example.org\n"
        for index in range(row_count)
    )
    options = {f"leave_{group.id}": "on" for group in Group.objects.all()}
    with CaptureQueriesContext(connection) as queries:
        run_import(
            client, "Name,Team,Parent email\n" + "".join(rows), update_members="on", **options
        )
    assert Group.objects.filter(name__startswith=f"{group_name} {row_count}.").count() == row_count
    return len(queries)


def test_query_count_is_independent_of_new_row_count(console_client):
    expected_count = count_import_queries(console_client, 2, "J14")

    assert count_import_queries(console_client, 60, "J14") <= expected_count


def test_query_count_is_independent_of_changed_row_count(console_client):
    for row_count in (2, 60):
        count_import_queries(console_client, row_count, "J14")
    expected_count = count_import_queries(console_client, 2, "J16")

    assert count_import_queries(console_client, 60, "J16") <= expected_count


def test_large_import_disables_nested_loops(console_client, monkeypatch):
    monkeypatch.setattr("foyer.members.importing.writing.LARGE_PLAN_ROW_COUNT", 2)

    run_import(console_client)

    with connection.cursor() as cursor:
        assert cursor.execute("SHOW enable_nestloop").fetchone() == ("off",)


def test_row_without_any_address_is_skipped(console_client):
    response = open_preview(console_client, f"{MEMBER_LIST},Ann,")

    assert "Row 4</strong> The e-mail address is missing" in response.text


def test_preview_shows_samples_of_ignored_column(console_client):
    response = open_preview(console_client, "Email,Locker\na@example.org,17\nb@example.org,23")

    assert "17 · 23" in response.text


def test_import_uses_chosen_column_use(console_client):
    run_import(console_client, "Email,Known as\nhana@example.org,Hana", column_1="name")

    assert list_invited_names() == ["Hana"]


def test_import_without_email_column_keeps_file(console_client):
    response = console_client.post(upload_file(console_client).url, {"column_0": "ignored"})

    assert "Choose the column that holds the e-mail addresses." in response.text
    assert MemberImport.objects.exists()


def test_choice_that_was_not_previewed_imports_nothing(console_client):
    url = upload_file(console_client).url

    response = console_client.post(url, open_form(console_client, url) | {"column_1": "groups"})

    assert "Nothing has been imported yet" in response.text
    assert list_invited_names() == []


def test_confirmation_from_second_page_writes_nothing(console_client):
    url = upload_file(console_client).url
    first_fields, second_fields = open_form(console_client, url), open_form(console_client, url)
    console_client.post(url, first_fields)
    Invitation.objects.update(status="sent")

    response = console_client.post(url, second_fields, follow=True)

    assert "has already been imported" in response.text
    assert not Invitation.objects.filter(status="queued").exists()


def test_deferred_import_queues_no_invitation(console_client):
    run_import(console_client, defer_invitations="on")

    assert list_invited_names() == ["Ben", "Hana Müller"]
    assert not Invitation.objects.exists()


def test_member_list_offers_deferred_invitations(console_client):
    run_import(console_client, defer_invitations="on")

    assert "Send 2 waiting invitations" in console_client.get(MEMBERS_URL).text


def test_sending_deferred_invitations_skips_sent_ones(console_client):
    run_import(console_client, "earlier@example.org")
    Invitation.objects.update(status="sent")
    run_import(console_client, "later@example.org", defer_invitations="on")

    console_client.post(f"{MEMBERS_URL}invite/")

    assert Invitation.objects.get(status="queued").membership.email == "later@example.org"


def test_stored_file_is_encrypted(console_client):
    upload_file(console_client)

    assert b"example.org" not in MemberImport.objects.get().encrypted_content


def test_import_deletes_stored_file(console_client):
    run_import(console_client)

    assert not MemberImport.objects.exists()


def test_file_of_other_tenant_cannot_be_imported(console_client):
    with activate_tenant(TenantFactory().id):
        member_import = MemberImportFactory()

    console_client.post(f"{IMPORT_URL}{member_import.id}/")

    assert not Invitation.objects.exists()


def test_job_deletes_only_expired_files(tenant):
    recent_import = MemberImportFactory()
    MemberImportFactory(created_at=timezone.now() - timedelta(days=2))

    with activate_tenant(None):
        delete_expired_imports()

    assert list(MemberImport.objects.all()) == [recent_import]
