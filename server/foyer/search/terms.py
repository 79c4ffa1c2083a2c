"""Expands a query's words to their other forms, so that no column depends on the language."""

from dataclasses import dataclass
from functools import cached_property
from itertools import product

from django.contrib.postgres.fields import ArrayField
from django.db.models import Func, TextField, Value
from django.db.models.functions import Cast

from foyer.core.words import fold_word, split_words
from foyer.search.languages import GRAMMARS
from foyer.tenants.models import Tenant

# "calender" has 0.67 of its trigrams in "calendar"; "parking" has 0.63 in "marking".
MIN_SIMILARITY = 0.65
# Shorter words are near to unrelated ones, as "party" is to "partner".
MIN_NEAR_MATCH_LENGTH = 6
# Bounds the size of the SQL. A longer query is matched by word beginnings only.
MAX_TERM_COUNT = 8


def list_trigrams(word: str) -> set[str]:
    """Return the trigrams of `word`, padded as pg_trgm pads it."""
    padded_word = f"  {word} "
    return {padded_word[index : index + 3] for index in range(len(word) + 1)}


def list_transpositions(word: str) -> list[str]:
    """Return the spellings of `word` with two adjacent letters swapped.

    A swap changes up to four trigrams, which puts most words below MIN_SIMILARITY.
    """
    return [
        word[:index] + word[index + 1] + word[index] + word[index + 2 :]
        for index in range(len(word) - 1)
    ]


@dataclass(frozen=True)
class Term:
    """A query word that is not a stop word, with its other forms. The methods take folded words.

    `word` and `forms` hold only letters, digits and marks, so none acts as a tsquery operator.
    """

    word: str
    forms: list[str]

    @cached_property
    def folded_word(self) -> str:
        return fold_word(self.word)

    @cached_property
    def folded_forms(self) -> set[str]:
        return set(map(fold_word, self.forms))

    @cached_property
    def folded_transpositions(self) -> tuple[str, ...]:
        return tuple(map(fold_word, list_transpositions(self.word)))

    @property
    def allows_near_match(self) -> bool:
        return len(self.word) >= MIN_NEAR_MATCH_LENGTH and self.word.isalpha()

    def matches_form(self, word: str) -> bool:
        return word.startswith(self.folded_word) or word in self.folded_forms

    def is_near(self, word: str) -> bool:
        trigrams = list_trigrams(self.folded_word)
        similarity = len(trigrams & list_trigrams(word)) / len(trigrams)
        is_transposition = word.startswith(self.folded_transpositions)
        return self.allows_near_match and (is_transposition or similarity >= MIN_SIMILARITY)


def load_stems(tenant: Tenant, words: list[str]) -> dict[str, str]:
    """Return the stem of each of `words` that is not a stop word in the tenant's language."""
    word = Func(
        Cast(Value(words), ArrayField(TextField())), function="unnest", output_field=TextField()
    )
    dictionary = Value(GRAMMARS[tenant.language].dictionary)
    stems = Func(dictionary, word, function="ts_lexize", output_field=ArrayField(TextField()))
    rows = Tenant.objects.filter(id=tenant.id).values_list(word, stems)
    return {word: stems[0] for word, stems in rows if stems}


def list_candidate_forms(stem: str, endings: list[str]) -> list[str]:
    """A stem's last letter can change ("polici", "policy") or double ("plan", "planning")."""
    bases = [stem, stem[:-1], stem + stem[-1]]
    return [base + ending for base, ending in product(bases, ["", *endings])]


def load_terms(tenant: Tenant, text: str) -> list[Term]:
    grammar = GRAMMARS[tenant.language]
    question_words = grammar.question_words.split()
    words = [word for word in split_words(text) if fold_word(word) not in question_words]
    stems_by_word = load_stems(tenant, words)
    if len(stems_by_word) > MAX_TERM_COUNT:
        return []
    candidate_forms = [
        form
        for stem in stems_by_word.values()
        for form in list_candidate_forms(stem, grammar.endings.split())
    ]
    stems_by_form = load_stems(tenant, candidate_forms)
    return [
        Term(word, [form for form, form_stem in stems_by_form.items() if form_stem == stem])
        for word, stem in stems_by_word.items()
    ]
