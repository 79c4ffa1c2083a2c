"""Columns, indexes and queries that make a model searchable by word beginnings."""

from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchQuery, SearchVector, SearchVectorField
from django.db import models
from django.db.models import Func, Value
from django.db.models.functions import Cast

from foyer.core.words import UNSPACED_CHARACTERS, WORD_JOINERS, split_words

# Created by this app's migration: `simple` with diacritics removed.
SEARCH_CONFIGURATION = "foyer"

# Generated columns store the result, so a change here needs a migration that recreates them.
TEXT_REPLACEMENTS = [
    # Also index "e-mail" and "women's" as "email" and "womens".
    (rf"(\w+)[{WORD_JOINERS}](\w+)", r"\& \1\2"),
    # PostgreSQL's parser keeps "kayak/canoe", "plan.pdf" and unspaced text as single words.
    (rf"[!-/:-@[-`{{-~]|([{UNSPACED_CHARACTERS}])", r" \1 "),
    # Lowercasing never produces the Greek final sigma.
    ("ς", "σ"),
]


def separate_words(source: str | models.Expression) -> Func:
    text: Func = Cast(source, models.TextField())
    for pattern, replacement in TEXT_REPLACEMENTS:
        arguments = text, Value(pattern), Value(replacement), Value("g")
        text = Func(*arguments, function="regexp_replace", output_field=models.TextField())
    return text


class WordVector(SearchVector):
    """The words of `sources`, split where `split_words` splits a query."""

    def __init__(self, *sources: str | models.Expression) -> None:
        super().__init__(*map(separate_words, sources), config=SEARCH_CONFIGURATION)


def build_search_vector_field(*sources: str | models.Expression) -> models.GeneratedField:
    return models.GeneratedField(
        expression=WordVector(*sources), output_field=SearchVectorField(), db_persist=True
    )


def build_search_indexes(name_prefix: str) -> list[models.Index]:
    """Return the indexes for a model's `title_vector` and `full_vector` fields."""
    return [
        GinIndex(fields=["title_vector"], name=f"{name_prefix}_title_search"),
        GinIndex(fields=["full_vector"], name=f"{name_prefix}_full_search"),
    ]


def build_term_clause(words: list[str]) -> str:
    """Match all of `words`, or their concatenation: "e-mail" also finds "email"."""
    clause = " & ".join(f"'{word}':*" for word in words)
    return clause if len(words) == 1 else f"({clause} | '{''.join(words)}':*)"


def build_prefix_query(text: str) -> SearchQuery | None:
    """Match rows with a word beginning for every word of `text`. None if `text` has no words.

    Only letters, digits and marks reach PostgreSQL, so no input acts as a tsquery operator.
    """
    terms = dict.fromkeys(text.replace("ς", "σ").split())
    clauses = [build_term_clause(words) for words in map(split_words, terms) if words]
    if not clauses:
        return None
    return SearchQuery(" & ".join(clauses), config=SEARCH_CONFIGURATION, search_type="raw")
