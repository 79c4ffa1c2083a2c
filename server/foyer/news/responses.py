from datetime import datetime
from typing import Any
from uuid import UUID

from foyer.core.responses import ApiStruct, Page
from foyer.richtext.markup import sign_image_sources
from foyer.storage.signed_images import build_signed_image_url


class CoverImageResponse(ApiStruct):
    """`url` expires; `id` identifies the image in a cache."""

    id: UUID
    url: str


class PostSummaryResponse(ApiStruct):
    id: UUID
    title: str
    excerpt: str
    published_at: datetime
    cover_image: CoverImageResponse | None
    is_read: bool


class PostResponse(PostSummaryResponse):
    body_html: str


class PostPage(Page):
    results: list[PostSummaryResponse]
    unread_count: int


def build_cover_response(image_id: UUID | None) -> CoverImageResponse | None:
    return CoverImageResponse(image_id, build_signed_image_url(image_id)) if image_id else None


def build_summary_fields(row: dict[str, Any]) -> dict[str, Any]:
    return {
        "id": row["id"],
        "title": row["title"],
        "excerpt": row["excerpt"],
        "published_at": row["published_at"],
        "cover_image": build_cover_response(row["cover_image_id"]),
        "is_read": not row["is_unread"],
    }


def build_post_summary(row: dict[str, Any]) -> PostSummaryResponse:
    return PostSummaryResponse(**build_summary_fields(row))


def build_post_response(row: dict[str, Any]) -> PostResponse:
    return PostResponse(**build_summary_fields(row), body_html=sign_image_sources(row["body_html"]))
