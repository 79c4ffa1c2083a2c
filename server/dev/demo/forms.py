from datetime import datetime, timedelta
from functools import cache, partial
from io import BytesIO
from typing import Any

from PIL import Image, ImageDraw

from dev.demo.organisations import DemoOrganisation
from foyer.forms.answers import assign_answers
from foyer.forms.models import (
    KIND_BY_FORMAT,
    Decision,
    FieldFormat,
    FieldKind,
    Form,
    FormField,
    Submission,
)
from foyer.storage.images import IMAGE_MIME_TYPE
from foyer.storage.services import save_file
from foyer.tenants.encryption import get_tenant_cipher
from foyer.tenants.models import Membership
from foyer.uploads.models import Upload

# The description and fields by title. A field is (key, label, kind or format, required, *options).
FormDefinitions = dict[str, tuple[str, list[tuple[Any, ...]]]]

CLUB_FORMS: FormDefinitions = {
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
            ("details", "What happened?", FieldFormat.LONG_TEXT, True),
            ("injured", "How many people were hurt?", FieldKind.NUMBER, True),
            ("photo", "Photo of the scene", FieldKind.PHOTO, False),
            ("statement", "Witness statement", FieldKind.DOCUMENT, False),
        ],
    ),
}
CLUB_DUE_FORMS: FormDefinitions = {
    "Training camp consent": (
        "We need one for everyone who comes to the lake.",
        [
            ("contact", "Who should we call in an emergency?", FieldKind.TEXT, True),
            ("needs", "Allergies or medicines", FieldFormat.LONG_TEXT, False),
            ("can_swim", "Can swim 50 metres in light clothing", FieldFormat.CHECKBOX, True),
        ],
    ),
}
WORKPLACE_FORMS: FormDefinitions = {
    "Expense claim": (
        "Approved claims are paid with your next salary.",
        [
            ("purpose", "What was it for?", FieldKind.TEXT, True),
            ("amount", "Amount in pounds", FieldFormat.AMOUNT, True),
            ("day", "Date of purchase", FieldKind.DATE, False),
            ("receipt", "Receipt", FieldKind.DOCUMENT, False),
            ("is_own_money", "I paid for this myself", FieldFormat.CHECKBOX, True),
        ],
    ),
    "Equipment request": (
        "For your desk in the studio or at home.",
        [
            (
                "items",
                "What do you need?",
                FieldFormat.MULTIPLE,
                True,
                "Monitor",
                "Keyboard",
                "Headset",
                "Chair",
            ),
            ("reason", "How will it help?", FieldFormat.LONG_TEXT, True),
            ("is_for_home", "It’s for working at home", FieldFormat.CHECKBOX, False),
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


def seed_photo(membership: Membership) -> Upload:
    content = draw_damaged_hull()
    return Upload.objects.create(
        membership=membership,
        name="Bow.jpg",
        mime_type=IMAGE_MIME_TYPE,
        size_bytes=len(content),
        storage_key=save_file(get_tenant_cipher(), BytesIO(content)),
    )


def create_forms(definitions: FormDefinitions, **values: Any) -> list[Form]:
    forms = []
    for title, (description, fields) in definitions.items():
        form = Form.objects.create(title=title, description=description, **values)
        FormField.objects.bulk_create(
            FormField(
                form=form,
                key=key,
                label=label,
                kind=KIND_BY_FORMAT.get(field_type) or field_type,
                format=field_type if field_type in KIND_BY_FORMAT else "",
                required=required,
                options=options,
                position=position,
            )
            for position, (key, label, field_type, required, *options) in enumerate(fields)
        )
        forms.append(form)
    return forms


def seed_submission(
    membership: Membership, form: Form, submitted_at: datetime, **answers: Any
) -> Submission:
    submission = Submission(
        membership=membership,
        form=form,
        form_title=form.title,
        submitted_at=submitted_at,
        decision=Decision.PENDING if form.requires_decision else "",
    )
    assign_answers(submission, list(form.fields.all()), answers)
    submission.save()
    return submission


def seed_decision(
    submission: Submission, reviewer: Membership, decision: Decision, note: str = ""
) -> None:
    submission.decision, submission.decision_note = decision, note
    submission.decided_by = reviewer
    submission.decided_at = submission.submitted_at + timedelta(hours=14)
    submission.save()


def seed_club_forms(organisation: DemoOrganisation) -> None:
    damage_report, expense_claim, kit_order, _ = create_forms(CLUB_FORMS)
    alex, priya = organisation.accounts["alex"], organisation.accounts["priya"]
    get_time = partial(organisation.get_local_time, clock_time="19:20")
    create_forms(CLUB_DUE_FORMS, due_on=get_time(5).date())
    photo = seed_photo(alex)
    seed_submission(
        alex,
        damage_report,
        get_time(-3),
        boat="Kingfisher",
        day=get_time(-3).date(),
        usable="Not sure",
        photo=photo.id,
    )
    seed_submission(alex, kit_order, get_time(-12), item="Splash jacket", size="M", quantity=1)
    seed_submission(
        priya, kit_order, get_time(-5), item="Hoodie", size="S", quantity=2, initials="PN"
    )
    seed_submission(priya, expense_claim, get_time(-2), purpose="Fuel for the launch", amount=42.8)


def seed_workplace_forms(organisation: DemoOrganisation) -> None:
    alex = organisation.accounts["alex"]
    manager, colleague, *_ = organisation.background_members
    expense_claim, equipment_request = create_forms(
        WORKPLACE_FORMS, requires_decision=True, reviewer_ids=[alex.id]
    )
    get_time = partial(organisation.get_local_time, clock_time="19:12")

    def seed_claim(member: Membership, day_offset: int, purpose: str, amount: str) -> Submission:
        submitted_at = get_time(day_offset)
        answers = {"purpose": purpose, "amount": amount, "day": submitted_at.date()}
        return seed_submission(member, expense_claim, submitted_at, is_own_money=True, **answers)

    seed_decision(seed_claim(alex, -16, "Paper samples", "18.99"), manager, Decision.APPROVED)
    train_claim = seed_claim(alex, -2, "Train to the client workshop", "42.50")
    seed_decision(train_claim, manager, Decision.SENT_BACK, "Please add the receipt for the train.")
    seed_claim(colleague, -1, "Lunch for the pitch team", "64.20")
    seed_submission(
        colleague,
        equipment_request,
        get_time(-3),
        items=["Monitor", "Headset"],
        reason="I work at home two days a week, and check layouts on a 13-inch laptop.",
        is_for_home=True,
    )


def seed_forms(organisation: DemoOrganisation) -> None:
    seeders = {"club": seed_club_forms, "workplace": seed_workplace_forms}
    seeders[organisation.key](organisation)
