"""Delivery results: tickets, their receipts, and the removal of unregistered devices."""

import datetime
import logging
from collections import Counter
from collections.abc import Collection, Mapping

from sqlalchemy import Engine, delete, select
from sqlalchemy.orm import Session

from studbook.database import begin_session, upsert_rows
from studbook.push.expo import MAX_RECEIPTS_PER_REQUEST, ExpoPushClient, PushResult
from studbook.push.models import PushTicketRow, PushTokenRow
from studbook.push.tokens import delete_tokens

RECEIPT_DELAY = datetime.timedelta(minutes=15)
RECEIPT_RETENTION = datetime.timedelta(hours=24)
DEVICE_NOT_REGISTERED = "DeviceNotRegistered"

logger = logging.getLogger(__name__)


def store_tickets(
    session: Session, tickets_by_token: Mapping[str, PushResult], sent_at: datetime.datetime
) -> None:
    # A device can unsubscribe while its message is being sent.
    registered_tokens = session.scalars(
        select(PushTokenRow.token).where(PushTokenRow.token.in_(tickets_by_token)).with_for_update()
    )
    rows = [
        {"ticket_id": tickets_by_token[token].id, "token": token, "sent_at": sent_at}
        for token in registered_tokens
        if tickets_by_token[token].id
    ]
    upsert_rows(session, PushTicketRow, rows)
    _handle_delivery_errors(session, tickets_by_token.items())


def process_push_receipts(
    engine: Engine, push_client: ExpoPushClient, now: datetime.datetime | None = None
) -> None:
    """Reads the receipts that are due. After a ServiceError, the next call resumes."""
    now = now or datetime.datetime.now(datetime.UTC)
    with begin_session(engine) as session:
        session.execute(
            delete(PushTicketRow).where(PushTicketRow.sent_at < now - RECEIPT_RETENTION)
        )
        due_tickets = session.scalars(
            select(PushTicketRow).where(PushTicketRow.sent_at <= now - RECEIPT_DELAY)
        ).all()

    for start_index in range(0, len(due_tickets), MAX_RECEIPTS_PER_REQUEST):
        tickets = due_tickets[start_index : start_index + MAX_RECEIPTS_PER_REQUEST]
        receipts = push_client.fetch_receipts([ticket.ticket_id for ticket in tickets])
        results = [
            (ticket.token, receipts[ticket.ticket_id])
            for ticket in tickets
            if ticket.ticket_id in receipts
        ]
        with begin_session(engine) as session:
            _handle_delivery_errors(session, results)
            session.execute(delete(PushTicketRow).where(PushTicketRow.ticket_id.in_(receipts)))


def _handle_delivery_errors(session: Session, results: Collection[tuple[str, PushResult]]) -> None:
    delete_tokens(
        session, [token for token, result in results if result.error_code == DEVICE_NOT_REGISTERED]
    )
    for error_code, message_count in Counter(result.error_code for _, result in results).items():
        if error_code not in (None, DEVICE_NOT_REGISTERED):
            logger.warning("Expo push reported %s for %d messages", error_code, message_count)
