"""Marks matched words as segments, because Python and JavaScript count offsets differently."""

import re
from collections.abc import Callable, Iterator
from functools import lru_cache

from foyer.core.words import WORD_JOINERS, WORD_PATTERN, fold_word, split_words
from foyer.search.responses import TextSegment
from foyer.search.terms import Term

COMPOUND_PATTERN = re.compile(
    rf"(?:{WORD_PATTERN.pattern})(?:[{WORD_JOINERS}](?:{WORD_PATTERN.pattern}))*"
)
# Bounds the work per result. A later match gets the opening of the text as its snippet.
MAX_SCAN_LENGTH = 20_000
SNIPPET_LEAD_LENGTH = 24
SNIPPET_TAIL_LENGTH = 120

# Takes a folded word, and returns whether it is highlighted.
WordTest = Callable[[str], bool]
# The segments of a title, and those of its snippet.
Highlights = tuple[list[TextSegment], list[TextSegment]]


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


def find_words(text: str, is_match: WordTest) -> Iterator[re.Match[str]]:
    for match in COMPOUND_PATTERN.finditer(text, endpos=MAX_SCAN_LENGTH):
        if any(map(is_match, list_indexed_words(match[0]))):
            yield match


def highlight_text(text: str, is_match: WordTest) -> list[TextSegment]:
    segments = []
    index = 0
    for match in find_words(text, is_match):
        segments.append(TextSegment(text[index : match.start()], is_match=False))
        segments.append(TextSegment(match[0], is_match=True))
        index = match.end()
    segments.append(TextSegment(text[index:], is_match=False))
    return [segment for segment in segments if segment.text]


def extract_snippet(text: str, is_match: WordTest) -> str:
    """Return one line of `text` that starts at a word shortly before the first match."""
    match_index = next((match.start() for match in find_words(text, is_match)), 0)
    start_index = max(match_index - SNIPPET_LEAD_LENGTH, 0)
    end_index = match_index + SNIPPET_TAIL_LENGTH
    lead = text[start_index:match_index]
    if start_index > 0:
        lead = "…" + lead.split(" ", 1)[-1].removeprefix("· ")
    ending = "…" if end_index < len(text) else ""
    return " ".join((lead + text[match_index:end_index]).split()) + ending


def highlight_prefixes(title: str, body: str, query_text: str) -> Highlights:
    prefixes = list_prefixes(query_text)

    def has_prefix(word: str) -> bool:
        return word.startswith(prefixes)

    snippet = extract_snippet(body, has_prefix)
    return highlight_text(title, has_prefix), highlight_text(snippet, has_prefix)


def highlight_terms(title: str, body: str, terms: list[Term]) -> Highlights:
    """Highlight each term's forms, or its near matches in a title that has none of them.

    The snippet is empty when the title matches every term.
    """
    near_terms = [term for term in terms if not any(find_words(title, term.matches_form))]

    def is_form(word: str) -> bool:
        return any(term.matches_form(word) for term in terms)

    def is_form_or_near(word: str) -> bool:
        return is_form(word) or any(term.is_near(word) for term in near_terms)

    is_title_match = all(any(find_words(title, term.is_near)) for term in near_terms)
    snippet = "" if is_title_match else extract_snippet(body, is_form)
    return highlight_text(title, is_form_or_near), highlight_text(snippet, is_form)
