"""Splits typed text into words, and compares words without regard to case or diacritics."""

import re
import unicodedata
from functools import lru_cache

from django.contrib.postgres.search import SearchQuery

from foyer.core.text_search import SEARCH_CONFIGURATION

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


def build_term_clause(words: list[str]) -> str:
    """Match all of `words`, or their concatenation: "e-mail" also finds "email"."""
    clause = " & ".join(f"'{word}':*" for word in words)
    return clause if len(words) == 1 else f"({clause} | '{''.join(words)}':*)"


def build_prefix_query(text: str) -> SearchQuery | None:
    """Match rows with a word beginning for every word of `text`. None if `text` has no words.

    Only letters, digits and marks reach PostgreSQL, so no input acts as a tsquery operator.
    """
    clauses = [build_term_clause(words) for term in text.split() if (words := split_words(term))]
    if not clauses:
        return None
    return SearchQuery(
        " & ".join(dict.fromkeys(clauses)), config=SEARCH_CONFIGURATION, search_type="raw"
    )
