from argparse import ArgumentTypeError

from django import forms

from foyer.accounts.models import normalize_email


def parse_email(value: str) -> str:
    try:
        return normalize_email(forms.EmailField(max_length=254).clean(value))
    except forms.ValidationError as error:
        raise ArgumentTypeError(f"{value!r} is not a valid e-mail address.") from error
