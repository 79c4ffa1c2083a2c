import re

# Leading titles and abbreviations longer than an initial. src/lib/locale/text.js has the same list.
TITLES_PATTERN = re.compile(
    r"^(?:(?:dr|dra|prof|professor|mr|mrs|ms|mx|miss|sir|dame|rev|capt|herr|frau|mme|mlle"
    r"|sr|sra|srta|\S*[^.\s]{2}\.)\s+)+",
    re.IGNORECASE,
)


def abbreviate_name(display_name: str) -> str:
    """Return "Priya N." for "Dr Priya Nair", and "Dr N." for "Dr Nair". One word stays whole."""
    untitled_words = TITLES_PATTERN.sub("", display_name).split()
    words = untitled_words if len(untitled_words) > 1 else display_name.split()
    return f"{words[0]} {words[-1][0]}." if len(words) > 1 else display_name


def get_first_name(display_name: str) -> str:
    """Return "Priya" for "Dr Priya Nair". "Dr Nair" has no first name, and stays whole."""
    untitled_words = TITLES_PATTERN.sub("", display_name).split()
    return untitled_words[0] if len(untitled_words) > 1 else display_name
