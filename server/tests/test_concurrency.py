import asyncio
import time
import uuid

import httpx
import pytest
from sqlalchemy.exc import OperationalError

from studbook.database import LockUnavailableError, hold_named_lock


async def send_burst(app, requests):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
        responses = await asyncio.gather(*map(client.send, requests))
    return {response.status_code for response in responses}


def test_300_simultaneous_reads_succeed(client):
    requests = [client.build_request("GET", "/discover/new") for _ in range(300)]

    assert asyncio.run(send_burst(client.app, requests)) == {200}


def test_100_simultaneous_leaderboard_posts_succeed(client):
    entries = [{"anonId": str(uuid.uuid4()), "setCount": 1, "valueBand": 0} for _ in range(100)]
    requests = [client.build_request("POST", "/leaderboard", json=entry) for entry in entries]

    assert asyncio.run(send_burst(client.app, requests)) == {200}


def test_a_lock_outlasts_the_idle_timeout_of_its_connection(engine, monkeypatch):
    monkeypatch.setattr("studbook.database.LOCK_IDLE_TIMEOUT_SECONDS", 2)
    monkeypatch.setattr("studbook.database.LOCK_PING_INTERVAL_SECONDS", 0.1)

    with hold_named_lock(engine, "job"):
        time.sleep(3)

        with pytest.raises(LockUnavailableError), hold_named_lock(engine, "job"):
            pass


def test_a_lost_lock_fails_its_block(engine, monkeypatch):
    monkeypatch.setattr("studbook.database.LOCK_IDLE_TIMEOUT_SECONDS", 1)
    monkeypatch.setattr("studbook.database.LOCK_PING_INTERVAL_SECONDS", 2)

    with pytest.raises(OperationalError), hold_named_lock(engine, "job"):
        time.sleep(2.5)
