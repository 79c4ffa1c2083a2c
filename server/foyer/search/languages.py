"""What search needs to know about each `Tenant.language`."""

from dataclasses import dataclass

from foyer.tenants.models import Language


@dataclass(frozen=True)
class Grammar:
    # PostgreSQL's Snowball dictionary, which stems words and recognises stop words.
    dictionary: str
    # Space-separated endings that are tried on a stem. The dictionary rejects those that
    # give another stem, so a surplus ending is harmless.
    endings: str
    # Space-separated, folded words of questions that the dictionary's stop words lack.
    question_words: str


GRAMMARS: dict[str, Grammar] = {
    Language.ENGLISH: Grammar(
        "english_stem",
        endings="s e es ed d ing ings y ies ied ying er ers ly al als ally ment ments ement ements "
        "ion ions ation ations ate ates ated ating ance ances ence ences ant ants ent ents ity "
        "ities ive ives able ness ful ic ics ical ize izes ized izing izer izers ization izations",
        question_words="could would shall must need please",
    ),
    Language.GERMAN: Grammar(
        "german_stem",
        endings="e en er ern em es s st est ung ungen end ende enden heit heiten keit keiten "
        "lich liche lichen licher liches ig ige igen iger iges isch ische ischen ischer isches",
        question_words="wann warum wer wen wem wieso woher wohin darf gibt finde bitte",
    ),
    Language.FRENCH: Grammar(
        "french_stem",
        endings="s x ux e es é ée és ées er ez ent ait aient era eront ant ante ants antes ir i ie "
        "is ies it issent issons issez ement ements ation ations ion ions ance ances ence ences "
        "ité ités if ifs ive ives eux euse euses se ses ier iers ière ières ique iques able ables "
        "ateur ateurs atrice atrices",
        question_words="comment quand pourquoi quoi quel quelle quels quelles combien puis peut "
        "peux dois doit faut faire trouver",
    ),
    Language.SPANISH: Grammar(
        "spanish_stem",
        endings="s a as o os e es z ces ar er ir arse erse irse arme erme irme an en amos emos "
        "imos ado ada ados adas ido ida idos idas ando iendo ó ió aron ieron ará arán ación "
        "aciones amiento amientos imiento imientos ador adora adores adoras ante antes ancia "
        "ancias idad idades able ables ivo iva ivos ivas ico ica icos icas",
        question_words="como cuando donde que quien cual cuales cuanto cuanta cuantos cuantas "
        "puedo puede debo hago",
    ),
}
