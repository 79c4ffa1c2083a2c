from uuid import UUID

from django.http import Http404
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.validation import validate_body
from foyer.knowledge import queries, services
from foyer.knowledge.responses import (
    ArticlePage,
    ArticleResponse,
    CategoryPage,
    build_article_response,
    build_article_summary,
    build_category_response,
)
from foyer.knowledge.serializers import ArticleConfirmationSerializer
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView


def render_article(membership: Membership, article_id: UUID) -> Response:
    article = get_object_or_404(queries.list_article_details(membership), id=article_id)
    return Response(build_article_response(article, membership))


class CategoryListView(TenantView):
    module = Module.KNOWLEDGE

    @extend_schema(operation_id="listCategories", responses=CategoryPage)
    def get(self, request: Request) -> Response:
        """Answer, as one page, the categories in which the member can read an article."""
        categories = queries.list_categories(self.membership)
        results = [
            build_category_response(category) for category in categories if category.article_count
        ]
        return Response(CategoryPage(results=results, next=None))


class ArticleListView(TenantView):
    module = Module.KNOWLEDGE

    @extend_schema(
        operation_id="listArticles", parameters=[CURSOR_PARAMETER], responses=ArticlePage
    )
    def get(self, request: Request, id: UUID) -> Response:
        """Answer 404 for a category in which the member can read no article."""
        articles = queries.list_article_summaries(self.membership).filter(category_id=id)
        page, next_url = paginate_rows(request, articles, ordering=("title", "id"))
        if not page and not articles.exists():
            raise Http404
        results = [build_article_summary(article) for article in page]
        return Response(ArticlePage(results=results, next=next_url))


class ArticleDetailView(TenantView):
    module = Module.KNOWLEDGE

    @extend_schema(operation_id="getArticle", responses=ArticleResponse)
    def get(self, request: Request, id: UUID) -> Response:
        return render_article(self.membership, id)


class ArticleConfirmationView(TenantView):
    module = Module.KNOWLEDGE

    @extend_schema(
        operation_id="confirmArticle",
        request=ArticleConfirmationSerializer,
        responses=ArticleResponse,
    )
    def put(self, request: Request, id: UUID) -> Response:
        """Answer 409 `article_changed` if it needs no confirmation, or one of a later version."""
        values = validate_body(request, ArticleConfirmationSerializer)
        services.confirm_article(self.membership, id, **values)
        return render_article(self.membership, id)
