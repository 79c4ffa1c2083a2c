import pytest

from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory, TenantFactory
from foyer.visits.kiosk import hosts
from foyer.visits.kiosk.hosts import MAX_HOST_COUNT
from foyer.visits.kiosk.services import LOOKUP_PERIOD, MAX_LOOKUP_COUNT
from foyer.visits.models import KioskDevice
from foyer.visits.tests.factories import KioskDeviceFactory


def search_hosts(client, text):
    return client.get("/kiosk/hosts", {"q": text}).json()["results"]


@pytest.fixture
def host(tenant):
    return MembershipFactory(name="Chloé O’Neil-Ward", user__email="cw@example.org")


@pytest.mark.parametrize("text", ["chl", "CHLOE", "ward", "o'ne", "ward chl"])
def test_word_beginning_returns_only_id_and_name(kiosk_client, host, text):
    expected_host = {"id": str(host.id), "displayName": "Chloé O’Neil-Ward"}

    assert search_hosts(kiosk_client, text) == [expected_host]


@pytest.mark.usefixtures("host")
@pytest.mark.parametrize(
    "text", ["", "c", "ch", "c c c", "c-c-c", "ch wa", "c%", "%%", "':*", "hloe", "cw@example.org"]
)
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


def test_search_of_distinct_names_runs_one_query(tenant, django_assert_num_queries):
    MembershipFactory.create_batch(3)

    with django_assert_num_queries(1):
        hosts.search_hosts("member")


@pytest.mark.parametrize("values", [{"is_guardian_only": True}, {"user": None}], ids=str)
def test_member_who_cannot_host_is_not_found(kiosk_client, values):
    MembershipFactory(name="Hana Müller", **values)

    assert search_hosts(kiosk_client, "Hana") == []


@pytest.mark.parametrize(("name", "text"), [("Wei Li", "li"), ("Wei Li", "li w"), ("山田", "山")])
def test_short_whole_word_finds_only_that_name(kiosk_client, name, text):
    MembershipFactory(name=name)
    MembershipFactory(name="Liam Ward")

    assert [host["displayName"] for host in search_hosts(kiosk_client, text)] == [name]


@pytest.mark.parametrize(
    ("host_count", "expected_has_more"), [(MAX_HOST_COUNT, False), (MAX_HOST_COUNT + 1, True)]
)
def test_response_says_whether_more_hosts_match(kiosk_client, host_count, expected_has_more):
    MembershipFactory.create_batch(host_count)

    assert kiosk_client.get("/kiosk/hosts?q=member").json()["hasMore"] == expected_has_more


def test_hosts_of_one_name_are_distinguished_by_groups(kiosk_client):
    for group_name in ("Design", "Finance"):
        MembershipFactory(name="Alex Morgan", group_ids=[GroupFactory(name=group_name).id])

    assert {host["detail"] for host in search_hosts(kiosk_client, "alex")} == {"Design", "Finance"}


def test_hosts_of_one_name_and_group_are_distinguished_by_masked_email(kiosk_client):
    for email in ("alex.morgan@example.org", "alex.morgan2@example.org"):
        MembershipFactory(name="Alex Morgan", user__email=email)

    details = {host["detail"] for host in search_hosts(kiosk_client, "alex")}

    assert details == {"a•••n@example.org", "a•••2@example.org"}


def test_search_past_the_limit_returns_429(kiosk_client):
    KioskDevice.objects.update(lookup_count=MAX_LOOKUP_COUNT - 1)

    assert [kiosk_client.get("/kiosk/hosts?q=ale").status_code for _ in range(2)] == [200, 429]


def test_limit_resets_after_its_period(kiosk_client, time_machine):
    KioskDevice.objects.update(lookup_count=MAX_LOOKUP_COUNT)

    time_machine.shift(LOOKUP_PERIOD)

    assert kiosk_client.get("/kiosk/hosts?q=ale").status_code == 200


def test_limit_of_another_kiosk_does_not_apply(kiosk_client):
    KioskDeviceFactory(lookup_count=MAX_LOOKUP_COUNT)

    assert kiosk_client.get("/kiosk/hosts?q=ale").status_code == 200
