"""Which sources are enabled, with their credentials and budgets. All are off by default."""

from pydantic import PositiveInt, SecretStr

from studbook.settings import EnvironmentSettings


class SourceSettings(EnvironmentSettings):
    rebrickable_enabled: bool = False

    ecb_enabled: bool = False

    brickset_enabled: bool = False
    brickset_api_key: SecretStr | None = None
    brickset_daily_call_limit: PositiveInt = 100

    bricklink_enabled: bool = False
    bricklink_consumer_key: SecretStr | None = None
    bricklink_consumer_secret: SecretStr | None = None
    bricklink_token: SecretStr | None = None
    bricklink_token_secret: SecretStr | None = None
    bricklink_daily_call_limit: PositiveInt = 5000

    brickowl_enabled: bool = False
    brickowl_api_key: SecretStr | None = None
    # No daily quota of Brick Owl is known, so this default is an assumption.
    brickowl_daily_call_limit: PositiveInt = 1000

    ebay_enabled: bool = False
    ebay_client_id: SecretStr | None = None
    ebay_client_secret: SecretStr | None = None
    ebay_daily_call_limit: PositiveInt = 5000
