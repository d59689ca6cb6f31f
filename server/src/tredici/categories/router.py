from fastapi import APIRouter

from tredici.access import Access
from tredici.categories import service
from tredici.categories.models import Category
from tredici.categories.schemas import CategoryInput, CategoryListItem, CategoryUpdate, CategoryView
from tredici.schemas import IdPath, LeagueIdQuery

router = APIRouter(prefix="/categories", tags=["categories"])


@router.get("")
async def list_categories(league_id: LeagueIdQuery, access: Access) -> list[CategoryListItem]:
    return await service.list_categories(await access.require_member(league_id))


@router.post("", status_code=201)
async def create_category(body: CategoryInput, access: Access) -> CategoryView:
    return await service.create_category(await access.lock_as_organizer(body.league_id), body.name)


@router.patch("/{id}")
async def rename_category(
    category_id: IdPath, body: CategoryUpdate, access: Access
) -> CategoryView:
    context = await access.lock_as_organizer(category_id, Category)
    return await service.rename_category(context, category_id, body.name)


@router.delete("/{id}", status_code=204)
async def delete_category(category_id: IdPath, access: Access) -> None:
    context = await access.lock_as_organizer(category_id, Category)
    await service.delete_category(context, category_id)
