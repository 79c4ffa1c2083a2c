from functools import cache
from io import BytesIO
from typing import Any

from PIL import Image, ImageDraw

from dev.demo.organisations import DemoOrganisation
from foyer.forms.models import FieldKind, Form, FormField
from foyer.forms.services import submit_form
from foyer.uploads.services import create_upload

# Each field is (key, label, kind, required, *options).
FORMS: dict[str, tuple[str, list[tuple[Any, ...]]]] = {
    "Damage report": (
        "",
        [
            ("boat", "Which boat?", FieldKind.TEXT, True),
            ("day", "When did it happen?", FieldKind.DATE, True),
            ("usable", "Can it still be used?", FieldKind.CHOICE, False, "Yes", "No", "Not sure"),
            ("photo", "Photo of the damage", FieldKind.PHOTO, True),
        ],
    ),
    "Expense claim": (
        "The treasurer pays approved claims at the end of each month.",
        [
            ("purpose", "What was it for?", FieldKind.TEXT, True),
            ("amount", "Amount in pounds", FieldKind.NUMBER, True),
            ("day", "Date of purchase", FieldKind.DATE, False),
            ("receipt", "Receipt", FieldKind.DOCUMENT, False),
            ("photo", "Photo of the item", FieldKind.PHOTO, False),
        ],
    ),
    "Kit order": (
        "Orders go to the supplier on the first of the month.",
        [
            ("item", "Item", FieldKind.CHOICE, True, "All-in-one", "Splash jacket", "Hoodie"),
            ("size", "Size", FieldKind.CHOICE, True, "XS", "S", "M", "L", "XL"),
            ("quantity", "How many?", FieldKind.NUMBER, True),
            ("initials", "Initials to embroider", FieldKind.TEXT, False),
        ],
    ),
    "Safety incident report": (
        "Report every capsize, collision and near miss within a day.",
        [
            ("day", "Date of the incident", FieldKind.DATE, True),
            ("type", "What kind?", FieldKind.CHOICE, True, "Capsize", "Collision", "Near miss"),
            ("details", "What happened?", FieldKind.TEXT, True),
            ("injured", "How many people were hurt?", FieldKind.NUMBER, True),
            ("photo", "Photo of the scene", FieldKind.PHOTO, False),
            ("statement", "Witness statement", FieldKind.DOCUMENT, False),
        ],
    ),
}


@cache
def draw_damaged_hull() -> bytes:
    image = Image.new("RGB", (800, 600), "#CFE6EE")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 380, 800, 600), fill="#5E9FB3")
    canvas.chord((-300, 20, 760, 460), 0, 180, fill="#F6F1E4")
    canvas.rectangle((0, 226, 762, 256), fill="#0E7C66")
    crack = [(330, 270), (372, 312), (350, 338), (412, 366), (398, 404)]
    canvas.line(crack, fill="#4A3F35", width=9, joint="curve")
    output = BytesIO()
    image.save(output, "JPEG", quality=95)
    return output.getvalue()


def create_form(title: str) -> Form:
    description, fields = FORMS[title]
    form = Form.objects.create(title=title, description=description)
    FormField.objects.bulk_create(
        FormField(
            form=form,
            key=key,
            label=label,
            kind=kind,
            required=required,
            options=options,
            position=position,
        )
        for position, (key, label, kind, required, *options) in enumerate(fields)
    )
    return form


def seed_forms(organisation: DemoOrganisation) -> None:
    forms = {title: create_form(title) for title in FORMS}

    def seed_submission(account_key: str, title: str, day_offset: int, **answers: Any) -> None:
        submission = submit_form(organisation.accounts[account_key], forms[title].id, answers)
        submission.submitted_at = organisation.get_local_time(day_offset, "19:20")
        submission.save(update_fields=["submitted_at"])

    photo = create_upload(organisation.accounts["alex"], BytesIO(draw_damaged_hull()), "Bow.jpg")
    seed_submission(
        "alex",
        "Damage report",
        -3,
        boat="Kingfisher",
        day=organisation.get_local_time(-3, "09:00").date(),
        usable="Not sure",
        photo=photo.id,
    )
    seed_submission("alex", "Kit order", -12, item="Splash jacket", size="M", quantity=1)
    seed_submission("priya", "Kit order", -5, item="Hoodie", size="S", quantity=2, initials="PN")
    seed_submission("priya", "Expense claim", -2, purpose="Fuel for the launch", amount=42.8)
