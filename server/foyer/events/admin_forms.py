from django import forms
from unfold.widgets import UnfoldAdminSingleDateWidget

from foyer.console.admin_forms import NotifyMembersForm


class EventForm(NotifyMembersForm):
    repeat_until = forms.DateField(
        label="Repeat weekly until",
        required=False,
        help_text="Creates a separate event for each week, at the same local time.",
        widget=UnfoldAdminSingleDateWidget,
    )

    class Meta:
        help_texts = {
            "capacity": "Leave empty for no limit. Raising it gives places to the waitlist; "
            "lowering it removes nobody."
        }
