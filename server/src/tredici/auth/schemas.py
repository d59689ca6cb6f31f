import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from tredici.auth.models import Theme
from tredici.schemas import Schema, normalize_name

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_BYTES = 72


def validate_bcrypt_input(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"must be at most {MAX_PASSWORD_BYTES} bytes")
    if "\0" in password:
        raise ValueError("must not contain NUL")
    return password


def reject_encoded_word(email: str) -> str:
    """A mail header decodes RFC 2047 encoded words, so the code would go to another address."""
    if "=?" in email:
        raise ValueError('must not contain "=?"')
    return email


def remove_non_digits(code: str) -> str:
    return re.sub(r"[^0-9]", "", code)


Email = Annotated[EmailStr, AfterValidator(str.lower), AfterValidator(reject_encoded_word)]
Password = Annotated[str, Field(min_length=1), AfterValidator(validate_bcrypt_input)]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH), AfterValidator(validate_bcrypt_input)
]
DisplayName = Annotated[str, AfterValidator(normalize_name), Field(min_length=2, max_length=30)]
Code = Annotated[str, Field(max_length=32), AfterValidator(remove_non_digits)]


class SignupInput(Schema):
    email: Email
    password: NewPassword
    display_name: DisplayName


class ConfirmationInput(Schema):
    email: Email
    code: Code


class LoginInput(Schema):
    email: Email
    password: Password


class ForgotPasswordInput(Schema):
    email: Email


class PasswordResetInput(ConfirmationInput):
    password: NewPassword


class UserView(Schema):
    id: UUID
    email: str
    display_name: str
    theme: Theme
    mail_on_publish: bool
    mail_before_deadline: bool


class SessionView(Schema):
    token: str
    user: UserView
