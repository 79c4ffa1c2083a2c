from io import BytesIO

import pytest
from django.core.management import CommandError, call_command

from foyer.accounts.models import User
from foyer.console.tests import crawling
from foyer.feedback.services import create_feedback
from foyer.storage.tests.factories import StoredImageFactory, build_image_file
from foyer.tenants.models import Tenant
from foyer.tenants.queries import list_user_memberships
from foyer.tenants.scope import activate_tenant
from foyer.tenants.services import set_tenant_logo
from foyer.tenants.tests.factories import (
    MembershipFactory,
    TenantFactory,
    UserFactory,
    create_dependant,
    create_membership_elsewhere,
)
from foyer.uploads.services import create_upload


@pytest.fixture
def run_command(tenant, django_capture_on_commit_callbacks):
    def delete_tenant(name=tenant.name):
        with activate_tenant(None), django_capture_on_commit_callbacks(execute=True):
            call_command("delete_tenant", str(tenant.id), f"--name={name}")

    return delete_tenant


def test_tenant_with_rows_of_every_model_is_deleted(tenant, run_command):
    crawling.create_rows()

    run_command()

    assert not Tenant.objects.filter(id=tenant.id).exists()


@pytest.mark.django_db(transaction=True)
def test_stored_files_are_deleted(tenant, membership, media_root, run_command):
    crawling.create_rows()
    StoredImageFactory()
    set_tenant_logo(tenant, build_image_file())
    create_upload(membership, BytesIO(b"certificate"), "certificate.txt")
    for channel in ["organisation", "app_maker"]:
        screenshot = create_upload(membership, build_image_file(), "screenshot.jpg")
        create_feedback(membership, channel, "An idea", screenshot_id=screenshot.id)

    run_command()

    assert [path for path in media_root.rglob("*") if path.is_file()] == []


def test_other_tenant_is_unchanged(run_command):
    with activate_tenant(TenantFactory().id):
        crawling.create_rows()
        expected_rows = crawling.dump_tenant()

        run_command()

        assert crawling.dump_tenant() == expected_rows


def test_orphaned_account_is_deleted(membership, run_command):
    run_command()

    assert not User.objects.exists()


def test_account_with_other_membership_is_kept(membership, run_command):
    other_membership = create_membership_elsewhere(membership.user)

    run_command()

    assert list(list_user_memberships(membership.user)) == [other_membership]


def test_operator_account_is_kept(run_command):
    operator = MembershipFactory(user__is_operator=True).user

    run_command()

    assert list(User.objects.all()) == [operator]


def test_only_active_members_are_notified(membership, run_command, mailoutbox):
    MembershipFactory(status="invited")

    run_command()

    assert [message.to for message in mailoutbox] == [[membership.email]]


def test_incorrect_name_is_rejected(run_command):
    with pytest.raises(CommandError, match="No tenant has"):
        run_command(name="Another club")


def test_account_of_invited_dependant_is_deleted(membership, run_command):
    create_dependant(membership, invited_user=UserFactory())

    run_command()

    assert not User.objects.exists()


def test_account_invited_as_dependant_elsewhere_is_kept(membership, run_command):
    create_membership_elsewhere(None, invited_user=membership.user)

    run_command()

    assert User.objects.contains(membership.user)
