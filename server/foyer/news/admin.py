from uuid import UUID

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone
from django.utils.html import format_html

from foyer.console.effects import Effect
from foyer.console.filters import AudienceFilter
from foyer.console.lists import build_column, get_audience_url
from foyer.console.permissions import LeaderAccess
from foyer.core.writes import Values
from foyer.news import services
from foyer.news.admin_forms import PostForm
from foyer.news.models import Post, PostRead
from foyer.richtext.admin import RichTextAdmin
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module


@admin.register(Post)
class PostAdmin(RichTextAdmin):
    module = Module.NEWS
    empty_list_hint = "The latest posts appear on each member’s Home."
    leader_access = LeaderAccess.WRITE
    form = PostForm
    fields = [
        "title",
        "body_html",
        "cover",
        "published_at",
        "audience_group_ids",
        "notify_members",
        "is_urgent",
    ]
    readonly_fields = ["render_readers_link"]
    list_display = ["title", "get_status", build_column("published_at", "Date"), "format_audience"]
    list_filter = [AudienceFilter]
    ordering = ["-published_at", "-id"]
    row_date_attribute = "published_at"

    def get_fields(self, request: HttpRequest, obj: Post | None = None) -> list[str]:
        return self.fields + self.readonly_fields if obj else self.fields

    @admin.display(description="Readers")
    def render_readers_link(self, post: Post) -> str:
        html = '<a class="console-link" href="{}">See how many have read it</a>'
        return format_html(html, get_audience_url(post))

    @admin.display(description="Status")
    def get_status(self, post: Post) -> str:
        return "Scheduled" if post.published_at > timezone.now() else "Published"

    def create_row(self, actor: Membership, values: Values, options: Values) -> Post:
        return services.create_post(
            values, cover=options["cover"], should_notify=options["notify_members"]
        )

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_post(
            row_id,
            changes,
            cover=options["cover"],
            should_remove_cover=options["should_remove_cover"],
            should_notify=options["notify_members"],
        )

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        reads = PostRead.objects.filter(post__in=rows)
        return [Effect("Read receipts that are deleted too", reads, "read_at")]

    def delete_model(self, request: HttpRequest, obj: Post) -> None:
        services.delete_post(obj.id)
