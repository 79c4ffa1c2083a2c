from datetime import date, datetime
from uuid import UUID

from msgspec.structs import asdict

from foyer.core.responses import ApiStruct, Page
from foyer.knowledge.models import Article
from foyer.knowledge.queries import ArticleWithConfirmation, CategoryWithCount
from foyer.richtext.markup import sign_image_sources
from foyer.tenants.models import Membership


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


class ArticleConfirmationResponse(ApiStruct):
    """`confirmedAt` is null until the member has confirmed this `version`."""

    version: int
    due_on: date | None
    confirmed_at: datetime | None


class ArticleResponse(ArticleSummaryResponse):
    """`confirmation` is null unless the member must confirm the article."""

    body_html: str
    updated_at: datetime
    confirmation: ArticleConfirmationResponse | None


class ArticlePage(Page):
    results: list[ArticleSummaryResponse]


def build_category_response(category: CategoryWithCount) -> CategoryResponse:
    return CategoryResponse(
        id=category.id,
        name=category.name,
        order=category.order,
        article_count=category.article_count,
    )


def build_article_summary(article: Article) -> ArticleSummaryResponse:
    return ArticleSummaryResponse(
        id=article.id,
        title=article.title,
        excerpt=article.excerpt,
        category_id=article.category_id,
        category_name=article.category.name,
    )


def build_article_response(
    article: ArticleWithConfirmation, membership: Membership
) -> ArticleResponse:
    must_confirm = article.requires_confirmation and article.is_participant(membership)
    confirmation = ArticleConfirmationResponse(
        article.confirmation_version, article.due_on, article.confirmed_at
    )
    return ArticleResponse(
        **asdict(build_article_summary(article)),
        body_html=sign_image_sources(article.body_html),
        updated_at=article.updated_at,
        confirmation=confirmation if must_confirm else None,
    )
