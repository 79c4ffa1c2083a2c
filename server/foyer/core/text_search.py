"""Columns and indexes that make a model searchable from Home."""

from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVector, SearchVectorField
from django.db import models

# Created by this app's migration: `simple` with diacritics removed.
SEARCH_CONFIGURATION = "foyer"


def build_search_vector_field(*sources: str | models.Expression) -> models.GeneratedField:
    return models.GeneratedField(
        expression=SearchVector(*sources, config=SEARCH_CONFIGURATION),
        output_field=SearchVectorField(),
        db_persist=True,
    )


def build_search_indexes(name_prefix: str) -> list[models.Index]:
    """Return the indexes for a model's `title_vector` and `full_vector` fields."""
    return [
        GinIndex(fields=["title_vector"], name=f"{name_prefix}_title_search"),
        GinIndex(fields=["full_vector"], name=f"{name_prefix}_full_search"),
    ]
