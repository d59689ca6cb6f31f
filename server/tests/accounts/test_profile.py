import pytest

from tests.helpers import get_error, get_field_error, list_standings
from tredici_dev.drivers import PASSWORD

NEW_PASSWORD = "new-password"


async def change_password(user, current_password=PASSWORD, new_password=NEW_PASSWORD):
    return await user.put(
        "/me/password", currentPassword=current_password, newPassword=new_password
    )


async def test_new_account_has_the_system_theme(organizer):
    assert (await organizer.get_json("/me"))["theme"] == "system"


async def test_new_account_has_both_mail_switches_on(organizer):
    account = await organizer.get_json("/me")

    assert (account["mailOnPublish"], account["mailBeforeDeadline"]) == (True, True)


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": "Olga Neri"},
        {"theme": "dark"},
        {"mailOnPublish": False},
        {"mailBeforeDeadline": False},
    ],
)
async def test_update_changes_only_the_given_field(organizer, changes):
    account = await organizer.get_json("/me")

    await organizer.patch("/me", **changes)

    assert await organizer.get_json("/me") == {**account, **changes}


@pytest.mark.parametrize(("field", "value"), [("displayName", "O"), ("theme", "sepia")])
async def test_invalid_update_returns_422_with_the_field(organizer, field, value):
    assert get_field_error(await organizer.patch("/me", **{field: value})) == (422, field)


async def test_new_name_replaces_the_cached_standings_row(league, organizer):
    await list_standings(league)

    await organizer.patch("/me", displayName="Olga Neri")

    assert await list_standings(league) == ["Olga Neri"]


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
async def test_password_change_replaces_the_password(api, organizer, password, expected_status):
    await change_password(organizer)

    response = await api.post("/auth/login", email=organizer.email, password=password)

    assert response.status_code == expected_status


async def test_password_change_revokes_only_the_other_sessions(api, organizer):
    sessions = [organizer, await api.log_in(organizer.email)]

    await change_password(organizer)

    assert [(await session.get("/me")).status_code for session in sessions] == [200, 401]


async def test_wrong_current_password_returns_422(organizer):
    response = await change_password(organizer, current_password="wrong-password")

    assert get_field_error(response) == (422, "currentPassword")


async def test_short_new_password_returns_422(organizer):
    response = await change_password(organizer, new_password="a" * 7)

    assert get_field_error(response) == (422, "newPassword")


async def test_password_change_after_10_wrong_passwords_returns_429(organizer):
    for _ in range(10):
        await change_password(organizer, current_password="wrong-password")

    assert get_error(await change_password(organizer)) == (429, "too_many_attempts")
