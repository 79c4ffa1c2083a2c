from datetime import datetime

from django.db import transaction

from foyer.core.text_search import build_prefix_query
from foyer.search.highlighting import highlight_prefixes, highlight_terms
from foyer.search.matching import Match, Rank, configure_query_planner, find_matches
from foyer.search.responses import SearchResponse, SearchResult
from foyer.search.sources import SOURCES, ResultType
from foyer.search.terms import Term, load_terms
from foyer.tenants.models import Membership

GROUP_LIMIT = 5
SINGLE_TYPE_LIMIT = 50


def join_lines(body: str | list[str]) -> str:
    """Return `body`, which is text or a meeting's agenda items, as one line."""
    lines = body.splitlines() if isinstance(body, str) else body
    return " · ".join(line for line in lines if line.strip())


def build_result(match: Match, text: str, terms: list[Term]) -> SearchResult:
    """Highlight only the words by which the row was found."""
    source = match.source
    title = match.row[source.title_column]
    body_text = "" if match.rank == Rank.PREFIX_IN_TITLE else join_lines(match.row["body"])
    if match.is_by_prefix:
        title_segments, snippet_segments = highlight_prefixes(title, body_text, text)
    else:
        title_segments, snippet_segments = highlight_terms(title, body_text, terms)
    return SearchResult(
        type=source.type,
        id=match.row["id"],
        title=title,
        title_segments=title_segments,
        snippet_segments=snippet_segments,
        **{name: match.row[column] for name, column in source.detail_columns.items()},
    )


@transaction.atomic(savepoint=False)
def search_content(
    membership: Membership, now: datetime, text: str, result_type: ResultType | None = None
) -> SearchResponse:
    response = SearchResponse(results=[], truncated_types=[])
    prefix_query = build_prefix_query(text)
    if prefix_query is None:
        return response
    configure_query_planner()
    terms = load_terms(membership.tenant, text)
    limit = SINGLE_TYPE_LIMIT if result_type else GROUP_LIMIT
    is_single_word = len(text.split()) == 1
    groups = []
    for source in SOURCES:
        if membership.tenant.has_module(source.module) and result_type in (None, source.type):
            rows = source.list_rows(membership, now)
            # One extra row shows whether the group is truncated.
            matches = find_matches(source, rows, prefix_query, terms, limit + 1, is_single_word)
            if matches:
                groups.append(matches)
    # Groups that start with a prefix match come first. The sort is stable.
    groups.sort(key=lambda matches: not matches[0].is_by_prefix)
    for matches in groups:
        response.results += [build_result(match, text, terms) for match in matches[:limit]]
        if len(matches) > limit:
            response.truncated_types.append(matches[0].source.type)
    return response
