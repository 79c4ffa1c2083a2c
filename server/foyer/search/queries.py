from collections.abc import Iterator
from datetime import datetime
from itertools import islice
from typing import Any

from django.contrib.postgres.search import SearchQuery
from django.db.models import F, QuerySet

from foyer.core.text_search import build_prefix_query
from foyer.search.highlighting import extract_snippet, highlight_text, list_prefixes
from foyer.search.responses import SearchResponse, SearchResult
from foyer.search.sources import SOURCES, ResultType, SearchSource
from foyer.tenants.models import Membership

GROUP_LIMIT = 5
SINGLE_TYPE_LIMIT = 50


def find_rows(
    source: SearchSource, visible_rows: QuerySet[Any], query: SearchQuery, limit: int
) -> Iterator[dict[str, Any]]:
    """Yield up to `limit` title matches, then body matches, which also hold `body`.

    A common word matches far more bodies than titles, so that query runs only when it is reached.
    """
    rows = visible_rows.values("id", source.title_column, *source.detail_columns.values())
    title_matches = list(rows.filter(title_vector=query)[:limit])
    yield from title_matches
    if source.body_column:
        title_match_ids = {row["id"] for row in title_matches}
        matches = rows.filter(full_vector=query).annotate(body=F(source.body_column))
        yield from (row for row in matches[:limit] if row["id"] not in title_match_ids)


def build_result(
    source: SearchSource, row: dict[str, Any], prefixes: tuple[str, ...]
) -> SearchResult:
    title = row[source.title_column]
    body = row.get("body", "")
    body_text = " · ".join(body) if isinstance(body, list) else body
    return SearchResult(
        type=source.type,
        id=row["id"],
        title=title,
        title_segments=highlight_text(title, prefixes),
        snippet_segments=highlight_text(extract_snippet(body_text, prefixes), prefixes),
        **{name: row[column] for name, column in source.detail_columns.items()},
    )


def search_content(
    membership: Membership, now: datetime, text: str, result_type: ResultType | None = None
) -> SearchResponse:
    response = SearchResponse(results=[], truncated_types=[])
    query = build_prefix_query(text)
    if query is None:
        return response
    prefixes = list_prefixes(text)
    limit = SINGLE_TYPE_LIMIT if result_type else GROUP_LIMIT
    for source in SOURCES:
        if membership.tenant.has_module(source.module) and result_type in (None, source.type):
            # One extra row tells whether the group is truncated.
            rows = find_rows(source, source.list_rows(membership, now), query, limit + 1)
            response.results += [build_result(source, row, prefixes) for row in islice(rows, limit)]
            if next(rows, None):
                response.truncated_types.append(source.type)
    return response
