from typing import Any

from django import forms
from unfold.widgets import UnfoldAdminFileFieldWidget

from foyer.console.admin_forms import NotifyMembersForm
from foyer.storage.validators import MAX_FILE_MEGABYTES, validate_file_size


class FileItemForm(NotifyMembersForm):
    content = forms.FileField(
        label="File",
        help_text=f"Up to {MAX_FILE_MEGABYTES} MB.",
        validators=[validate_file_size],
        widget=UnfoldAdminFileFieldWidget,
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["name"].required = False
        self.fields["name"].help_text = "Leave this empty to use the file’s own name."
        if self.instance.storage_key:
            self.fields["content"].required = False
            self.fields["content"].label = "Replace with"
