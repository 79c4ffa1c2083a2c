"""Marks matched words as segments, because Python and JavaScript count offsets differently."""

import re
from collections.abc import Iterator
from functools import lru_cache

from foyer.core.words import WORD_JOINERS, WORD_PATTERN, fold_word, split_words
from foyer.search.responses import TextSegment

COMPOUND_PATTERN = re.compile(
    rf"(?:{WORD_PATTERN.pattern})(?:[{WORD_JOINERS}](?:{WORD_PATTERN.pattern}))*"
)
# Bounds the work per result. A later match gets the opening of the text as its snippet.
MAX_SCAN_LENGTH = 20_000
SNIPPET_LEAD_LENGTH = 24
SNIPPET_TAIL_LENGTH = 120


def list_prefixes(query_text: str) -> tuple[str, ...]:
    prefixes = []
    for words in map(split_words, COMPOUND_PATTERN.findall(query_text)):
        prefixes.append("".join(words))
        # The "s" of "Anne's" must not mark every word that starts with s.
        prefixes += [word for word in words if len(word) > 1]
    return tuple(map(fold_word, prefixes))


@lru_cache(maxsize=20_000)
def list_indexed_words(compound: str) -> frozenset[str]:
    words = split_words(compound)
    return frozenset(map(fold_word, [*words, "".join(words)]))


def find_matches(text: str, prefixes: tuple[str, ...]) -> Iterator[re.Match[str]]:
    for match in COMPOUND_PATTERN.finditer(text, endpos=MAX_SCAN_LENGTH):
        for word in list_indexed_words(match[0]):
            if word.startswith(prefixes):
                yield match
                break


def highlight_text(text: str, prefixes: tuple[str, ...]) -> list[TextSegment]:
    segments = []
    index = 0
    for match in find_matches(text, prefixes):
        segments.append(TextSegment(text[index : match.start()], is_match=False))
        segments.append(TextSegment(match[0], is_match=True))
        index = match.end()
    segments.append(TextSegment(text[index:], is_match=False))
    return [segment for segment in segments if segment.text]


def extract_snippet(text: str, prefixes: tuple[str, ...]) -> str:
    """Return one line of `text` that starts at a word shortly before the first match."""
    match_index = next((match.start() for match in find_matches(text, prefixes)), 0)
    start_index = max(match_index - SNIPPET_LEAD_LENGTH, 0)
    end_index = match_index + SNIPPET_TAIL_LENGTH
    lead = text[start_index:match_index]
    if start_index > 0:
        lead = "…" + lead.split(" ", 1)[-1]
    ending = "…" if end_index < len(text) else ""
    return " ".join((lead + text[match_index:end_index]).split()) + ending
