"""Other forms of a word, questions and near matches."""

import pytest
from django.db import connection
from django.utils import timezone

from foyer.events.tests.factories import EventFactory
from foyer.files.tests.factories import FileItemFactory
from foyer.knowledge.tests.factories import ArticleFactory
from foyer.search.languages import GRAMMARS
from foyer.search.sources import SOURCES
from foyer.tenants.models import Language, Tenant

TITLE_CASES = [
    ("en", "policies", "Travel policy", ["policy"]),
    ("en", "expenses", "Expense claim", ["Expense"]),
    ("en", "regata", "Spring regatta", ["regatta"]),
    ("en", "versammlung", "Mitgliederversammlung", ["Mitgliederversammlung"]),
    ("en", "how do I claim expenses", "Claim expenses", ["Claim", "expenses"]),
    ("en", "How do I claim expenses?", "Claiming an expense in Italy", ["Claiming", "expense"]),
    ("en", "policy", "Our policies on police checks", ["policies"]),
    ("en", "plans", "Planning a session", ["Planning"]),
    ("en", "spr regata", "Spring regatta", ["Spring", "regatta"]),
    ("en", "calender", "Racing calendar", ["calendar"]),
    ("en", "regatat", "Spring regatta", ["regatta"]),
    ("en", "travel polciy", "Travel policy", ["Travel", "policy"]),
    ("en", "ergatta", "Summer regattas", ["regattas"]),
    ("fr", "Soiére", "Soirée du club", ["Soirée"]),
    ("de", "versammlung", "Mitgliederversammlung", ["Mitgliederversammlung"]),
    ("de", "Anträge", "Antrag auf Urlaub", ["Antrag"]),
    ("de", "Wo finde ich die Satzungen?", "Die Satzung", ["Satzung"]),
    ("de", "reservieren", "Reservierung der Boote", ["Reservierung"]),
    ("fr", "journaux", "Le journal du club", ["journal"]),
    ("fr", "comment réserver une salle", "Réservation des salles", ["Réservation", "salles"]),
    ("fr", "activites", "Activité du mois", ["Activité"]),
    ("es", "votaciones", "Votación anual", ["Votación"]),
    ("es", "¿Cómo puedo pagar las cuotas?", "Pago de la cuota", ["Pago", "cuota"]),
    ("es", "inscripcon", "Inscripción de socios", ["Inscripción"]),
]


@pytest.mark.parametrize(("language", "text", "title", "expected_matches"), TITLE_CASES)
def test_title_is_found_and_highlighted(member_client, language, text, title, expected_matches):
    Tenant.objects.update(language=language)
    ArticleFactory(title=title)

    [result] = member_client.get("/search", {"q": text}).json()["results"]

    segments = result["titleSegments"]
    assert [segment["text"] for segment in segments if segment["isMatch"]] == expected_matches


@pytest.mark.parametrize(
    ("language", "text", "title"),
    [
        ("en", "giraffe", "Travel policy"),
        ("en", "parking", "Marking the course"),
        ("en", "party", "Our partners"),
        ("en", "trail", "Time trial"),
        ("en", "202701", "Invoice 202710"),
        ("en", "cars", "Membership card"),
        ("en", "how do I", "Travel policy"),
        ("en", "regata dinner", "Spring regatta"),
        ("en", "202701", "Invoice 202702"),
        ("de", "Karten", "Kartoffelfest"),
        ("fr", "repas", "Réponse du maire"),
        ("es", "cena", "Centro deportivo"),
    ],
)
def test_unrelated_text_finds_nothing(search_titles, language, text, title):
    Tenant.objects.update(language=language)
    FileItemFactory(name=title)

    assert search_titles(text) == []


@pytest.mark.parametrize(("language", "expected_titles"), [("de", ["Haus"]), ("en", [])])
def test_forms_follow_tenant_language(search_titles, language, expected_titles):
    Tenant.objects.update(language=language)
    ArticleFactory(title="Haus")

    assert search_titles("Häuser") == expected_titles


def test_prefix_matches_precede_forms_and_near_matches(search_titles):
    ArticleFactory(title="A: Rebookings", body_html="Text")
    ArticleFactory(title="B: Boats", body_html="How to book one.")
    ArticleFactory(title="C: Book a boat", body_html="Text")
    ArticleFactory(title="D: Rooms", body_html="Bookings open at nine.")
    ArticleFactory(title="E: Bookings", body_html="Text")

    assert [title[0] for title in search_titles("bookings")] == ["E", "D", "C", "B", "A"]


def test_group_with_prefix_match_precedes_other_groups(search_titles):
    EventFactory(title="Policy workshop")
    ArticleFactory(title="Policies")

    assert search_titles("policies") == ["Policies", "Policy workshop"]


@pytest.mark.parametrize("text", ["regata", "regatat"])
def test_near_match_in_body_is_not_found(search_titles, text):
    ArticleFactory(title="Racing", body_html="The spring regatta.")

    assert search_titles(text) == []


@pytest.mark.parametrize(
    ("title", "expected_texts"),
    [("Travel", ["I read the ", "policy", " first."]), ("Travel policy", [])],
)
def test_snippet_shows_form_unless_title_matches(member_client, title, expected_texts):
    ArticleFactory(title=title, body_html="I read the policy first.")

    [result] = member_client.get("/search", {"q": "what are the policies"}).json()["results"]

    assert [segment["text"] for segment in result["snippetSegments"]] == expected_texts


def test_every_language_has_a_grammar():
    assert set(GRAMMARS) == set(Language)


@pytest.mark.parametrize("source", SOURCES, ids=lambda source: source.type)
def test_source_has_trigram_index(membership, source):
    table = source.list_rows(membership, timezone.now()).model._meta.db_table

    with connection.cursor() as cursor:
        assert f"{table}_title_trigrams" in connection.introspection.get_constraints(cursor, table)
