from datetime import datetime
from uuid import UUID

from msgspec.structs import asdict

from foyer.core.responses import ApiStruct, Page
from foyer.news.queries import PostWithReadState
from foyer.richtext.markup import sign_image_sources
from foyer.storage.responses import CoverImageResponse, build_cover_response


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


def build_post_summary(post: PostWithReadState) -> PostSummaryResponse:
    return PostSummaryResponse(
        id=post.id,
        title=post.title,
        excerpt=post.excerpt,
        published_at=post.published_at,
        cover_image=build_cover_response(post.cover_image_id),
        is_read=not post.is_unread,
    )


def build_post_response(post: PostWithReadState) -> PostResponse:
    body_html = sign_image_sources(post.body_html)
    return PostResponse(**asdict(build_post_summary(post)), body_html=body_html)
