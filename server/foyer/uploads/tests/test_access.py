from datetime import timedelta
from uuid import uuid4

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from foyer.tenants.models import Membership
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory
from foyer.uploads.jobs import delete_expired_uploads
from foyer.uploads.models import Upload
from foyer.uploads.services import delete_member_uploads
from foyer.uploads.tests.factories import UploadFactory, get_upload_url
from tests.clients import create_member_client


def create_aged_upload(age_days, **values):
    return UploadFactory(created_at=timezone.now() - timedelta(days=age_days), **values)


@pytest.mark.parametrize(
    ("role", "is_attached", "expected_status"),
    [
        (Membership.Role.MEMBER, False, 404),
        (Membership.Role.MEMBER, True, 404),
        (Membership.Role.ADMIN, False, 404),
        (Membership.Role.ADMIN, True, 200),
    ],
)
def test_access_to_other_members_upload(tenant, role, is_attached, expected_status):
    upload = UploadFactory(parent_id=uuid4() if is_attached else None)

    response = create_member_client(MembershipFactory(role=role)).get(get_upload_url(upload))

    assert response.status_code == expected_status


def test_administrator_of_other_tenant_gets_404(tenant):
    upload = UploadFactory(parent_id=uuid4())
    with activate_tenant(TenantFactory().id):
        client = create_member_client(MembershipFactory(role=Membership.Role.ADMIN))

    assert client.get(get_upload_url(upload)).status_code == 404


def test_expired_upload_is_404_before_job_runs(membership, member_client):
    upload = create_aged_upload(7, membership=membership)

    assert member_client.get(get_upload_url(upload)).status_code == 404


def test_job_deletes_only_unattached_uploads_older_than_a_week(tenant):
    create_aged_upload(8)
    expected_uploads = {create_aged_upload(6), create_aged_upload(8, parent_id=uuid4())}

    with activate_tenant(None):
        delete_expired_uploads()

    assert set(Upload.objects.all()) == expected_uploads


def test_delete_member_uploads_removes_only_their_files(
    membership, django_capture_on_commit_callbacks
):
    uploads = [UploadFactory(membership=membership), UploadFactory()]

    with django_capture_on_commit_callbacks(execute=True):
        delete_member_uploads(membership)

    assert [default_storage.exists(upload.storage_key) for upload in uploads] == [False, True]
