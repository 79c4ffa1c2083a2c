import re

import pytest

from foyer.console.tests.browser_forms import open_form
from foyer.console.tests.clients import ConsoleClient, create_console_client
from foyer.tenants.models import Membership
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory, UserFactory


def sign_in(client, email, mailoutbox, next_url="/admin/"):
    code_url = client.post(f"/admin/login/?next={next_url}", {"email": email}).url
    code = re.search(r"\d{6}", mailoutbox[-1].body).group()
    return client.post(code_url, {"code": code})


def test_path_without_trailing_slash_redirects_to_sign_in(db):
    response = ConsoleClient().get("/admin", follow=True)

    assert "Send code" in response.text


@pytest.mark.parametrize(("fetch_site", "is_offered"), [("cross-site", True), ("none", False)])
def test_only_a_link_from_another_site_offers_the_existing_session(db, fetch_site, is_offered):
    response = ConsoleClient().get("/admin/login/", headers={"Sec-Fetch-Site": fetch_site})

    assert ("I’m already signed in" in response.text) == is_offered


def test_administrator_signs_in_with_emailed_code(administrator, mailoutbox):
    client = ConsoleClient()

    sign_in(client, administrator.user.email, mailoutbox)

    assert administrator.tenant.name in client.get("/admin/").text


def test_sign_in_ignores_external_next_url(administrator, mailoutbox):
    response = sign_in(ConsoleClient(), administrator.user.email, mailoutbox, "//example.org")

    assert response.url == "/admin/"


def test_member_cannot_sign_in(membership, mailoutbox):
    client = ConsoleClient()

    response = sign_in(client, membership.user.email, mailoutbox)

    assert "isn’t an administrator" in response.text
    assert client.get("/admin/").status_code == 302


def test_incorrect_code_shows_error(administrator):
    client = ConsoleClient()
    client.post("/admin/login/", {"email": administrator.user.email})

    assert "That code is not right." in client.post("/admin/login/code/", {"code": "1"}).text


def test_sign_in_requires_csrf_token(administrator):
    client = ConsoleClient(enforce_csrf_checks=True)

    assert client.post("/admin/login/", {"email": administrator.user.email}).status_code == 403


def test_operator_needs_no_membership(db):
    client = create_console_client(UserFactory(is_operator=True))

    assert client.get("/admin/").status_code == 200


def test_operator_cannot_list_members(membership):
    client = create_console_client(UserFactory(is_operator=True))

    assert client.get("/admin/tenants/membership/").status_code == 403


@pytest.mark.parametrize("change", [{"role": "member"}, {"status": "removed"}])
def test_access_ends_with_administrator_membership(change, administrator, console_client):
    Membership.objects.filter(id=administrator.id).update(**change)

    assert console_client.get("/admin/").url.startswith("/admin/login/")


def test_sign_out_ends_session(console_client):
    console_client.post("/admin/logout/")

    assert console_client.get("/admin/").url.startswith("/admin/login/")


def test_switch_selects_other_administered_tenant(administrator, console_client):
    other_tenant = TenantFactory()
    with activate_tenant(other_tenant.id):
        MembershipFactory(user=administrator.user, role="admin")
        other_member = MembershipFactory()

    console_client.post("/admin/switch/", {"tenant_id": other_tenant.id})

    assert str(other_member.id) in console_client.get("/admin/tenants/membership/").text


def test_switch_rejects_tenant_without_administrator_role(administrator, console_client):
    other_tenant = TenantFactory()
    with activate_tenant(other_tenant.id):
        MembershipFactory(user=administrator.user)

    assert console_client.post("/admin/switch/", {"tenant_id": other_tenant.id}).status_code == 404


def test_console_session_does_not_authenticate_api_request(console_client):
    assert console_client.get("/me").status_code == 401


def test_api_request_does_not_read_session(member_client):
    assert not member_client.get("/me").wsgi_request.session.accessed


def test_csrf_cookie_is_sent_to_every_path(db):
    assert ConsoleClient().get("/admin/login/").cookies["csrftoken"]["path"] == "/"


def test_double_click_sends_one_code(administrator, mailoutbox):
    fields = open_form(ConsoleClient(), "/admin/login/") | {"email": administrator.email}

    ConsoleClient().post("/admin/login/", fields)
    ConsoleClient().post("/admin/login/", fields)

    assert len(mailoutbox) == 1


def test_code_works_after_browser_discards_first_response(administrator, mailoutbox):
    client = ConsoleClient()
    fields = open_form(client, "/admin/login/") | {"email": administrator.email}
    ConsoleClient().post("/admin/login/", fields)
    code_url = client.post("/admin/login/", fields).url

    response = client.post(code_url, {"code": re.search(r"\d{6}", mailoutbox[0].body).group()})

    assert response.url == "/admin/"


def test_reopened_sign_in_page_sends_new_code(administrator, mailoutbox):
    client = ConsoleClient()

    for _ in range(2):
        fields = open_form(client, "/admin/login/") | {"email": administrator.email}
        client.post("/admin/login/", fields)

    assert len(mailoutbox) == 2


def test_leader_signs_in_with_emailed_code(leader, mailoutbox):
    client = ConsoleClient()

    sign_in(client, leader.email, mailoutbox)

    assert client.get("/admin/").status_code == 200
