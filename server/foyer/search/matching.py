"""Finds the rows of one source, best matches first."""

from dataclasses import dataclass
from typing import Any

from django.contrib.postgres.lookups import TrigramWordSimilar
from django.contrib.postgres.search import SearchQuery, TrigramWordSimilarity
from django.db import connection
from django.db.models import Case, F, IntegerChoices, Q, QuerySet, TextField, Value, When
from django.db.models.functions import Cast
from django.db.models.lookups import GreaterThanOrEqual

from foyer.core.text_search import SEARCH_CONFIGURATION
from foyer.search.sources import SearchSource
from foyer.search.terms import MIN_SIMILARITY, Term, list_transpositions

# The title's words without case or diacritics. This app's migration indexes their trigrams.
TITLE_WORDS = Cast("title_vector", TextField())


class Rank(IntegerChoices):
    PREFIX_IN_TITLE = 0
    PREFIX_IN_BODY = 1
    FORM_IN_TITLE = 2
    FORM_IN_BODY = 3
    NEAR = 4


@dataclass(frozen=True)
class Match:
    source: SearchSource
    # May lack `body` if `rank` is PREFIX_IN_TITLE.
    row: dict[str, Any]
    rank: Rank

    @property
    def is_by_prefix(self) -> bool:
        return self.rank in (Rank.PREFIX_IN_TITLE, Rank.PREFIX_IN_BODY)


def configure_query_planner() -> None:
    """Make PostgreSQL use the search indexes until the current transaction ends.

    It prices a trigram or text match like an integer comparison, and so prefers to scan a table,
    which takes 20 times as long. The higher price must not start its JIT compiler.
    """
    with connection.cursor() as cursor:
        cursor.execute("SET LOCAL cpu_operator_cost = 0.25; SET LOCAL jit = off")


def build_forms_query(terms: list[Term]) -> SearchQuery:
    """Match rows that have, for every term, a word that begins with it or is one of its forms."""
    clauses = [
        " | ".join([f"'{term.word}':*", *(f"'{form}'" for form in term.forms)]) for term in terms
    ]
    text = " & ".join(f"({clause})" for clause in clauses)
    return SearchQuery(text, config=SEARCH_CONFIGURATION, search_type="raw")


def build_transpositions_query(term: Term) -> SearchQuery:
    text = " | ".join(f"'{word}':*" for word in list_transpositions(term.word))
    return SearchQuery(text, config=SEARCH_CONFIGURATION, search_type="raw")


def build_term_filter(vector_column: str, term: Term) -> Q:
    has_form = Q(**{vector_column: build_forms_query([term])})
    if not term.allows_near_match:
        return has_form
    # Only the operator uses the index, and its own threshold is lower than MIN_SIMILARITY.
    is_candidate = TrigramWordSimilar(TITLE_WORDS, Value(term.folded_word))
    similarity = TrigramWordSimilarity(term.folded_word, TITLE_WORDS)
    is_similar = Q(is_candidate, GreaterThanOrEqual(similarity, MIN_SIMILARITY))
    return has_form | Q(title_vector=build_transpositions_query(term)) | is_similar


def select_body(source: SearchSource) -> F | Value:
    return F(source.body_column) if source.body_column else Value("")


def list_ranked_rows(
    source: SearchSource, rows: QuerySet[Any, Any], prefix_query: SearchQuery, terms: list[Term]
) -> QuerySet[Any, Any]:
    """Return all matching `rows` with their `body`, in the order of their `rank`."""
    vector_column = "full_vector" if source.body_column else "title_vector"
    is_match = Q(**{vector_column: prefix_query})
    cases = [
        When(title_vector=prefix_query, then=Rank.PREFIX_IN_TITLE),
        When(is_match, then=Rank.PREFIX_IN_BODY),
    ]
    if terms:
        is_match |= Q(*(build_term_filter(vector_column, term) for term in terms))
        forms_query = build_forms_query(terms)
        cases += [
            When(title_vector=forms_query, then=Rank.FORM_IN_TITLE),
            When(Q(**{vector_column: forms_query}), then=Rank.FORM_IN_BODY),
        ]
    rank = Case(*cases, default=Rank.NEAR)
    matches = rows.filter(is_match).annotate(body=select_body(source), rank=rank)
    return matches.order_by("rank", *rows.query.order_by)


def find_title_matches(
    source: SearchSource, rows: QuerySet[Any, Any], prefix_query: SearchQuery, limit: int
) -> list[Match]:
    title_rows = rows.filter(title_vector=prefix_query)
    return [Match(source, row, Rank.PREFIX_IN_TITLE) for row in title_rows[:limit]]


def find_body_matches(
    source: SearchSource, rows: QuerySet[Any, Any], prefix_query: SearchQuery, limit: int
) -> list[Match]:
    is_body_match = Q(full_vector=prefix_query) & ~Q(title_vector=prefix_query)
    body_rows = rows.filter(is_body_match).annotate(body=select_body(source))
    return [Match(source, row, Rank.PREFIX_IN_BODY) for row in body_rows[:limit]]


def find_matches(
    source: SearchSource,
    visible_rows: QuerySet[Any],
    prefix_query: SearchQuery,
    terms: list[Term],
    limit: int,
    is_single_word: bool,
) -> list[Match]:
    """Return up to `limit` matches, best first.

    Ranking reads the search vector of every match. It is skipped when prefix matches fill
    `limit`, as titles do for a common word and long bodies for several.
    """
    rows = visible_rows.values("id", source.title_column, *source.detail_columns.values())
    if is_single_word:
        title_matches = find_title_matches(source, rows, prefix_query, limit)
        if len(title_matches) == limit:
            return title_matches
    elif source.has_long_bodies:
        body_matches = find_body_matches(source, rows, prefix_query, limit)
        if len(body_matches) == limit:
            return [*find_title_matches(source, rows, prefix_query, limit), *body_matches][:limit]
    ranked_rows = list_ranked_rows(source, rows, prefix_query, terms)[:limit]
    return [Match(source, row, Rank(row["rank"])) for row in ranked_rows]
