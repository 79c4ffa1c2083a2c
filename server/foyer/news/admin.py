from types import SimpleNamespace
from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.utils import timezone
from unfold.decorators import display

from foyer.console.forms import NotifyMembersForm
from foyer.news import services
from foyer.news.models import Post
from foyer.richtext.admin import RichTextAdmin
from foyer.richtext.forms import PictureField
from foyer.storage.signed_images import build_signed_image_url, store_image
from foyer.tenants.modules import Module


class PostForm(NotifyMembersForm):
    cover = PictureField(
        label="Cover picture", required=False, help_text="Shown twice as wide as it is high."
    )

    class Meta:
        labels = {"published_at": "Publish on"}
        help_texts = {"published_at": "With a later date, members see and hear of it only then."}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        post = self.instance
        if post.is_notification_pending:
            self.initial["notify_members"] = True
        if post.cover_image_id:
            # The widget previews any value that has a `url`.
            self.initial["cover"] = SimpleNamespace(url=build_signed_image_url(post.cover_image_id))


@admin.register(Post)
class PostAdmin(RichTextAdmin):
    module = Module.NEWS
    form = PostForm
    fields = ["title", "body_html", "cover", "published_at", "audience_group_ids", "notify_members"]
    list_display = ["title", "published_at", "get_status"]
    ordering = ["-published_at", "-id"]

    @display(description="Status", label={"Published": "success", "Scheduled": "warning"})
    def get_status(self, post: Post) -> str:
        return "Scheduled" if post.published_at > timezone.now() else "Published"

    def save_model(self, request: HttpRequest, obj: Post, form: PostForm, change: bool) -> None:
        if "cover" in form.changed_data:
            cover = form.cleaned_data["cover"]
            obj.cover_image = store_image(cover) if cover else None
        services.save_post(obj, should_notify=form.cleaned_data["notify_members"])

    def delete_model(self, request: HttpRequest, obj: Post) -> None:
        services.delete_post(obj)
