import pytest

from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory
from foyer.visits.queries import MAX_HOST_COUNT


def search_hosts(client, text):
    return client.get("/kiosk/hosts", {"q": text}).json()["results"]


@pytest.fixture
def host(tenant):
    return MembershipFactory(name="Chloé O’Neil-Ward", user__email="cw@example.org")


@pytest.mark.parametrize("text", ["ch", "CHLOE", "ward", "o'ne", "ward chl"])
def test_word_beginning_returns_only_id_and_name(kiosk_client, host, text):
    expected_host = {"id": str(host.id), "displayName": "Chloé O’Neil-Ward"}

    assert search_hosts(kiosk_client, text) == [expected_host]


@pytest.mark.usefixtures("host")
@pytest.mark.parametrize("text", ["", "c", "c%", "%%", "':*", "hloe", "cw@example.org"])
def test_other_text_returns_no_host(kiosk_client, text):
    assert search_hosts(kiosk_client, text) == []


def test_results_are_limited(kiosk_client):
    MembershipFactory.create_batch(MAX_HOST_COUNT + 1)

    assert len(search_hosts(kiosk_client, "member")) == MAX_HOST_COUNT


@pytest.mark.parametrize("status", ["invited", "removed"])
def test_inactive_member_is_excluded(kiosk_client, status):
    MembershipFactory(status=status)

    assert search_hosts(kiosk_client, "member") == []


def test_member_of_other_tenant_is_excluded(kiosk_client):
    with activate_tenant(TenantFactory().id):
        MembershipFactory()

    assert search_hosts(kiosk_client, "member") == []


def test_search_runs_two_queries(kiosk_client, django_assert_num_queries):
    with django_assert_num_queries(2):
        search_hosts(kiosk_client, "member")


@pytest.mark.parametrize("values", [{"is_guardian_only": True}, {"user": None}], ids=str)
def test_member_who_cannot_host_is_not_found(kiosk_client, values):
    MembershipFactory(name="Hana Müller", **values)

    assert search_hosts(kiosk_client, "Hana") == []
