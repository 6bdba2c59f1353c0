import datetime

import pytest
from sqlalchemy import select

from studbook.push.expo import PushResult
from studbook.push.models import PushTicketRow
from studbook.push.receipts import process_push_receipts, store_tickets
from studbook.push.tokens import delete_tokens, store_token
from tests.push.fake_expo import build_error_result, build_token

TOKEN = build_token("subscriber")
SENT_AT = datetime.datetime(2027, 1, 8, 4, tzinfo=datetime.UTC)


@pytest.fixture(autouse=True)
def store_pending_ticket(session):
    store_token(session, TOKEN)
    store_tickets(session, {TOKEN: PushResult(status="ok", id="ticket")}, SENT_AT)


@pytest.fixture
def process_receipts(engine, expo):
    def process(elapsed_minutes=15):
        now = SENT_AT + datetime.timedelta(minutes=elapsed_minutes)
        process_push_receipts(engine, expo.create_client(), now)

    return process


def list_ticket_ids(session):
    return session.scalars(select(PushTicketRow.ticket_id)).all()


def test_receipt_is_not_requested_before_15_minutes(expo, process_receipts):
    process_receipts(elapsed_minutes=14)

    assert expo.requests == []


def test_ticket_is_deleted_once_its_receipt_is_read(expo, session, process_receipts):
    expo.receipts = {"ticket": {"status": "ok"}}

    process_receipts()

    assert list_ticket_ids(session) == []


def test_ticket_without_a_receipt_is_kept(session, process_receipts):
    process_receipts()

    assert list_ticket_ids(session) == ["ticket"]


def test_ticket_is_deleted_after_24_hours(session, process_receipts):
    process_receipts(elapsed_minutes=24 * 60 + 1)

    assert list_ticket_ids(session) == []


def test_unregistered_device_is_removed(expo, process_receipts, list_tokens):
    expo.receipts = {"ticket": build_error_result("DeviceNotRegistered")}

    process_receipts()

    assert list_tokens() == []


def test_credentials_error_keeps_the_device(expo, process_receipts, list_tokens):
    expo.receipts = {"ticket": build_error_result("InvalidCredentials")}

    process_receipts()

    assert list_tokens() == [TOKEN]


def test_delivery_error_is_logged_without_the_token(expo, process_receipts, caplog):
    expo.receipts = {"ticket": build_error_result("InvalidCredentials")}

    process_receipts()

    assert caplog.messages == ["Expo push reported InvalidCredentials for 1 messages"]


def test_removed_token_does_not_remain_in_a_ticket(session):
    delete_tokens(session, [TOKEN])

    assert list_ticket_ids(session) == []
