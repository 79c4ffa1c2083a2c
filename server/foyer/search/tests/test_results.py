from datetime import timedelta

from django.utils import timezone

from foyer.events.tests.factories import EventFactory
from foyer.forms.tests.factories import FormFactory
from foyer.knowledge.tests.factories import ArticleFactory
from foyer.meetings.tests.factories import MeetingFactory
from foyer.news.tests.factories import PostFactory
from foyer.search.queries import GROUP_LIMIT
from foyer.search.sources import SOURCES


def get_snippet(client, text):
    [result] = client.get("/search", {"q": text}).json()["results"]
    return [segment["text"] for segment in result["snippetSegments"]]


def test_results_are_grouped_by_type_with_title_matches_first(search_titles):
    PostFactory(title="Safety notice")
    EventFactory(title="Capsize drill", description="Safety first.")
    PostFactory(title="River closed", body_html="<p>For safety.</p>")
    EventFactory(title="Safety briefing")

    assert search_titles("safety") == [
        "Safety briefing",
        "Capsize drill",
        "Safety notice",
        "River closed",
    ]


def test_title_with_several_words_precedes_earlier_body_match(search_titles):
    now = timezone.now()
    EventFactory(title="Drill", description="A safety briefing.", starts_at=now + timedelta(1))
    EventFactory(title="Safety briefing", starts_at=now + timedelta(2))

    assert search_titles("safety briefing") == ["Safety briefing", "Drill"]


def test_title_with_several_words_precedes_full_group_of_body_matches(search_titles):
    ArticleFactory(title="Z: Safety briefing")
    for index in range(GROUP_LIMIT + 1):
        ArticleFactory(title=f"{index}: Drill", body_html="A safety briefing.")

    assert [title[0] for title in search_titles("safety briefing")] == ["Z", "0", "1", "2", "3"]


def test_match_in_title_and_body_is_listed_once_in_full_group(search_titles):
    ArticleFactory(title="A safety briefing", body_html="A safety briefing.")
    ArticleFactory.create_batch(GROUP_LIMIT + 1, title="Drill", body_html="A safety briefing.")

    assert search_titles("safety briefing").count("A safety briefing") == 1


def test_upcoming_events_precede_past_events(search_titles):
    for day_offset in [-9, 9, -1, 1]:
        EventFactory(title=f"Race {day_offset}", starts_at=timezone.now() + timedelta(day_offset))

    assert search_titles("race") == ["Race 1", "Race 9", "Race -1", "Race -9"]


def test_words_match_across_title_and_body(search_titles):
    EventFactory(title="Capsize drill", description="Bring a towel.")

    assert search_titles("drill towel") == ["Capsize drill"]


def test_snippet_starts_shortly_before_body_match(member_client):
    PostFactory(body_html=f"<p>{'Filler text. ' * 50}Read the <b>safety</b> notice.</p>")

    assert get_snippet(member_client, "safe") == ["…Filler text. Read the ", "safety", " notice."]


def test_snippet_joins_agenda_items(member_client):
    MeetingFactory(agenda_items=["Welcome", "Café budget"])

    assert get_snippet(member_client, "cafe") == ["Welcome · ", "Café", " budget"]


def test_snippet_separates_heading_from_paragraph(member_client):
    PostFactory(body_html="<h2>Capsizing</h2><p>Stay with the boat.</p>")

    assert get_snippet(member_client, "stay") == ["Capsizing · ", "Stay", " with the boat."]


def test_snippet_does_not_start_with_separator(member_client):
    PostFactory(body_html="<h2>Rules for capsizing</h2><p>You must always stay close.</p>")

    assert get_snippet(member_client, "stay") == ["…You must always ", "stay", " close."]


def test_snippet_separates_lines_of_description(member_client):
    EventFactory(description="What to bring\r\n\r\nTowel")

    assert get_snippet(member_client, "towel") == ["What to bring · ", "Towel"]


def test_title_match_has_no_snippet(member_client):
    FormFactory(title="Safety report", description="Report a safety concern.")

    assert get_snippet(member_client, "safety") == []


def test_group_over_limit_is_truncated(member_client):
    EventFactory.create_batch(GROUP_LIMIT + 1, title="Race")

    assert len(member_client.get("/search?q=race").json()["results"]) == GROUP_LIMIT


def test_truncated_types_lists_only_groups_over_limit(member_client):
    EventFactory.create_batch(GROUP_LIMIT + 1, title="Race")
    PostFactory.create_batch(GROUP_LIMIT, title="Race")

    body = member_client.get("/search?q=race").json()

    assert body["truncatedTypes"] == ["event"]


def test_type_parameter_returns_more_results_of_one_type(search_titles):
    EventFactory.create_batch(GROUP_LIMIT + 1, title="Race day")
    PostFactory(title="Race report")

    assert search_titles("race", type="event") == ["Race day"] * (GROUP_LIMIT + 1)


def test_search_runs_at_most_two_queries_per_type(search_titles, django_assert_num_queries):
    EventFactory.create_batch(3, title="Race")

    # Authentication, the planner's settings and two stem lookups come first.
    with django_assert_num_queries(4 + 2 * len(SOURCES)):
        search_titles("race")


def test_several_words_take_second_query_only_for_long_bodies(
    search_titles, django_assert_num_queries
):
    long_source_count = sum(source.has_long_bodies for source in SOURCES)

    with django_assert_num_queries(4 + len(SOURCES) + long_source_count):
        search_titles("where is the regata")
