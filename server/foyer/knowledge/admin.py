from uuid import UUID

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.html import format_html

from foyer.console.base import TenantModelAdmin
from foyer.console.effects import Effect, format_day_and_time
from foyer.console.filters import AudienceFilter
from foyer.console.lists import get_audience_url
from foyer.core.writes import Values
from foyer.knowledge import services
from foyer.knowledge.admin_forms import ArticleForm
from foyer.knowledge.models import Article, ArticleConfirmation, Category
from foyer.richtext.admin import RichTextAdmin
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module


@admin.register(Category)
class CategoryAdmin(TenantModelAdmin):
    module = Module.KNOWLEDGE
    empty_list_hint = "Every article belongs to a category, such as Policies."
    fields = ["name", "order"]
    list_display = ["name", "order"]
    list_editable = ["order"]
    search_fields = ["name"]

    def create_row(self, actor: Membership, values: Values, options: Values) -> Category:
        return services.create_category(values)

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_category(row_id, changes)

    def delete_model(self, request: HttpRequest, obj: Category) -> None:
        services.delete_category(obj.id)


@admin.register(Article)
class ArticleAdmin(RichTextAdmin):
    module = Module.KNOWLEDGE
    empty_list_hint = "Write guides and policies, and ask members to confirm them."
    form = ArticleForm
    list_display = ["title", "category", "format_audience", "render_confirmations_link"]
    readonly_fields = ["render_confirmations_link"]
    list_filter = [AudienceFilter, "category"]
    list_select_related = ["category"]
    ordering = ["title", "id"]

    def get_fields(self, request: HttpRequest, obj: Article | None = None) -> list[str]:
        return [
            "title",
            "category",
            "body_html",
            "audience_group_ids",
            "requires_confirmation",
            "due_on",
            *(["render_confirmations_link"] if obj and obj.requires_confirmation else []),
            *(["reset_confirmations"] if obj else []),
            "notify_members",
        ]

    @admin.display(description="Confirmation", ordering="due_on")
    def render_confirmations_link(self, article: Article) -> str:
        if not article.requires_confirmation:
            return ""
        deadline = f" by {format_day_and_time(article.due_on)}" if article.due_on else ""
        html = 'To confirm{} · <a class="console-link" href="{}">See who has</a>'
        return format_html(html, deadline, get_audience_url(article))

    def create_row(self, actor: Membership, values: Values, options: Values) -> Article:
        return services.create_article(values, should_notify=options["notify_members"])

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_article(
            row_id,
            changes,
            should_notify=options["notify_members"],
            should_reset_confirmations=options["reset_confirmations"],
        )

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        confirmations = ArticleConfirmation.objects.filter(article__in=rows)
        return [Effect("Confirmations that are deleted too", confirmations, "confirmed_at")]

    def delete_model(self, request: HttpRequest, obj: Article) -> None:
        services.delete_article(obj.id)
