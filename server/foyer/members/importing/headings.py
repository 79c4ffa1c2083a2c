"""What a column's heading says about its use, in English, German, French and Spanish."""

import re

from django.db.models import TextChoices
from django.utils.text import slugify

MAX_HEADING_LENGTH = 100


class ColumnUse(TextChoices):
    EMAIL = "email", "E-mail address"
    NAME = "name", "Name"
    FIRST_NAME = "first_name", "First name"
    LAST_NAME = "last_name", "Last name"
    GROUPS = "groups", "Groups"
    GROUP_FLAG = "group_flag", "A group named after the column"
    GUARDIAN_EMAIL = "guardian_email", "Guardian’s e-mail address"
    GUARDIAN_NAME = "guardian_name", "Guardian’s name"
    GUARDIAN_FIRST_NAME = "guardian_first_name", "Guardian’s first name"
    GUARDIAN_LAST_NAME = "guardian_last_name", "Guardian’s last name"
    GUARDIAN_ONLY_FLAG = "guardian_only_flag", "Guardian only (yes or no)"
    IGNORED = "ignored", "Left out"


# Maps each use for the member to the same use for a guardian.
GUARDIAN_USES = {
    ColumnUse.EMAIL: ColumnUse.GUARDIAN_EMAIL,
    ColumnUse.NAME: ColumnUse.GUARDIAN_NAME,
    ColumnUse.FIRST_NAME: ColumnUse.GUARDIAN_FIRST_NAME,
    ColumnUse.LAST_NAME: ColumnUse.GUARDIAN_LAST_NAME,
}

# These search the result of `normalize_heading`.
MOTHER_PATTERN = re.compile(r"\b(mother|mum|mom\b|mutter|mere\b|madre)")
FATHER_PATTERN = re.compile(r"\b(father|dad|vater|pere\b|padre\b)")
GUARDIAN_PATTERN = re.compile(
    rf"{MOTHER_PATTERN.pattern}|{FATHER_PATTERN.pattern}"
    r"|\b((first |second )?(parent|guardian|carer)"
    r"|eltern(teil)?|(erziehungs|sorge)berechtigte[rn]?|vormund|gesetzliche[rn] vertreter"
    r"|tuteur|tutrice|(responsable|representante?) (legale?|\d)|padres|tutor(a|es)?)"
)
# The column is about someone else, or holds an address that the member does not sign in with.
UNRELATED_PATTERN = re.compile(
    r"\b(emergency|manager|supervisor|coach|partner|spouse|alternate|recovery|notfall|vorgesetzt"
    r"|trainer|urgence|responsable|entraineur|conjoint|emergencia|entrenador)"
)
MEMBER_PATTERN = re.compile(
    r"\b(member|person|player|athlete|child|student|employee"
    r"|mitglied(s|er)?|spieler(in)?|kind(es)?|mitarbeiter(in)?"
    r"|membre|adherente?|joueur|enfant|miembro|soci[oa]|jugadora?|nin[oa])"
)
FILLER_PATTERN = re.compile(r"\b(s|r|a|d|l|of|or|the|your|legal|de[rsl]?|du|la|o|ou|oder)\b|\d")
# These match what remains of a heading without the words above and without spaces.
USE_PATTERNS = {
    ColumnUse.EMAIL: re.compile(r".*(email|courriel|correo).*|(adresse)?(mail|mel)(add?resse?)?"),
    ColumnUse.NAME: re.compile(
        r"(full|display|contact|anzeige|vollstandiger|vorundnach|firstandlast)?name"
        r"|nom(complet|(et)?prenom)?|prenom(et)?nom|namevorname|vorname(nach)?name"
        r"|nombre(completo|yapellidos?)?"
    ),
    ColumnUse.FIRST_NAME: re.compile(
        r"(first|given|fore|christian)names?|first|vornamen?|prenoms?|nombrepila"
    ),
    ColumnUse.LAST_NAME: re.compile(
        r"(last|family|sur|nach|familien|zu)name|last|nomfamille|(primer|segundo)?apellidos?"
    ),
    ColumnUse.GROUPS: re.compile(
        r"(nom|nombre)?"
        r"((age|training)?group|team|squad|department|division|section|label|tag|category"
        r"|(trainings)?gruppen?|abteilung(en)?|mannschaft(en)?|sparten?"
        r"|groupe|equipe|service|categorie|grupo|equipo|departamento|seccion(es)?|categoria)"
        r"s?(names?|membership)?"
    ),
}


def normalize_heading(heading: str) -> str:
    """Return lower-case words without accents: "parent 1 prenom" for "Parent1_Prénom"."""
    spaced_heading = re.sub(r"[\W_]|(?<=[a-z])(?=[A-Z\d])", " ", heading[:MAX_HEADING_LENGTH])
    return slugify(spaced_heading).replace("-", " ")


def extract_subject(heading: str) -> str:
    """Return what the column holds, without whose it is: "nom" for "Nom du parent 2"."""
    words = MEMBER_PATTERN.sub(" ", GUARDIAN_PATTERN.sub(" ", normalize_heading(heading)))
    return FILLER_PATTERN.sub("", words).replace(" ", "")


def is_guardian_heading(heading: str) -> bool:
    return bool(GUARDIAN_PATTERN.search(normalize_heading(heading)))


def is_unrelated_heading(heading: str) -> bool:
    return bool(UNRELATED_PATTERN.search(normalize_heading(heading)))


def is_bare_member_heading(heading: str) -> bool:
    """True for "Member" or "Child", which can head names, numbers or types of membership."""
    return bool(MEMBER_PATTERN.search(normalize_heading(heading))) and not extract_subject(heading)


def match_heading(heading: str) -> ColumnUse:
    subject = extract_subject(heading)
    uses = (use for use, pattern in USE_PATTERNS.items() if pattern.fullmatch(subject))
    use = next(uses, ColumnUse.IGNORED)
    if not is_guardian_heading(heading):
        return use
    if subject == "only":
        return ColumnUse.GUARDIAN_ONLY_FLAG
    return GUARDIAN_USES.get(use, ColumnUse.IGNORED) if subject else ColumnUse.GUARDIAN_NAME


def get_guardian_key(heading: str) -> str:
    """Return what the headings of one guardian have in common: a number or a relation."""
    words = normalize_heading(heading)
    if MOTHER_PATTERN.search(words):
        return "mother"
    if FATHER_PATTERN.search(words):
        return "father"
    return re.sub(r"\D", "", words) or "1"
