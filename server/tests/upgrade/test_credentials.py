from tests.clients import ApiClient
from tests.upgrade.clients import create_token_client
from tests.upgrade.released import CREDENTIALS, IDS


def test_access_token_identifies_its_user(member_client):
    assert member_client.get("/me").json()["user"]["email"] == "maya@example.org"


def test_refresh_token_gives_working_access_token():
    response = ApiClient().post("/auth/refresh", {"refreshToken": CREDENTIALS["refresh_token"]})

    assert create_token_client(response.json()["accessToken"]).get("/home").status_code == 200


def test_access_token_of_removed_member_is_refused():
    client = create_token_client(CREDENTIALS["removed_member_access_token"])

    assert client.get("/home").json()["code"] == "membership_removed"


def test_kiosk_token_registers_expected_visitor(member_client):
    kiosk_client = create_token_client(CREDENTIALS["kiosk_token"])

    kiosk_client.post("/kiosk/arrivals", {"hostId": IDS["maya"], "visitorName": "Ada Byron"})

    assert member_client.get(f"/visits/{IDS['expected_visit']}").json()["status"] == "arrived"


def test_invite_code_starts_sign_in_of_its_address(mailoutbox):
    ApiClient().post("/auth/start", {"inviteCode": CREDENTIALS["invite_code"]})

    assert [message.to for message in mailoutbox] == [["ivy@example.org"]]


def test_sign_in_code_verifies():
    body = {"signInId": CREDENTIALS["sign_in_id"], "code": CREDENTIALS["sign_in_code"]}

    assert "accessToken" in ApiClient().post("/auth/verify", body).json()
