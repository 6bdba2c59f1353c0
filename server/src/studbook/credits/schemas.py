from pydantic import Field

from studbook.schemas import ApiModel


class SourceCredit(ApiModel):
    name: str
    notice: str = Field(description="The attribution to show to users.")
    url: str | None
    is_simulated: bool
