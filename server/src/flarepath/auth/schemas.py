from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from flarepath.api.schemas import ApiModel, ShortText
from flarepath.organizations.email_address import normalize_email


class CodeRequest(ApiModel):
    email: Annotated[ShortText, AfterValidator(normalize_email)]


class CodeReply(ApiModel):
    expires_in_seconds: int


class SignInRequest(CodeRequest):
    code: ShortText


class User(ApiModel):
    id: UUID
    email: str
    display_name: str
    is_supervisor: bool
    organization_id: UUID = Field(alias="orgId")


class SignInReply(ApiModel):
    token: str
    user: User
