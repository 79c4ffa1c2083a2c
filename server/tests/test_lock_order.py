"""A transaction locks users, then tenants, then memberships. Any other order can deadlock."""

import re

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from foyer.authentication.invitations import accept_invitation
from foyer.members.email_change import change_email
from foyer.privacy.dependants.services import complete_deletions
from foyer.privacy.models import GRACE_PERIOD
from foyer.privacy.services import complete_deletion, request_deletion
from foyer.privacy.tenant_deletion import delete_tenant
from foyer.tenants.tests.factories import MembershipFactory, UserFactory

USER, TENANT, MEMBERSHIP = LOCK_ORDER = ["accounts_user", "tenants_tenant", "tenants_membership"]
LOCKING_STATEMENT_PATTERNS = [
    r'SELECT .*? FROM "(\w+)".* FOR (?:NO KEY )?UPDATE',
    r'UPDATE "(\w+)"',
    r'DELETE FROM "(\w+)"',
]

pytestmark = pytest.mark.usefixtures("tenant")


def list_locked_tables(function, *arguments):
    """Call `function`, and return the tables of LOCK_ORDER in the order of their first row lock."""
    with CaptureQueriesContext(connection) as queries:
        function(*arguments)
    table_names = [
        match[1]
        for query in queries
        for pattern in LOCKING_STATEMENT_PATTERNS
        if (match := re.match(pattern, query["sql"]))
    ]
    return [name for name in dict.fromkeys(table_names) if name in LOCK_ORDER]


def test_rename_in_console_follows_lock_order(console_client):
    assert list_locked_tables(console_client.post, "/admin/name/", {"name": "Lena"}) == LOCK_ORDER


def test_invitation_acceptance_follows_lock_order():
    invitation = MembershipFactory(status="invited")

    table_names = list_locked_tables(accept_invitation, invitation.user, invitation.id)

    assert table_names == [USER, MEMBERSHIP]


def test_email_change_to_invited_address_follows_lock_order(membership):
    invitation = MembershipFactory(status="invited", user__display_name="")

    assert list_locked_tables(change_email, membership.user, invitation.user.email) == LOCK_ORDER


def test_deletion_request_follows_lock_order(membership):
    assert list_locked_tables(request_deletion, membership.user, None) == [USER, TENANT]


def test_account_deletion_follows_lock_order(membership, time_machine):
    request = request_deletion(membership.user, None)
    time_machine.move_to(timezone.now() + GRACE_PERIOD)

    assert list_locked_tables(complete_deletion, request.id) == LOCK_ORDER


def test_deletion_of_invited_dependant_follows_lock_order():
    user = UserFactory(display_name="")
    MembershipFactory(
        user=None, name="Maja", email=user.email, invited_user=user, deletion_due_at=timezone.now()
    )

    assert list_locked_tables(complete_deletions) == LOCK_ORDER


def test_tenant_deletion_follows_lock_order(tenant, membership):
    assert list_locked_tables(delete_tenant, tenant.id) == LOCK_ORDER
