import pytest
from hypothesis import HealthCheck, given, settings, strategies

from foyer.events.tests.factories import EventFactory
from foyer.files.tests.factories import FileItemFactory
from foyer.search.serializers import MAX_QUERY_LENGTH

TITLE_CASES = [
    ("Café evening", "cafe", ["Café"]),
    ("Café evening", "CAFÉ", ["Café"]),
    ("Cafe evening", "cafe\u0301", ["Cafe"]),
    ("Mu\u0308ller cup", "müller", ["Mu\u0308ller"]),
    ("Straße nach Łódź", "strasse lodz", ["Straße", "Łódź"]),
    ("İzmir ışık", "izmir isik", ["İzmir", "ışık"]),
    ("Water safety briefing", " brief   wat ", ["Water", "briefing"]),
    ("Water safety briefing", '"safety"', ["safety"]),
    ("Water safety briefing", "-safety!", ["safety"]),
    ("St Anne’s hall", "anne's", ["Anne’s"]),
    ("Women's squad", "women’s", ["Women's"]),
    ("Women’s squad", "womens", ["Women’s"]),
    ("Womens eight", "women's", ["Womens"]),
    ("New e-mail list", "email", ["e-mail"]),
    ("New email list", "e-mail", ["email"]),
    ("January step-up", "step up", ["step-up"]),
    ("Radio RRC-0142", "0142", ["RRC-0142"]),
    ("Kayak/canoe day", "canoe", ["canoe"]),
    ("Start at 10.30", "10:30", ["10", "30"]),
    ("The 5km run", "5k", ["5km"]),
    ("Q&A night", "q&a", ["Q", "A"]),
    ("🚣 Regatta🎉", "regatta", ["Regatta"]),
    ("Общее собрание", "СОБР", ["собрание"]),
    ("Πρωινός καφές", "ΚΑΦΕΣ", ["καφές"]),
    ("اجتماع النادي", "اجت", ["اجتماع"]),
    ("हिन्दी कक्षा", "हिन्", ["हिन्दी"]),
    ("정기 총회 안내", "총회", ["총회"]),
    ("春季東京大会", "東京", ["東", "京"]),
]


def search_title_segments(client, title, text):
    EventFactory(title=title)
    [result] = client.get("/search", {"q": text}).json()["results"]
    return result["titleSegments"]


@pytest.mark.parametrize(("title", "text", "expected_matches"), TITLE_CASES)
def test_query_highlights_matching_words(member_client, title, text, expected_matches):
    segments = search_title_segments(member_client, title, text)

    assert [segment["text"] for segment in segments if segment["isMatch"]] == expected_matches


@pytest.mark.parametrize(("title", "text"), [(title, text) for title, text, _ in TITLE_CASES])
def test_segments_join_to_title(member_client, title, text):
    segments = search_title_segments(member_client, title, text)

    assert "".join(segment["text"] for segment in segments) == title


@pytest.mark.parametrize("text", ["plan", "2027", "pdf", "safety_plan-2027.pdf"])
def test_query_finds_part_of_file_name(search_titles, text):
    FileItemFactory(name="Safety_plan-2027.pdf")

    assert search_titles(text) == ["Safety_plan-2027.pdf"]


@pytest.mark.parametrize(
    "text", ["", "  ", "afety", "safety dinner", "safety | dinner", "!dinner", ":*", "%", "'", "\\"]
)
def test_query_without_matching_words_finds_nothing(search_titles, text):
    EventFactory(title="Water safety briefing")

    assert search_titles(text) == []


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("a" * MAX_QUERY_LENGTH, 200), ("a" * (MAX_QUERY_LENGTH + 1), 400), ("a\x00", 400)],
)
def test_query_is_validated(member_client, text, expected_status):
    assert member_client.get("/search", {"q": text}).status_code == expected_status


@settings(deadline=None, derandomize=True, suppress_health_check=list(HealthCheck))
@given(text=strategies.text(strategies.characters(codec="utf-8", min_codepoint=1), max_size=50))
def test_arbitrary_text_returns_200(member_client, text):
    assert member_client.get("/search", {"q": text, "type": "event"}).status_code == 200
