"""Each account that has not joined the club, or has left it, is named "Private …"."""

import pytest

from foyer.console.tests.clients import read_csv_rows

LIST_PATH = "/admin/tenants/membership/"


def export_column(console_client, header):
    """Return one column of the member export, by the local part of the e-mail address."""
    headers, *rows = read_csv_rows(console_client.get(f"{LIST_PATH}export.csv"))
    email_index, value_index = headers.index("Email"), headers.index(header)
    return {row[email_index].removesuffix("@example.org"): row[value_index] for row in rows}


@pytest.mark.parametrize(
    ("account", "expected_name"),
    [
        pytest.param("lena", "Lena Fischer", id="active with an account name"),
        pytest.param("tom", "Tom Reed", id="active with an invited name"),
        pytest.param("maya", "Maya Okafor", id="active with both names"),
        pytest.param("unnamed", "", id="active with no name"),
        pytest.param("ivy", "Ivy Chen", id="invited with an invited name"),
        pytest.param("quentin", "", id="invited without an invited name"),
    ],
)
def test_member_keeps_the_name_that_the_tenant_saw(console_client, account, expected_name):
    assert export_column(console_client, "Name")[account] == expected_name


@pytest.mark.parametrize(("account", "expected_name"), [("rita", "Rita Stone"), ("ravi", "")])
def test_removed_member_returns_under_stored_name(console_client, account, expected_name):
    console_client.post(f"{LIST_PATH}add/", {"email": f"{account}@example.org", "role": "member"})

    assert export_column(console_client, "Name")[account] == expected_name


def test_members_keep_their_status(console_client):
    assert export_column(console_client, "Status") == {
        **dict.fromkeys(["dora", "lena", "maya", "tom", "unnamed"], "Joined"),
        **dict.fromkeys(["felix", "ivy", "quentin"], "Not joined yet"),
    }


def test_member_keeps_their_groups(console_client):
    assert export_column(console_client, "Groups")["tom"] == "Seniors"


@pytest.mark.parametrize(
    ("account", "expected_text"),
    [("ivy", "Sent 1 Mar 2027"), ("quentin", "Sending"), ("felix", "Not delivered")],
)
def test_invitation_keeps_its_delivery_status(console_client, account, expected_text):
    assert expected_text in console_client.get(LIST_PATH, {"q": f"{account}@example.org"}).text
