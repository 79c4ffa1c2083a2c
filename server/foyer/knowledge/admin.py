from django import forms
from django.contrib import admin
from django.http import HttpRequest

from foyer.console.base import TenantModelAdmin
from foyer.console.forms import NotifyMembersForm
from foyer.knowledge import services
from foyer.knowledge.models import Article, Category
from foyer.richtext.admin import RichTextAdmin
from foyer.tenants.modules import Module


@admin.register(Category)
class CategoryAdmin(TenantModelAdmin):
    module = Module.KNOWLEDGE
    fields = ["name", "order"]
    list_display = ["name", "order"]
    list_editable = ["order"]
    search_fields = ["name"]

    def save_model(
        self, request: HttpRequest, obj: Category, form: forms.ModelForm, change: bool
    ) -> None:
        services.save_category(obj)


@admin.register(Article)
class ArticleAdmin(RichTextAdmin):
    module = Module.KNOWLEDGE
    form = NotifyMembersForm
    fields = ["title", "category", "body_html", "audience_group_ids", "notify_members"]
    list_display = ["title", "category", "updated_at"]
    list_filter = ["category"]
    list_select_related = ["category"]
    ordering = ["title", "id"]

    def save_model(
        self, request: HttpRequest, obj: Article, form: forms.ModelForm, change: bool
    ) -> None:
        services.save_article(obj, should_notify=form.cleaned_data["notify_members"])

    def delete_model(self, request: HttpRequest, obj: Article) -> None:
        services.delete_article(obj)
