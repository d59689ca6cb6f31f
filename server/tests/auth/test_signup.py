from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.helpers import get_error, get_field_error
from tredici.auth.models import User, VerificationCode
from tredici.database import open_transaction
from tredici.settings import Settings
from tredici_dev.drivers import PASSWORD, open_api_driver, parse_response

EMAIL = "anna@example.com"


async def request_signup(api, **overrides):
    body = {"email": EMAIL, "password": PASSWORD, "displayName": "Anna", **overrides}
    return await api.post("/auth/signup", **body)


async def confirm_signup(api, code):
    return await api.post("/auth/confirm", email=EMAIL, code=code)


async def send_wrong_codes(api, code, attempt_count):
    wrong_code = f"{(int(code) + 1) % 1_000_000:06}"
    return [await confirm_signup(api, wrong_code) for _ in range(attempt_count)]


@pytest.fixture
async def code(api, start_time):
    """The code of a sign-up requested at `start_time`, where the clock is frozen."""
    api.clock.freeze_time(start_time)
    await request_signup(api)
    return api.get_mailed_code(EMAIL)


async def test_signup_returns_202_and_sends_one_mail(api):
    response = await request_signup(api)

    assert response.status_code == 202
    assert [message.recipient for message in api.mailer.outbox] == [EMAIL]


async def test_confirmed_signup_can_log_in(api, code):
    response = await confirm_signup(api, code)

    assert response.status_code == 204
    assert (await api.log_in(EMAIL)).display_name == "Anna"


async def test_unconfirmed_signup_cannot_log_in(api, code):
    response = await api.post("/auth/login", email=EMAIL, password=PASSWORD)

    assert get_error(response) == (401, "invalid_credentials")


async def test_email_is_trimmed_and_lower_cased(api):
    await request_signup(api, email="  Anna@Example.COM ")
    await confirm_signup(api, api.get_mailed_code(EMAIL))

    user = await api.log_in("ANNA@example.com")

    assert (await user.get_json("/me"))["email"] == EMAIL


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "anna"),
        ("email", "anna@example.com\nBcc: bruno@example.com"),
        ("email", "=?utf-8?q?bruno?=@example.com"),
        ("password", "a" * 7),
        ("password", "a" * 73),
        ("password", "è" * 37),
        ("displayName", " A "),
        ("displayName", "a" * 31),
        ("displayName", "An\tna"),
    ],
)
async def test_invalid_signup_returns_422_with_the_field(api, field, value):
    response = await request_signup(api, **{field: value})

    assert get_field_error(response) == (422, field)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("password", "a" * 8),
        ("password", "è" * 36),
        ("displayName", "Al"),
        ("displayName", "a" * 30),
    ],
)
async def test_signup_accepts_boundary_lengths(api, field, value):
    assert (await request_signup(api, **{field: value})).status_code == 202


async def test_code_is_not_stored_in_clear(api, code):
    async with open_transaction(api.runtime.engine) as db:
        row = (await db.execute(select(VerificationCode.__table__))).one()

    assert code not in row


async def test_code_hash_depends_on_the_secret_key(api, code):
    settings = Settings(**{**dict(api.runtime.settings), "secret_key": "k" * 32})

    async with open_api_driver(settings) as api_with_other_key:
        response = await confirm_signup(api_with_other_key, code)

    assert get_error(response) == (422, "invalid_code")


async def test_password_is_stored_as_a_bcrypt_hash(api, code):
    await confirm_signup(api, code)

    async with open_transaction(api.runtime.engine) as db:
        password_hash = await db.scalar(select(User.password_hash))

    assert password_hash.startswith("$2b$")


async def test_code_may_be_pasted_with_spaces(api, code):
    assert (await confirm_signup(api, f" {code[:3]} {code[3:]}\n")).status_code == 204


async def test_wrong_code_returns_422(api, code):
    [response] = await send_wrong_codes(api, code, 1)

    assert get_error(response) == (422, "invalid_code")


async def test_code_is_single_use(api, code):
    await confirm_signup(api, code)

    assert get_error(await confirm_signup(api, code)) == (422, "invalid_code")


async def test_code_does_not_confirm_another_address(api, code):
    response = await api.post("/auth/confirm", email="bruno@example.com", code=code)

    assert get_error(response) == (422, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(15 * 60 - 1, 204), (15 * 60, 422)])
async def test_code_lasts_15_minutes(api, code, start_time, age_seconds, expected_status):
    api.clock.freeze_time(start_time + timedelta(seconds=age_seconds))

    assert (await confirm_signup(api, code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 422)])
async def test_code_allows_5_attempts(api, code, failure_count, expected_status):
    await send_wrong_codes(api, code, failure_count)

    assert (await confirm_signup(api, code)).status_code == expected_status


async def test_resend_within_60_seconds_returns_429(api, code, start_time):
    api.clock.freeze_time(start_time + timedelta(seconds=59))

    assert get_error(await request_signup(api)) == (429, "code_requested_too_soon")


async def test_resend_after_60_seconds_replaces_an_exhausted_code(api, code, start_time):
    await send_wrong_codes(api, code, 5)
    api.clock.freeze_time(start_time + timedelta(seconds=60))

    await request_signup(api)

    assert (await confirm_signup(api, api.get_mailed_code(EMAIL))).status_code == 204


@pytest.mark.parametrize(
    ("elapsed_hours", "expected_error"),
    [(23, (429, "code_daily_limit_reached")), (24, (202, None))],
)
async def test_address_gets_10_codes_a_day(api, start_time, elapsed_hours, expected_error):
    for index in range(10):
        api.clock.freeze_time(start_time + timedelta(minutes=index))
        parse_response(await request_signup(api))
    api.clock.freeze_time(start_time + timedelta(hours=elapsed_hours))

    assert get_error(await request_signup(api)) == expected_error


async def test_code_confirms_the_signup_that_requested_it(api, code):
    api.clock.advance_time(timedelta(minutes=1))
    parse_response(await request_signup(api, displayName="Bruno", password="other-password"))

    await confirm_signup(api, code)

    assert (await api.log_in(EMAIL)).display_name == "Anna"


async def test_unconfirmed_signup_does_not_reserve_the_address(api, code):
    api.clock.advance_time(timedelta(minutes=1))

    user = await api.sign_up_user("Bruno", EMAIL)

    assert user.display_name == "Bruno"


async def test_signup_answers_alike_for_known_and_unknown_addresses(api, organizer):
    known = await request_signup(api, email=organizer.email)
    unknown = await request_signup(api)

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


async def test_signup_with_a_known_address_mails_a_notice(api, organizer):
    await request_signup(api, email=organizer.email)

    assert api.mailer.outbox[-1].subject == "Hai già un account Tredici"


async def test_signup_with_smtp_down_returns_503(api):
    api.mailer.is_available = False

    assert get_error(await request_signup(api)) == (503, "mail_unavailable")
