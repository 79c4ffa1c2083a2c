from typing import Any

from django.utils import timezone

from foyer.console.admin_forms import NotifyMembersForm
from foyer.richtext.cover_forms import CoverForm


class PostForm(NotifyMembersForm, CoverForm):
    class Meta:
        labels = {"published_at": "Publish on"}
        help_texts = {
            "published_at": "With a later date, members see and hear of it only then.",
            "is_urgent": "Always notifies members, also in their quiet hours. Those whom no push "
            "reaches get the post by e-mail.",
        }

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance._state.adding:
            self.initial["published_at"] = timezone.now().replace(second=0)
        if self.instance.is_notification_pending:
            self.initial["notify_members"] = True
