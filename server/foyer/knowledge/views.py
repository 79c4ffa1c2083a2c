from uuid import UUID

from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.queries import get_row_or_404
from foyer.knowledge import queries
from foyer.knowledge.responses import (
    ArticlePage,
    ArticleResponse,
    ArticleSummaryResponse,
    CategoryPage,
    CategoryResponse,
)
from foyer.richtext.markup import sign_image_sources
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView


class CategoryListView(TenantView):
    module = Module.KNOWLEDGE

    @extend_schema(operation_id="listCategories", responses=CategoryPage)
    def get(self, request: Request) -> Response:
        """Answer, as one page, the categories in which the member can read an article."""
        rows = queries.list_category_rows()
        results = [CategoryResponse(**row) for row in rows if row["article_count"] > 0]
        return Response(CategoryPage(results=results, next=None))


class ArticleListView(TenantView):
    module = Module.KNOWLEDGE

    @extend_schema(
        operation_id="listArticles", parameters=[CURSOR_PARAMETER], responses=ArticlePage
    )
    def get(self, request: Request, id: UUID) -> Response:
        """Answer 404 for a category in which the member can read no article."""
        article_rows = queries.list_article_rows().filter(category_id=id)
        rows, next_url = paginate_rows(request, article_rows, ordering=("title", "id"))
        if not rows and not article_rows.exists():
            raise Http404
        results = [ArticleSummaryResponse(**row) for row in rows]
        return Response(ArticlePage(results=results, next=next_url))


class ArticleDetailView(TenantView):
    module = Module.KNOWLEDGE

    @extend_schema(operation_id="getArticle", responses=ArticleResponse)
    def get(self, request: Request, id: UUID) -> Response:
        article_rows = queries.list_article_rows("body_html", "updated_at")
        row = get_row_or_404(article_rows, id=id)
        row["body_html"] = sign_image_sources(row["body_html"])
        return Response(ArticleResponse(**row))
