import datetime
import random
import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select, update

from studbook.database import begin_session
from studbook.leaderboard.models import EntryRow
from studbook.leaderboard.schemas import LeaderboardEntry
from studbook.leaderboard.service import (
    compute_rank,
    delete_entry,
    delete_expired_entries,
    save_entry,
)

ANON_ID = "7b0f3c1e-5d0a-4c58-9a43-2f6f1d0c8e11"


def post_entry(client, **overrides):
    body = {"anonId": str(uuid.uuid4()), "setCount": 10, "valueBand": 2, **overrides}
    return client.post("/leaderboard", json=body)


def get_band_counts(client):
    return client.get("/leaderboard/bands").json()["bandCounts"]


def test_first_entry_ranks_first_of_one(client):
    assert post_entry(client).json() == {"rank": 1, "of": 1, "tiedCount": 0}


def test_higher_band_outranks_higher_set_count(client):
    post_entry(client, valueBand=3, setCount=1)

    assert post_entry(client, valueBand=2, setCount=900).json() == {
        "rank": 2,
        "of": 2,
        "tiedCount": 0,
    }


def test_set_count_orders_entries_within_a_band(client):
    post_entry(client, setCount=11)
    post_entry(client, setCount=9)

    assert post_entry(client, setCount=10).json() == {"rank": 2, "of": 3, "tiedCount": 0}


def test_equal_entries_share_a_rank(client):
    post_entry(client)

    assert post_entry(client).json() == {"rank": 1, "of": 2, "tiedCount": 1}


def test_rank_after_a_tie_counts_each_tied_entry(client):
    post_entry(client, setCount=10)
    post_entry(client, setCount=10)

    assert post_entry(client, setCount=9).json() == {"rank": 3, "of": 3, "tiedCount": 0}


def test_repeated_post_counts_once(client):
    post_entry(client, anonId=ANON_ID)

    assert post_entry(client, anonId=ANON_ID.upper()).json() == {"rank": 1, "of": 1, "tiedCount": 0}


def test_changed_entry_replaces_the_previous_one(client):
    post_entry(client, anonId=ANON_ID, valueBand=5)

    assert post_entry(client, anonId=ANON_ID, valueBand=1).json() == {
        "rank": 1,
        "of": 1,
        "tiedCount": 0,
    }


def test_bands_count_the_entries_of_each_band(client):
    for value_band in (0, 7, 7):
        post_entry(client, valueBand=value_band)

    assert get_band_counts(client) == [1, 0, 0, 0, 0, 0, 0, 2]


def test_deleted_entry_is_not_stored(client, session):
    post_entry(client, anonId=ANON_ID)

    client.delete(f"/leaderboard/{ANON_ID}")

    assert session.scalars(select(EntryRow)).all() == []


def test_deleted_entry_no_longer_outranks_others(client):
    post_entry(client, anonId=ANON_ID, setCount=50)

    client.delete(f"/leaderboard/{ANON_ID}")

    assert post_entry(client, setCount=1).json() == {"rank": 1, "of": 1, "tiedCount": 0}


def test_deleting_an_unknown_entry_succeeds(client):
    assert client.delete(f"/leaderboard/{ANON_ID}").status_code == 204


@pytest.mark.parametrize(
    "overrides",
    [
        {"anonId": "collector@example.com"},
        {"setCount": -1},
        {"setCount": 100_001},
        {"setCount": 1.5},
        {"setCount": True},
        {"valueBand": -1},
        {"valueBand": 8},
        {"valueBand": None},
        {"sets": ["75192"]},
    ],
    ids=str,
)
def test_invalid_entry_is_rejected(client, overrides):
    assert post_entry(client, **overrides).status_code == 422


def test_concurrent_posts_of_one_entry_count_once(client):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: post_entry(client, anonId=ANON_ID), range(16)))

    assert [response.json() for response in responses] == [
        {"rank": 1, "of": 1, "tiedCount": 0}
    ] * 16


def test_ranks_match_the_entries_after_concurrent_writes(engine, session):
    def write_random_entry(seed):
        generator = random.Random(seed)
        entry = LeaderboardEntry(
            anon_id=uuid.UUID(int=generator.randrange(20)),
            set_count=generator.randrange(3),
            value_band=generator.randrange(3),
        )
        with begin_session(engine) as writer:
            if generator.random() < 0.2:
                delete_entry(writer, entry.anon_id)
            else:
                save_entry(writer, entry)

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(write_random_entry, range(200)))

    rows = session.scalars(select(EntryRow)).all()
    scores = [(row.value_band, row.set_count) for row in rows]
    expected = [
        {
            "rank": 1 + sum(other > score for other in scores),
            "of": len(scores),
            "tiedCount": scores.count(score) - 1,
        }
        for score in scores
    ]
    assert len(rows) > 1
    assert [compute_rank(session, row).model_dump() for row in rows] == expected


def expire_entries(engine, day_offset):
    today = datetime.datetime.now(datetime.UTC).date()
    return delete_expired_entries(engine, today + datetime.timedelta(days=day_offset))


@pytest.mark.parametrize(("day_offset", "expected_count"), [(179, 3), (180, 0)])
def test_entries_expire_after_180_days(client, engine, monkeypatch, day_offset, expected_count):
    monkeypatch.setattr("studbook.leaderboard.service.EXPIRY_BATCH_SIZE", 2)
    for _ in range(3):
        post_entry(client)

    expire_entries(engine, day_offset)

    assert sum(get_band_counts(client)) == expected_count


def test_unchanged_post_renews_the_entry(client, engine, session):
    post_entry(client, anonId=ANON_ID)
    session.execute(update(EntryRow).values(posted_on=datetime.date(2020, 1, 1)))

    post_entry(client, anonId=ANON_ID)

    assert expire_entries(engine, 0) == 0


def test_100_members_behind_one_address_are_within_the_default_rate_limit(client):
    responses = [
        response
        for _ in range(100)
        for response in (post_entry(client), client.get("/leaderboard/bands"))
    ]

    assert {response.status_code for response in responses} == {200}
