from django.db import connection
from django.test.utils import CaptureQueriesContext

from foyer.members.invitations import Invitee, create_invited_members
from foyer.members.tests.test_members import run_action
from foyer.tenants.models import Membership


def count_removal_queries(client, member_count):
    emails = (f"{member_count}.{index}@example.org" for index in range(member_count))
    create_invited_members(map(Invitee, emails))
    invitations = Membership.objects.filter(status="invited")
    with CaptureQueriesContext(connection) as queries:
        run_action(client, "delete_selected", invitations.all())
    assert not invitations.exists()
    return len(queries)


def test_query_count_is_independent_of_member_count(console_client):
    assert count_removal_queries(console_client, 3) >= count_removal_queries(console_client, 40)
