"""The page on which organisers set their own name, as members do in the app's Profile."""

from django import forms
from django.contrib import messages
from django.core.exceptions import ValidationError
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect

from foyer.accounts.models import DISPLAY_NAME_MAX_LENGTH
from foyer.console.access import get_organiser
from foyer.organising.views.pages import render_page
from foyer.tenants.services import rename_user


class NameForm(forms.Form):
    name = forms.CharField(
        label="Full name",
        max_length=DISPLAY_NAME_MAX_LENGTH,
        help_text="Shown here and in the app, in every organisation that you have joined.",
        error_messages={"required": "Enter your name."},
        widget=forms.TextInput({"autocomplete": "name"}),
    )


def change_name(request: HttpRequest) -> HttpResponse:
    user = get_organiser(request).get_user()
    form = NameForm(request.POST or None, initial={"name": user.display_name})
    if form.is_valid():
        try:
            rename_user(user, form.cleaned_data["name"])
        except ValidationError as error:
            form.add_error("name", ValidationError(error.messages))
        else:
            messages.success(request, "Your name is saved.")
            return redirect("admin:index")
    return render_page(
        request, "organising/name.html", "Your name", {"eyebrow": "Your account", "form": form}
    )
