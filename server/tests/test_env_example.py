import re
from pathlib import Path

import pytest

from studbook.jobs.settings import ScheduleSettings
from studbook.request_limits import RateLimitSettings
from studbook.sources.settings import SourceSettings
from studbook.subscriptions.settings import SubscriptionSettings
from tests.environment import list_setting_variables

EXAMPLE_FILE = Path(__file__).parents[1] / ".env.example"


def test_it_lists_exactly_the_settings_of_the_server():
    variables = re.findall(r"^(\w+)=", EXAMPLE_FILE.read_text(encoding="utf-8"), re.MULTILINE)

    assert sorted(variables) == sorted(list_setting_variables())


@pytest.mark.parametrize(
    "settings_class", [RateLimitSettings, ScheduleSettings, SourceSettings, SubscriptionSettings]
)
def test_its_values_are_the_defaults(settings_class):
    assert settings_class(_env_file=EXAMPLE_FILE).model_dump() == settings_class().model_dump()
