from datetime import timedelta

from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from foyer.members.importing.tables import MAX_FILE_BYTES
from foyer.members.jobs import delete_expired_imports
from foyer.members.models import Invitation, MemberImport
from foyer.members.tests.factories import MemberImportFactory
from foyer.tenants.models import Group, Membership
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory, TenantFactory

IMPORT_URL = "/admin/tenants/membership/import/"
MEMBER_LIST = "Email,Name,Groups\nhana@example.org,Hana Müller,Coaches\nben@example.org,Ben,\n"


def upload_file(client, text=MEMBER_LIST, encoding="utf-8"):
    return client.post(IMPORT_URL, {"file": SimpleUploadedFile("list.csv", text.encode(encoding))})


def run_import(client, text=MEMBER_LIST):
    return client.post(upload_file(client, text).url)


def list_invited_names():
    return sorted(Membership.objects.filter(status="invited").values_list("name", flat=True))


def test_preview_creates_no_membership(console_client):
    response = console_client.get(upload_file(console_client).url)

    assert "Invite 2 members" in response.text
    assert list_invited_names() == []


def test_preview_lists_errors_by_row(console_client):
    response = console_client.get(upload_file(console_client, f"{MEMBER_LIST}<b>oops</b>,Ann,").url)

    assert '<td>4</td><td class="console-error">“&lt;b&gt;oops&lt;/b&gt;” isn’t' in response.text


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


def test_import_query_count_is_constant(console_client, django_assert_max_num_queries):
    rows = "\n".join(f"rower{index}@example.org,Crew {index % 9}" for index in range(400))
    preview_url = upload_file(console_client, f"Email,Groups\n{rows}").url

    with django_assert_max_num_queries(25):
        console_client.post(preview_url)

    assert Invitation.objects.count() == 400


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
