from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from keepsight.features.users.addresses import Address
from keepsight.features.users.schemas import UserRead
from keepsight.schemas import ApiModel

Code = Annotated[
    str, StringConstraints(pattern=r"^\s*([0-9]\s*){6}$"), AfterValidator(lambda code: "".join(code.split()))
]


class CodeRequest(ApiModel):
    email_or_phone: Address


class CodeVerification(CodeRequest):
    code: Code


class SignInRead(ApiModel):
    token: str
    user: UserRead
