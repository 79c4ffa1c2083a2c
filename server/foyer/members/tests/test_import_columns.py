import pytest

from foyer.members.importing.columns import find_column_error, list_columns
from foyer.members.importing.headings import match_heading
from foyer.members.importing.layout import read_layout
from foyer.members.tests.member_lists import parse_member_list

EXPECTED_PERSON = ("ida@example.org", "Ida Böhm", ["Sculls"])
EQUIVALENT_LISTS = {
    "german": "Nr.;Name;Vorname;E-Mail-Adresse;Sparte\n7;Böhm;Ida;ida@example.org;Sculls",
    "french": "Nom;Prénom;Courriel;Équipe\nBöhm;Ida;ida@example.org;Sculls",
    "spanish": "Nº socio,Nombre,Apellidos,Correo,Grupo\n7,Ida,Böhm,ida@example.org,Sculls",
    "member_number": "Member,Name,Email,Team\n1042,Ida Böhm,ida@example.org,Sculls",
    "member_name": "Player,Contact,Squad\nIda Böhm,ida@example.org,Sculls",
    "directory": (
        "displayName,Manager,userPrincipalName,givenName,surname,department\n"
        "Böhm Ida,boss@example.org,ida@example.org,Ida,Böhm,Sculls"
    ),
    "address_book": (
        "Given Name,Family Name,Labels,E-mail 1 - Type,E-mail 1 - Value,E-mail 2 - Value\n"
        "Ida,Böhm,* myContacts ::: Sculls,* Work,ida@example.org,"
    ),
    "nbsp": "Name,Email,Labels\nIda\xa0Böhm,ida@example.org,Sculls\xa0:::\xa0*\xa0starred",
    "own_guardian": "Name,Parent,Parent email,Team\nIda Böhm,Ida Böhm,ida@example.org,Sculls",
    "check_marks": "Name,Email,Sculls,Sweep,Paid\nIda Böhm,ida@example.org,X,,yes",
}
HEADINGS_BY_USE = {
    "name": ["Full name", "Child's name", "Mitgliedsname", "Nom de l’enfant", "Nombre completo"],
    "last_name": ["Nachname", "Nom de famille", "Primer apellido"],
    "groups": ["Team name", "Group 2", "Abteilung", "Nom du groupe", "Sección"],
    "guardian_name": [
        "Parent/Carer",
        "Mother’s name",
        "Erziehungsberechtigte/r",
        "Name des Vaters",
        "Responsable légal 1",
        "Nombre del tutor",
    ],
    "guardian_first_name": ["Parent1FirstName", "Prénom de la mère"],
    "guardian_email": ["Guardian 2 e-mail", "E-Mail der Eltern", "Correo de la madre"],
    "ignored": ["Parent phone", "Parental consent", "Muttersprache", "Emergency contact name"],
}


def parse_people(text, **options):
    member_list = parse_member_list(text.encode(), options)
    assert member_list.errors == []
    return [(person.email, person.name, person.group_names) for person in member_list.people]


@pytest.mark.parametrize(
    ("heading", "expected_use"),
    [(heading, use) for use, headings in HEADINGS_BY_USE.items() for heading in headings],
)
def test_heading_suggests_use(heading, expected_use):
    assert match_heading(heading) == expected_use


@pytest.mark.parametrize("text", EQUIVALENT_LISTS.values(), ids=EQUIVALENT_LISTS)
def test_list_is_read_without_choices(text):
    assert parse_people(text) == [EXPECTED_PERSON]


def test_member_number_is_not_part_of_name():
    text = "Member,First name,Email\n77,Ida,ida@example.org"

    assert parse_people(text) == [("ida@example.org", "Ida", [])]


def test_list_of_addresses_needs_no_header():
    expected_people = [("ida@example.org", "", []), ("bo@example.org", "", [])]

    assert parse_people("ida@example.org\nbo@example.org") == expected_people


def test_unknown_headings_take_chosen_uses():
    text = "Imię;Nazwisko;Poczta;Sekcja\nIda;Böhm;ida@example.org;Sculls"
    options = {"column_0": "first_name", "column_1": "last_name", "column_3": "groups"}

    assert parse_people(text, **options) == [EXPECTED_PERSON]


def test_two_last_names_are_joined():
    text = "Nombre,Apellido 1,Apellido 2,Correo\nAna,Ruiz,Gil,ana@example.org"

    assert parse_people(text) == [("ana@example.org", "Ana Ruiz Gil", [])]


def test_yes_and_no_column_can_be_group():
    text = "Email,Board\na@example.org,Yes\nb@example.org,No"

    people = parse_people(text, column_1="group_flag")

    assert [group_names for _, _, group_names in people] == [["Board"], []]


def test_unknown_flag_is_reported():
    content = b"Email,Board\na@example.org,resigned"

    [error] = parse_member_list(content, {"column_1": "group_flag"}).errors

    assert error.message.startswith("“resigned” under “Board” isn’t a tick.")


def test_two_email_columns_are_refused():
    layout = read_layout(b"Home,Work\na@example.org,b@example.org", {})

    error = find_column_error(list_columns(layout, {"column_1": "email"}))

    assert error == "“Home” and “Work” are both used as “E-mail address”. Change one."


def test_guardian_columns_are_paired_by_heading():
    content = b"Name,Mother,Father,Father email,Mother email\nLi,Mo,Fa,f@example.org,m@example.org"

    [person] = parse_member_list(content, {}).people

    assert dict(person.guardians) == {"m@example.org": "Mo", "f@example.org": "Fa"}


def test_childs_address_beside_parent_name_is_reported():
    [warning] = parse_member_list(b"Name,Email,Parent\nLi Wu,li.wu@example.org,Mo Wu", {}).warnings

    assert "looks like the address of Li Wu, but is used for Mo Wu" in warning.message
