from tests.helpers import get_error, list_values


async def test_categories_are_listed_by_name_with_their_coupon_count(league):
    await league.create_resource("/categories", name="amatori")
    await league.create_draft()

    categories = await league.get_json("/categories")

    assert list_values(categories, "name", "couponCount") == [("amatori", 0), ("Serie A", 1)]


async def test_unused_category_is_deleted(league, organizer):
    response = await organizer.delete(f"/categories/{league.category_id}")

    assert response.status_code == 204
    assert await league.get_json("/categories") == []


async def test_deleting_a_category_in_use_returns_409(league, organizer):
    await league.create_draft()

    response = await organizer.delete(f"/categories/{league.category_id}")

    assert get_error(response) == (409, "category_in_use")
