from tredici.auth.models import Theme
from tredici.auth.schemas import DisplayName, NewPassword, Password
from tredici.schemas import Schema


class AccountUpdate(Schema):
    display_name: DisplayName | None = None
    theme: Theme | None = None
    mail_on_publish: bool | None = None
    mail_before_deadline: bool | None = None


class PasswordChangeInput(Schema):
    current_password: Password
    new_password: NewPassword
