"""Splits typed text into words, and compares words without regard to case or diacritics."""

import re
import unicodedata
from functools import lru_cache

WORD_JOINERS = "'’-"
# Kana and Han are written without spaces, so each character counts as a word.
UNSPACED_CHARACTERS = r"\u3040-\u30ff\u3400-\u9fff"
# `\w` omits combining marks, which Indic scripts and decomposed accents use inside words.
COMBINING_MARKS = "".join(
    character
    for character in map(chr, range(0x10000))
    if unicodedata.category(character).startswith("M")
)
SPACED_LETTER = rf"[^\W_{UNSPACED_CHARACTERS}]"
WORD_PATTERN = re.compile(rf"[{UNSPACED_CHARACTERS}]|(?:{SPACED_LETTER}++[{COMBINING_MARKS}]*+)++")
DIACRITIC_PATTERN = re.compile(r"[\u0300-\u036f]")
# Letters that Unicode does not decompose into a base letter and a diacritic.
BASE_LETTERS = str.maketrans(
    {"æ": "ae", "đ": "d", "ð": "d", "ħ": "h", "ı": "i", "ł": "l", "ø": "o", "œ": "oe", "þ": "th"}
)


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(unicodedata.normalize("NFC", text))


@lru_cache(maxsize=10_000)
def fold_word(word: str) -> str:
    """Return `word` in lower case without diacritics: "CAFÉ" becomes "cafe"."""
    decomposed_word = unicodedata.normalize("NFKD", word).casefold()
    return DIACRITIC_PATTERN.sub("", decomposed_word).translate(BASE_LETTERS)
