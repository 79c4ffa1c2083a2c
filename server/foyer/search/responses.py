from datetime import datetime
from uuid import UUID

from foyer.core.responses import ApiStruct
from foyer.search.sources import ResultType


class TextSegment(ApiStruct):
    text: str
    is_match: bool


class SearchResult(ApiStruct, omit_defaults=True):
    """`snippetSegments` is empty when the title alone matches."""

    type: ResultType
    id: UUID
    title: str
    title_segments: list[TextSegment]
    snippet_segments: list[TextSegment]
    detail: str | None = None
    starts_at: datetime | None = None
    cancelled_at: datetime | None = None
    published_at: datetime | None = None
    size_bytes: int | None = None


class SearchResponse(ApiStruct):
    """`truncatedTypes` lists the types that have more matches than `results` holds."""

    results: list[SearchResult]
    truncated_types: list[ResultType]
