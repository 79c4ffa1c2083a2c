"""Finds a visitor's host without letting the visitor browse the members."""

from collections import defaultdict
from collections.abc import Sequence
from functools import reduce
from operator import or_
from uuid import UUID

from django.contrib.postgres.search import SearchQuery
from django.db.models import Q

from foyer.core.text_search import SEARCH_CONFIGURATION, WordVector, build_prefix_query
from foyer.core.words import fold_word, split_words
from foyer.tenants.models import Group, Membership
from foyer.visits.kiosk.responses import HostList, HostResponse
from foyer.visits.queries import list_hosts

MIN_PREFIX_LENGTH = 3
MAX_HOST_COUNT = 5


def find_hosts(text: str) -> list[Membership]:
    """Match word beginnings. If all words of `text` are short, one must match a whole word."""
    words = split_words(text)
    if not words:
        return []
    hosts = list_hosts().alias(name_vector=WordVector("name"))
    hosts = hosts.filter(name_vector=build_prefix_query(text))
    if all(len(word) < MIN_PREFIX_LENGTH for word in words):
        word_queries = [SearchQuery(word, config=SEARCH_CONFIGURATION) for word in words]
        hosts = hosts.filter(reduce(or_, (Q(name_vector=query) for query in word_queries)))
    return list(hosts.order_by("name", "id")[: MAX_HOST_COUNT + 1])


def abbreviate_email(email: str) -> str:
    """Keep the last character too: the addresses of namesakes often differ only there."""
    local_part, _, domain = email.rpartition("@")
    return f"{local_part[:1]}•••{local_part[-1:]}@{domain}"


def describe_namesakes(hosts: Sequence[Membership]) -> dict[UUID, str]:
    """Return each host's group names if those are all distinct, or else abbreviated addresses."""
    groups = Group.objects.all()
    group_names = {
        host.id: ", ".join(group.name for group in groups if group.id in host.group_ids)
        for host in hosts
    }
    if len(set(group_names.values()) - {""}) == len(hosts):
        return group_names
    return {host.id: abbreviate_email(host.email) for host in hosts}


def search_hosts(text: str) -> HostList:
    hosts = find_hosts(text)
    hosts_by_name = defaultdict(list)
    for host in hosts:
        hosts_by_name[fold_word(host.name)].append(host)
    details: dict[UUID, str] = {}
    for namesakes in hosts_by_name.values():
        if len(namesakes) > 1:
            details |= describe_namesakes(namesakes)
    results = [HostResponse(host.id, host.name, details.get(host.id, "")) for host in hosts]
    return HostList(results[:MAX_HOST_COUNT], has_more=len(hosts) > MAX_HOST_COUNT)
