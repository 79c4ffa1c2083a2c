from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.news import queries, services
from foyer.news.responses import PostPage, PostResponse, build_post_response, build_post_summary
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView


class PostListView(TenantView):
    module = Module.NEWS

    @extend_schema(operation_id="listPosts", parameters=[CURSOR_PARAMETER], responses=PostPage)
    def get(self, request: Request) -> Response:
        now = timezone.now()
        posts = queries.list_post_summaries(self.membership, now)
        page, next_url = paginate_rows(request, posts, ordering=("-published_at", "-id"))
        results = [build_post_summary(post) for post in page]
        unread_count = queries.list_unread_posts(self.membership, now).count()
        return Response(PostPage(results=results, next=next_url, unread_count=unread_count))


class PostDetailView(TenantView):
    module = Module.NEWS

    @extend_schema(operation_id="getPost", responses=PostResponse)
    def get(self, request: Request, id: UUID) -> Response:
        post = get_object_or_404(queries.list_post_details(self.membership, timezone.now()), id=id)
        return Response(build_post_response(post))


class PostReadView(TenantView):
    module = Module.NEWS

    @extend_schema(operation_id="markPostRead", request=None, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        services.mark_post_read(self.membership, id)
        return Response(status=204)


class PostReadAllView(TenantView):
    module = Module.NEWS

    @extend_schema(operation_id="markAllPostsRead", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        services.mark_all_posts_read(self.membership)
        return Response(status=204)
