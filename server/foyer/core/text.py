import unicodedata

# Hangul fillers and the blank Braille pattern: letters and symbols that draw nothing.
BLANK_GLYPHS = "\u115f\u1160\u2800\u3164\uffa0"
# Letters, numbers, punctuation and symbols.
VISIBLE_CATEGORIES = "LNPS"


def has_visible_text(text: str) -> bool:
    """False for text of only white space, zero-width, control and combining characters."""
    return any(
        unicodedata.category(character)[0] in VISIBLE_CATEGORIES and character not in BLANK_GLYPHS
        for character in text
    )
