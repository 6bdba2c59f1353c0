"""The notification that lists the sets that were added to the catalog."""

import datetime
from collections import deque
from collections.abc import Sequence
from dataclasses import dataclass, replace

from sqlalchemy import Engine, func, select, update
from sqlalchemy.orm import Session

from studbook.catalog.models import SetRow
from studbook.database import begin_session, hold_named_lock
from studbook.discover.schemas import DiscoverListName
from studbook.discover.service import load_discover_list
from studbook.push.expo import (
    MAX_MESSAGES_PER_REQUEST,
    ExpoPushClient,
    MixedProjectsError,
    PushMessage,
)
from studbook.push.models import PushTokenRow
from studbook.push.receipts import store_tickets
from studbook.service_client import InvalidResponseError, ServiceError, ServiceUnavailableError

NAMED_SET_COUNT = 2
# A version that adds more sets than this loads an existing catalog, as the first version does.
MAX_ADDED_SET_COUNT = 1000
BODY_PREFIXES = {DiscoverListName.NEW: "Just added", DiscoverListName.UPCOMING: "Coming soon"}


@dataclass(frozen=True)
class _Batch:
    """A digest of the sets first published in (`since`, `until`], for one request's devices."""

    message: PushMessage
    tokens: Sequence[str]
    since: datetime.datetime | None
    until: datetime.datetime | None


def send_new_set_digest(engine: Engine, push_client: ExpoPushClient) -> int:
    """Sends each device one digest of the sets published since its last; returns the device count.

    After a ServiceError, the next call sends the digest to the remaining devices.
    """
    sent_count = 0
    rejections = []
    with hold_named_lock(engine, "new-set digest"):
        with begin_session(engine) as session:
            batches = deque(_plan_batches(session))
        while batches:
            batch = batches.popleft()
            try:
                _send_batch(engine, push_client, batch)
                sent_count += len(batch.tokens)
            except MixedProjectsError as error:
                batches.extend(replace(batch, tokens=tokens) for tokens in error.token_groups)
            except ServiceUnavailableError:
                raise
            except ServiceError as error:
                # Anyone can register a token, so one rejected batch must not block the others.
                rejections.append(error)
    if rejections:
        raise rejections[0]
    return sent_count


def build_digest_message(list_name: DiscoverListName, set_names: Sequence[str]) -> PushMessage:
    set_count = len(set_names)
    if set_count > NAMED_SET_COUNT:
        body = f"{', '.join(set_names[:NAMED_SET_COUNT])} and {set_count - NAMED_SET_COUNT:,} more"
    else:
        body = " and ".join(set_names)
    return PushMessage(
        title="1 new set" if set_count == 1 else f"{set_count:,} new sets",
        body=f"{BODY_PREFIXES[list_name]}: {body}",
        channel_id="new-sets",
        data={"url": f"/discover?list={list_name}"},
    )


def _plan_batches(session: Session) -> list[_Batch]:
    loaded_at = _find_latest_load_time(session)
    if loaded_at is None:
        return []
    until = session.scalar(select(func.max(SetRow.first_published_at)))
    batches = []
    for since in session.scalars(select(PushTokenRow.notified_until).distinct()).all():
        message = _create_message(session, max(since or loaded_at, loaded_at))
        if message is None:
            continue
        tokens = session.scalars(
            select(PushTokenRow.token).where(PushTokenRow.notified_until == since)
        ).all()
        for start_index in range(0, len(tokens), MAX_MESSAGES_PER_REQUEST):
            batch_tokens = tokens[start_index : start_index + MAX_MESSAGES_PER_REQUEST]
            batches.append(_Batch(message, batch_tokens, since, until))
    return batches


def _find_latest_load_time(session: Session) -> datetime.datetime | None:
    """Returns the time of the latest version that loaded a catalog, whose sets are not news."""
    added_at = SetRow.first_published_at
    bulk_loads = select(added_at).group_by(added_at).having(func.count() > MAX_ADDED_SET_COUNT)
    latest_bulk_load_at = session.scalar(bulk_loads.order_by(added_at.desc()).limit(1))
    return latest_bulk_load_at or session.scalar(select(func.min(added_at)))


def _create_message(session: Session, since: datetime.datetime) -> PushMessage | None:
    """A notice opens one Discover list, so it covers only the list with the most added sets."""
    names = {name: _list_added_set_names(session, name, since) for name in BODY_PREFIXES}
    list_name = max(names, key=lambda name: len(names[name]))
    return build_digest_message(list_name, names[list_name]) if names[list_name] else None


def _list_added_set_names(
    session: Session, list_name: DiscoverListName, since: datetime.datetime
) -> Sequence[str]:
    """The newest and largest sets come first, because the message names only those."""
    set_numbers = load_discover_list(session, list_name).set_numbers
    return session.scalars(
        select(SetRow.name)
        .where(SetRow.first_published_at > since, SetRow.set_number.in_(set_numbers))
        .order_by(SetRow.year.desc(), SetRow.pieces.desc(), SetRow.set_number)
    ).all()


def _send_batch(engine: Engine, push_client: ExpoPushClient, batch: _Batch) -> None:
    # Committed before the request, so a process that dies in between never sends a digest twice.
    _set_notified_until(engine, batch.tokens, batch.until)
    try:
        tickets_by_token = push_client.send_message(batch.message, batch.tokens)
    except ServiceError as error:
        # An invalid response had a 2xx status, so its messages may have been sent.
        if not isinstance(error, InvalidResponseError):
            _set_notified_until(engine, batch.tokens, batch.since)
        raise
    with begin_session(engine) as session:
        store_tickets(session, tickets_by_token, datetime.datetime.now(datetime.UTC))


def _set_notified_until(
    engine: Engine, tokens: Sequence[str], notified_until: datetime.datetime | None
) -> None:
    with begin_session(engine) as session:
        session.execute(
            update(PushTokenRow)
            .where(PushTokenRow.token.in_(tokens))
            .values(notified_until=notified_until)
        )
