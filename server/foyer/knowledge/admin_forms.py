from django import forms
from unfold import widgets

from foyer.console.admin_forms import NotifyMembersForm


class ArticleForm(NotifyMembersForm):
    reset_confirmations = forms.BooleanField(
        label="Ask everyone to confirm again",
        required=False,
        help_text="Use this after an important change. The article returns to everyone’s Tasks.",
        widget=widgets.UnfoldBooleanSwitchWidget,
    )
