from pydantic import SecretStr

from studbook.settings import EnvironmentSettings


class PushSettings(EnvironmentSettings):
    # Required only if the Expo project has enhanced push security enabled.
    expo_access_token: SecretStr | None = None
