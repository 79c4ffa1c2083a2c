from uuid import UUID

from django.contrib import admin
from django.http import HttpRequest

from foyer.console.admin_forms import NotifyMembersForm
from foyer.console.base import TenantModelAdmin
from foyer.core.writes import Values
from foyer.knowledge import services
from foyer.knowledge.models import Article, Category
from foyer.richtext.admin import RichTextAdmin
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module


@admin.register(Category)
class CategoryAdmin(TenantModelAdmin):
    module = Module.KNOWLEDGE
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
    form = NotifyMembersForm
    fields = ["title", "category", "body_html", "audience_group_ids", "notify_members"]
    list_display = ["title", "category", "updated_at"]
    list_filter = ["category"]
    list_select_related = ["category"]
    ordering = ["title", "id"]

    def create_row(self, actor: Membership, values: Values, options: Values) -> Article:
        return services.create_article(values, should_notify=options["notify_members"])

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_article(row_id, changes, should_notify=options["notify_members"])

    def delete_model(self, request: HttpRequest, obj: Article) -> None:
        services.delete_article(obj.id)
