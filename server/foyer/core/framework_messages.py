"""The field errors of Django and DRF that a member can cause.

Listing them puts them in Foyer's catalogues, which take precedence. The frameworks' own
translations mix formal and informal address.
"""

from django.utils.translation import gettext_lazy as _
from django.utils.translation import ngettext_lazy

FIELD_MESSAGES = [
    _("This field is required."),
    _("This field cannot be blank."),
    _("This field may not be blank."),
    _("Enter a valid email address."),
    _("A valid integer is required."),
    _("A valid number is required."),
    _("Ensure this field has no more than {max_length} characters."),
    _("Ensure this field has no more than {max_length} elements."),
    _("Ensure this value is greater than or equal to {min_value}."),
    _("Ensure this value is less than or equal to {max_value}."),
    _("Ensure this value is greater than or equal to %(limit_value)s."),
    _("Ensure this value is less than or equal to %(limit_value)s."),
    _("Ensure that there are no more than {max_digits} digits in total."),
    _("Ensure that there are no more than {max_decimal_places} decimal places."),
    _("Ensure that there are no more than {max_whole_digits} digits before the decimal point."),
]
MAX_LENGTH_MESSAGE = ngettext_lazy(
    "Ensure this value has at most %(limit_value)d character (it has %(show_value)d).",
    "Ensure this value has at most %(limit_value)d characters (it has %(show_value)d).",
    "limit_value",
)
