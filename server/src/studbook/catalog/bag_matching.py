"""Links bag codes to the catalog by name, because their source carries no set numbers."""

import re
from collections.abc import Mapping, Sequence
from difflib import SequenceMatcher
from functools import lru_cache
from typing import NamedTuple

import polars as pl

from studbook.catalog.identifiers import get_base_number
from studbook.catalog.schemas import CollectibleKind

MIN_WORD_SIMILARITY = 0.85
MIN_NAME_SIMILARITY = 0.5
MIN_SERIES_SIMILARITY = 0.5
MIN_MATCH_COUNT_FOR_ELIMINATION = 6


class _NameMatch(NamedTuple):
    similarity: float
    name: str
    set_number: str


def match_bag_codes(
    bag_codes: pl.DataFrame, sets: pl.DataFrame, minifigs: pl.DataFrame
) -> pl.DataFrame:
    """Adds `set_number` and `fig_id` to `bag_codes`; each is null if the catalog has none.

    A matched code takes the catalog's spelling of `name` and `series`.
    """
    collectibles = sets.filter(collectible_kind=CollectibleKind.SINGLE, is_withdrawn=False)
    fig_ids_by_set = dict(collectibles.select("set_number", "minifig_ids").iter_rows())
    minifig_names = dict(minifigs.select("fig_id", "name").iter_rows())
    links = []
    for (series, release_year), codes in bag_codes.group_by("series", "release_year"):
        names = codes["name"].unique().sort().to_list()
        for match in _match_series(names, _list_candidate_series(collectibles, release_year)):
            fig_id = _select_minifig(match.name, fig_ids_by_set[match.set_number], minifig_names)
            links.append((series, match.name, match.set_number, fig_id))
    schema = dict.fromkeys(["series", "name", "set_number", "fig_id"], pl.String)
    link_frame = pl.DataFrame(links, schema=schema, orient="row").unique(["series", "name"])
    catalog_names = collectibles.select("set_number", "series_name", set_name="name")
    return (
        bag_codes.join(link_frame, on=["series", "name"], how="left")
        .join(catalog_names, on="set_number", how="left")
        .with_columns(
            name=pl.coalesce("set_name", "name"), series=pl.coalesce("series_name", "series")
        )
    )


def _select_minifig(
    name: str, fig_ids: Sequence[str], minifig_names: Mapping[str, str]
) -> str | None:
    """Of a pair such as "Fiona and Donkey", returns the figure that `name` mentions first."""
    first_name = re.split(" & | and ", name)[0]
    return max(
        fig_ids,
        key=lambda fig_id: _compute_similarity(first_name, minifig_names[fig_id]),
        default=None,
    )


def _list_candidate_series(
    collectibles: pl.DataFrame, release_year: int | None
) -> list[dict[str, str]]:
    """Returns, for each base number, its set names by set number."""
    if release_year is not None:
        collectibles = collectibles.filter((pl.col("year") - release_year).abs() <= 1)
    series: dict[str, dict[str, str]] = {}
    for set_number, name in collectibles.select("set_number", "name").iter_rows():
        series.setdefault(get_base_number(set_number), {})[set_number] = name
    return list(series.values())


def _match_series(
    names: Sequence[str], candidates: Sequence[Mapping[str, str]]
) -> list[_NameMatch]:
    best_matches = max(
        (_match_names(names, set_names) for set_names in candidates),
        key=_sum_similarities,
        default=[],
    )
    is_same_series = _sum_similarities(best_matches) >= MIN_SERIES_SIMILARITY * len(names)
    return best_matches if is_same_series else []


def _sum_similarities(matches: Sequence[_NameMatch]) -> float:
    return sum(match.similarity for match in matches)


def _match_names(names: Sequence[str], set_names: Mapping[str, str]) -> list[_NameMatch]:
    """Pairs names with sets one to one, most similar first."""
    pairs = (
        _NameMatch(_compute_similarity(name, set_name), name, set_number)
        for name in names
        for set_number, set_name in set_names.items()
    )
    unmatched_names, unmatched_sets = set(names), set(set_names)
    matches: list[_NameMatch] = []
    for pair in sorted(pairs, reverse=True):
        if pair.name not in unmatched_names or pair.set_number not in unmatched_sets:
            continue
        is_only_pair_left = (
            len(unmatched_names) == len(unmatched_sets) == 1
            and len(matches) >= MIN_MATCH_COUNT_FOR_ELIMINATION
        )
        if pair.similarity >= MIN_NAME_SIMILARITY or is_only_pair_left:
            matches.append(pair)
            unmatched_names.remove(pair.name)
            unmatched_sets.remove(pair.set_number)
    return matches


def _compute_similarity(name: str, catalog_name: str) -> float:
    """Returns the Dice coefficient of the words, allowing for misspellings and initials."""
    words, catalog_words = (re.findall(r"\w+", text.casefold()) for text in (name, catalog_name))
    initials = "".join(word[0] for word in words)
    if len(words) > 1 and len(catalog_words) == 1 and catalog_words[0].startswith(initials):
        return MIN_NAME_SIMILARITY
    shared_count = sum(any(_is_same_word(word, other) for other in catalog_words) for word in words)
    return 2 * shared_count / max(len(words) + len(catalog_words), 1)


@lru_cache(maxsize=65_536)
def _is_same_word(word: str, other_word: str) -> bool:
    return SequenceMatcher(a=word, b=other_word).ratio() >= MIN_WORD_SIMILARITY
