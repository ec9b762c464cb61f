from uuid import UUID

from manhal.schemas import ApiModel


class AuthSession(ApiModel):
    access_token: str
    user_id: UUID
