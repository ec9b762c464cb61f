from typing import Annotated

from pydantic import Field

from manhal.schemas import ApiModel, SafeText


class AppleSignInRequest(ApiModel):
    identity_token: Annotated[SafeText, Field(min_length=1, max_length=8192, repr=False)]
    authorization_code: Annotated[SafeText, Field(min_length=1, max_length=1024, repr=False)]
    nonce: Annotated[SafeText, Field(min_length=1, max_length=256, repr=False)] = Field(
        description="The random value whose SHA-256 hex digest was given to Apple."
    )
