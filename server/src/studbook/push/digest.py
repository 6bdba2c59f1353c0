"""The notification that lists the sets that were added to the catalog."""

import datetime
from collections import deque
from collections.abc import Sequence
from dataclasses import dataclass, replace

from sqlalchemy import Engine, func, select, update
from sqlalchemy.orm import Session

from studbook.catalog.models import SetRow
from studbook.catalog.schemas import LISTED_CATEGORIES
from studbook.database import begin_session, hold_named_lock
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


def build_digest_message(set_names: Sequence[str]) -> PushMessage:
    set_count = len(set_names)
    if set_count > NAMED_SET_COUNT:
        body = f"{', '.join(set_names[:NAMED_SET_COUNT])} and {set_count - NAMED_SET_COUNT:,} more"
    else:
        body = " and ".join(set_names)
    return PushMessage(
        title="1 new set" if set_count == 1 else f"{set_count:,} new sets",
        body=f"Just added: {body}",
        channel_id="new-sets",
        data={"url": "/discover"},
    )


def _plan_batches(session: Session) -> list[_Batch]:
    first_load_at, until = session.execute(
        select(func.min(SetRow.first_published_at), func.max(SetRow.first_published_at))
    ).one()
    if first_load_at is None:
        return []
    batches = []
    for since in session.scalars(select(PushTokenRow.notified_until).distinct()).all():
        set_names = _list_new_set_names(session, since or first_load_at)
        if not set_names:
            continue
        message = build_digest_message(set_names)
        tokens = session.scalars(
            select(PushTokenRow.token).where(PushTokenRow.notified_until == since)
        ).all()
        for start_index in range(0, len(tokens), MAX_MESSAGES_PER_REQUEST):
            batch_tokens = tokens[start_index : start_index + MAX_MESSAGES_PER_REQUEST]
            batches.append(_Batch(message, batch_tokens, since, until))
    return batches


def _list_new_set_names(session: Session, since: datetime.datetime) -> Sequence[str]:
    """The newest and largest sets come first, because the message names only those."""
    return session.scalars(
        select(SetRow.name)
        .where(
            SetRow.first_published_at > since,
            SetRow.category.in_(LISTED_CATEGORIES),
            ~SetRow.is_withdrawn,
        )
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
