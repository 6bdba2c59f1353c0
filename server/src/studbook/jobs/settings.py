import datetime

from pydantic import field_validator

from studbook.settings import EnvironmentSettings


class ScheduleSettings(EnvironmentSettings):
    refresh_time_utc: datetime.time = datetime.time(3, 0)

    @field_validator("refresh_time_utc")
    @classmethod
    def reject_utc_offset(cls, value: datetime.time) -> datetime.time:
        if value.utcoffset():
            raise ValueError("expected a UTC time such as 03:00")
        return value
