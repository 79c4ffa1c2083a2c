from types import SimpleNamespace
from typing import Any

from foyer.console.admin_forms import NotifyMembersForm
from foyer.richtext.admin_forms import NormalizedImageField
from foyer.storage.images import NormalizedImage
from foyer.storage.signed_images import build_signed_image_url


class PostForm(NotifyMembersForm):
    cover = NormalizedImageField(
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

    def clean_cover(self) -> NormalizedImage | None:
        """Return the new cover. A file field gives False when cleared, else its initial value."""
        value = self.cleaned_data["cover"]
        self.cleaned_data["should_remove_cover"] = value is False
        return value if isinstance(value, NormalizedImage) else None
