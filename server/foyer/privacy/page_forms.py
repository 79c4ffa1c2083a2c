"""The three steps of the public deletion page."""

from datetime import timedelta

from django import forms
from django.core import signing
from django.utils.translation import gettext_lazy as _

from foyer.accounts.models import User

TOKEN_SALT = "foyer.privacy.deletion_page"
TOKEN_LIFETIME = timedelta(minutes=15)


def issue_page_token(user: User) -> str:
    return signing.dumps(str(user.id), salt=TOKEN_SALT)


class EmailForm(forms.Form):
    email = forms.EmailField(
        label=_("E-mail address"),
        max_length=254,
        widget=forms.EmailInput({"autocomplete": "email"}),
    )


class CodeForm(forms.Form):
    email = forms.EmailField(widget=forms.HiddenInput)
    code_id = forms.UUIDField(widget=forms.HiddenInput)
    code = forms.CharField(
        label=_("Six-digit code"),
        max_length=32,
        widget=forms.TextInput(
            {"autofocus": True, "autocomplete": "one-time-code", "inputmode": "numeric"}
        ),
    )


class ChoiceForm(forms.Form):
    """`token` proves that the code was entered. The pressed button sets one of the others."""

    token = forms.CharField()
    is_whole_account = forms.BooleanField(required=False)
    tenant_id = forms.UUIDField(required=False)
    cancelled_id = forms.UUIDField(required=False)
    dependant_id = forms.UUIDField(required=False)
    cancelled_dependant_id = forms.UUIDField(required=False)

    def clean_token(self) -> User:
        token = self.cleaned_data["token"]
        try:
            user_id = signing.loads(token, salt=TOKEN_SALT, max_age=TOKEN_LIFETIME)
            return User.objects.get(id=user_id)
        except (signing.BadSignature, User.DoesNotExist) as error:
            raise forms.ValidationError("The token is invalid or has expired.") from error
