import pytest
from sqlalchemy import select

from studbook.push.models import PushTokenRow
from tests.push.fake_expo import FakeExpo


@pytest.fixture
def expo():
    return FakeExpo()


@pytest.fixture
def list_tokens(session):
    return lambda: sorted(session.scalars(select(PushTokenRow.token)))
