from typing import Any

from django import forms
from unfold.widgets import UnfoldAdminTextareaWidget

from foyer.feedback.models import MESSAGE_MAX_LENGTH


class FeedbackReplyForm(forms.ModelForm):
    reply = forms.CharField(
        label="Answer",
        help_text="The member is told, and reads this in the app.",
        max_length=MESSAGE_MAX_LENGTH,
        required=False,
        widget=UnfoldAdminTextareaWidget({"rows": 5}),
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.initial["reply"] = self.instance.reply
