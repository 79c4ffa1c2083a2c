"""Finds the rows of one source, best matches first. Each query runs only when it is reached."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.contrib.postgres.lookups import TrigramWordSimilar
from django.contrib.postgres.search import SearchQuery, TrigramWordSimilarity
from django.db.models import Case, F, Q, QuerySet, TextField, Value, When
from django.db.models.functions import Cast
from django.db.models.lookups import GreaterThanOrEqual

from foyer.core.text_search import SEARCH_CONFIGURATION
from foyer.search.sources import SearchSource
from foyer.search.terms import MIN_SIMILARITY, Term

# The title's words without case or diacritics. This app's migration indexes their trigrams.
TITLE_WORDS = Cast("title_vector", TextField())


@dataclass(frozen=True)
class Match:
    source: SearchSource
    # Holds `body` unless the title has a word beginning for every word of the query.
    row: dict[str, Any]
    is_prefix_match: bool


def build_forms_query(terms: list[Term]) -> SearchQuery:
    """Match rows that have, for every term, a word that begins with it or is one of its forms."""
    clauses = [
        " | ".join([f"'{term.word}':*", *(f"'{form}'" for form in term.forms)]) for term in terms
    ]
    text = " & ".join(f"({clause})" for clause in clauses)
    return SearchQuery(text, config=SEARCH_CONFIGURATION, search_type="raw")


def build_term_filter(vector_column: str, term: Term) -> Q:
    has_form = Q(**{vector_column: build_forms_query([term])})
    if not term.allows_near_match:
        return has_form
    # Only the operator uses the index, and its own threshold is lower than MIN_SIMILARITY.
    is_candidate = TrigramWordSimilar(TITLE_WORDS, Value(term.folded_word))
    similarity = TrigramWordSimilarity(term.folded_word, TITLE_WORDS)
    return has_form | Q(is_candidate, GreaterThanOrEqual(similarity, MIN_SIMILARITY))


def filter_by_terms(source: SearchSource, rows: QuerySet[Any], terms: list[Term]) -> QuerySet[Any]:
    """Return word forms in titles, then in bodies, then near matches in titles."""
    vector_column = "full_vector" if source.body_column else "title_vector"
    forms_query = build_forms_query(terms)
    rank = Case(
        When(title_vector=forms_query, then=0),
        When(Q(**{vector_column: forms_query}), then=1),
        default=2,
    )
    matches = rows.filter(*(build_term_filter(vector_column, term) for term in terms))
    return matches.order_by(rank, *rows.query.order_by)


def list_match_queries(
    source: SearchSource, visible_rows: QuerySet[Any], prefix_query: SearchQuery, terms: list[Term]
) -> Iterator[tuple[QuerySet[Any], bool]]:
    """Yield each query with its `is_prefix_match`.

    Titles and bodies are separate queries, because a common word matches far more bodies.
    """
    rows = visible_rows.values("id", source.title_column, *source.detail_columns.values())
    yield rows.filter(title_vector=prefix_query), True
    if source.body_column:
        rows = rows.annotate(body=F(source.body_column))
        yield rows.filter(full_vector=prefix_query), True
    if terms:
        yield filter_by_terms(source, rows, terms), False


def find_matches(
    source: SearchSource,
    visible_rows: QuerySet[Any],
    prefix_query: SearchQuery,
    terms: list[Term],
    limit: int,
) -> list[Match]:
    matches_by_id: dict[UUID, Match] = {}
    for rows, is_prefix_match in list_match_queries(source, visible_rows, prefix_query, terms):
        for row in rows[:limit]:
            matches_by_id.setdefault(row["id"], Match(source, row, is_prefix_match))
        if len(matches_by_id) >= limit:
            break
    return list(matches_by_id.values())[:limit]
