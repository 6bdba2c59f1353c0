from pydantic import ConfigDict, Field

from studbook.schemas import ApiModel

MAX_TOKEN_LENGTH = 255


class PushTokenRequest(ApiModel):
    model_config = ConfigDict(extra="forbid")

    token: str = Field(
        max_length=MAX_TOKEN_LENGTH,
        pattern=r"^Expo(nent)?PushToken\[[!-~]+\]$",
        repr=False,
        examples=["ExponentPushToken[xxxxxxxxxxxxxxxxxxxxxx]"],
    )
