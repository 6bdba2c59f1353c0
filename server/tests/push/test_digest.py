import datetime
import json
from contextlib import suppress
from unittest.mock import Mock

import httpx
import pytest
from sqlalchemy import insert, select

from studbook.catalog.schemas import SetCategory
from studbook.push.digest import build_digest_message, send_new_set_digest
from studbook.push.models import PushTicketRow, PushTokenRow
from studbook.push.tokens import store_token
from studbook.service_client import AuthenticationError, ServiceError, ServiceUnavailableError
from studbook.sync.publication import publish_catalog
from tests.factories import build_set, store_sets
from tests.push.fake_expo import build_error_result, build_token

CURRENT_YEAR = datetime.datetime.now(datetime.UTC).year
TOKEN = build_token("subscriber")


@pytest.fixture
def publish_set(engine, session):
    records = []

    def publish(name, category=SetCategory.SET, year=CURRENT_YEAR):
        set_number = str(10000 + len(records))
        records.append(build_set(set_number, name=name, category=category, year=year))
        store_sets(session, *records)
        publish_catalog(engine)

    return publish


@pytest.fixture(autouse=True)
def publish_first_catalog(session, publish_set):
    publish_set("Cafe Corner")
    store_token(session, TOKEN)


@pytest.fixture
def send_digest(engine, expo):
    return lambda: send_new_set_digest(engine, expo.create_client())


def add_subscribers(session, count):
    for index in range(count):
        store_token(session, build_token(index))


def list_recipients(expo):
    return [message["to"] for message in expo.messages]


def test_first_catalog_load_sends_nothing(expo, session, send_digest):
    session.execute(insert(PushTokenRow).values(token=build_token("early"), notified_until=None))

    send_digest()

    assert expo.requests == []


def test_token_that_predates_the_catalog_gets_later_sets(expo, session, publish_set, send_digest):
    session.execute(insert(PushTokenRow).values(token=build_token("early"), notified_until=None))
    publish_set("Rivendell")

    send_digest()

    assert [message["body"] for message in expo.messages] == ["Just added: Rivendell"] * 2


def test_added_sets_are_sent_as_one_digest(expo, publish_set, send_digest):
    publish_set("Rivendell")
    publish_set("Jazz Club")

    send_digest()

    assert expo.messages == [
        {
            "to": TOKEN,
            "title": "2 new sets",
            "body": "Just added: Rivendell and Jazz Club",
            "channelId": "new-sets",
            "data": {"url": "/discover?list=new"},
        }
    ]


def test_digest_is_not_sent_twice(publish_set, send_digest):
    publish_set("Rivendell")

    assert [send_digest(), send_digest()] == [1, 0]


def test_next_digest_omits_announced_sets(expo, publish_set, send_digest):
    publish_set("Rivendell")
    send_digest()
    publish_set("Jazz Club")

    send_digest()

    assert expo.messages[-1]["body"] == "Just added: Jazz Club"


@pytest.mark.parametrize("category", [SetCategory.BOOK, SetCategory.GEAR, SetCategory.PLACEHOLDER])
def test_entry_that_is_not_a_set_sends_nothing(publish_set, send_digest, category):
    publish_set("Key Chain", category)

    assert send_digest() == 0


def test_upcoming_set_opens_the_upcoming_list(expo, publish_set, send_digest):
    publish_set("Clock Tower", year=CURRENT_YEAR + 1)

    send_digest()

    [message] = expo.messages
    assert message["body"] == "Coming soon: Clock Tower"
    assert message["data"] == {"url": "/discover?list=upcoming"}


def test_old_set_that_no_list_holds_sends_nothing(publish_set, send_digest):
    publish_set("Yellow Castle", year=1978)

    assert send_digest() == 0


def test_bulk_load_sends_nothing(engine, session, monkeypatch, send_digest):
    monkeypatch.setattr("studbook.push.digest.MAX_ADDED_SET_COUNT", 2)
    store_sets(session, *(build_set(str(number), year=CURRENT_YEAR) for number in range(3)))
    publish_catalog(engine)

    assert send_digest() == 0


def test_new_subscriber_gets_no_earlier_sets(expo, session, publish_set, send_digest):
    publish_set("Rivendell")
    store_token(session, build_token("late"))

    send_digest()

    assert list_recipients(expo) == [TOKEN]


def test_repeated_registration_keeps_the_pending_digest(session, publish_set, send_digest):
    publish_set("Rivendell")
    store_token(session, TOKEN)

    assert send_digest() == 1


def test_requests_hold_at_most_100_messages(expo, session, publish_set, send_digest):
    add_subscribers(session, 204)
    publish_set("Rivendell")

    send_digest()

    assert [len(json.loads(request.content)) for request in expo.requests] == [100, 100, 5]


def test_transient_failures_are_retried(expo, publish_set, send_digest):
    publish_set("Rivendell")
    expo.queued_responses = [httpx.Response(429), httpx.Response(503)]

    send_digest()

    assert list_recipients(expo) == [TOKEN]


def test_run_after_an_outage_reaches_only_the_remaining_devices(
    expo, session, publish_set, send_digest
):
    add_subscribers(session, 104)
    publish_set("Rivendell")
    expo.queued_responses = [None, *[httpx.Response(503)] * 3]
    with pytest.raises(ServiceUnavailableError):
        send_digest()

    assert send_digest() == 5
    assert len(set(list_recipients(expo))) == 105


def test_digest_is_not_repeated_after_the_process_dies(engine, publish_set, send_digest):
    publish_set("Rivendell")
    with suppress(SystemExit):
        send_new_set_digest(engine, Mock(send_message=Mock(side_effect=SystemExit)))

    assert send_digest() == 0


def test_digest_is_not_repeated_after_an_unreadable_success(expo, publish_set, send_digest):
    publish_set("Rivendell")
    expo.queued_responses = [httpx.Response(200, json={"data": []})]
    with pytest.raises(ServiceError):
        send_digest()

    assert send_digest() == 0


def test_token_of_another_project_does_not_block_others(expo, session, publish_set, send_digest):
    store_token(session, build_token("foreign"))
    expo.other_project_tokens = {build_token("foreign")}
    publish_set("Rivendell")

    with pytest.raises(AuthenticationError):
        send_digest()

    assert list_recipients(expo) == [TOKEN]


def test_unregistered_device_is_removed(expo, publish_set, send_digest, list_tokens):
    expo.ticket_errors = {TOKEN: build_error_result("DeviceNotRegistered")}
    publish_set("Rivendell")

    send_digest()

    assert list_tokens() == []


def test_accepted_message_is_stored_for_its_receipt(session, publish_set, send_digest):
    publish_set("Rivendell")

    send_digest()

    assert session.scalars(select(PushTicketRow.token)).all() == [TOKEN]


def test_access_token_is_sent_if_configured(engine, expo, publish_set):
    publish_set("Rivendell")

    send_new_set_digest(engine, expo.create_client(expo_access_token="secret"))

    assert expo.requests[0].headers["Authorization"] == "Bearer secret"


def test_long_digest_names_two_sets_and_counts_the_rest():
    message = build_digest_message("new", ["Rivendell", "Jazz Club", "Jaws", "Titanic"])

    assert message.body == "Just added: Rivendell, Jazz Club and 2 more"


def test_title_of_one_set_is_singular():
    assert build_digest_message("new", ["Rivendell"]).title == "1 new set"
