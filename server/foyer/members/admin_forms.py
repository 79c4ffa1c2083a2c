from typing import Any

from django import forms
from django.contrib import admin
from unfold import widgets

from foyer.console.admin_forms import GroupIdsField
from foyer.console.widgets import MemberSelectMultiple
from foyer.core.locales import list_time_zone_names
from foyer.members.importing.services import validate_member_list_size
from foyer.members.queries import list_guardian_candidates
from foyer.storage.validators import validate_file_size
from foyer.tenants.models import Guardianship, Language, Membership, Tenant
from foyer.tenants.modules import Module


def list_time_zone_choices() -> list[tuple[str, str]]:
    return [(name, name.replace("_", " ")) for name in list_time_zone_names()]


class OrganisationSettingsForm(forms.ModelForm):
    logo_file = forms.FileField(
        label="New logo",
        required=False,
        help_text="A square PNG or JPEG works best. It also appears in invitations.",
        validators=[validate_file_size],
        widget=widgets.UnfoldAdminFileFieldWidget({"accept": "image/*"}),
    )
    remove_logo = forms.BooleanField(required=False, widget=widgets.UnfoldBooleanSwitchWidget)
    time_zone = forms.ChoiceField(
        choices=list_time_zone_choices,
        help_text="You enter and read every time here in this zone.",
        widget=widgets.UnfoldAdminSelect2Widget,
    )
    # Optional, so that a request without the field keeps the stored language.
    language = forms.ChoiceField(
        choices=Language.choices,
        required=False,
        help_text="Used for invitations, and for members whose own language isn’t known.",
        widget=widgets.UnfoldAdminSelectWidget,
    )
    enabled_modules = forms.MultipleChoiceField(
        label="Modules",
        choices=Module.choices,
        required=False,
        help_text="Switching a module off hides it here and in the app. Its content is kept.",
        widget=widgets.UnfoldAdminCheckboxSelectMultipleWidget,
    )

    class Meta:
        model = Tenant
        fields = ["name", "primary_color", "time_zone", "language", "enabled_modules"]
        widgets = {"primary_color": widgets.UnfoldAdminColorInputWidget}


class MembershipForm(forms.ModelForm):
    group_ids = GroupIdsField(label="Groups")
    guardians = forms.ModelMultipleChoiceField(
        list_guardian_candidates(),
        required=False,
        help_text="They reply and fill in forms for this member, who then needs no e-mail address. "
        "A member with neither a guardian nor a sign-in loses their places at events.",
        widget=MemberSelectMultiple(Guardianship._meta.get_field("guardian"), admin.site),
    )

    class Meta:
        model = Membership
        fields = ["name", "role", "group_ids"]
        help_texts = {
            "email": "Saving a new address sends it an invitation. Any earlier code stops working.",
            "role": "Administrators can sign in here and change everything.",
            "is_guardian_only": "For a parent who isn’t a member themselves. They aren’t asked to "
            "reply, and can’t book or receive visitors.",
        }

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if "email" in self.fields:
            self.fields["email"].required = self.instance.user_id is not None
        if not self.instance._state.adding:
            guardians = Membership.objects.filter(dependant_links__dependant=self.instance)
            self.initial["guardians"] = list(guardians)


class MemberListUploadForm(forms.Form):
    file = forms.FileField(
        label="Member list",
        validators=[validate_member_list_size],
        widget=widgets.UnfoldAdminFileFieldWidget({"accept": ".csv,.tsv,.txt,.xlsx"}),
    )
