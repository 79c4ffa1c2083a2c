from datetime import datetime
from uuid import UUID

from foyer.core.responses import ApiStruct, Page


class CategoryResponse(ApiStruct):
    id: UUID
    name: str
    order: int
    article_count: int


class CategoryPage(Page):
    results: list[CategoryResponse]


class ArticleSummaryResponse(ApiStruct):
    id: UUID
    title: str
    excerpt: str
    category_id: UUID
    category_name: str


class ArticleResponse(ArticleSummaryResponse):
    body_html: str
    updated_at: datetime


class ArticlePage(Page):
    results: list[ArticleSummaryResponse]
