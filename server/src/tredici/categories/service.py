from uuid import UUID

from sqlalchemy import column, delete, func, select, table

from tredici.categories.models import Category
from tredici.categories.schemas import CategoryListItem, CategoryView
from tredici.database import count_rows, translate_integrity_error
from tredici.errors import ConflictError, ErrorCode
from tredici.leagues.changes import publish_change
from tredici.leagues.context import LeagueContext
from tredici.realtime.events import Topic

MAX_CATEGORIES_PER_LEAGUE = 50
# The Coupon model belongs to the coupons package, which imports this one.
COUPONS = table("coupons", column("category_id"))


async def list_categories(context: LeagueContext) -> list[CategoryListItem]:
    coupon_count = select(func.count()).where(COUPONS.c.category_id == Category.id)
    rows = await context.db.execute(
        select(Category.id, Category.name, coupon_count.label("coupon_count"))
        .where(Category.league_id == context.league_id)
        .order_by(Category.name)
    )
    return [CategoryListItem.model_validate(row._asdict()) for row in rows]


async def create_category(context: LeagueContext, name: str) -> CategoryView:
    category_count = await count_rows(context.db, Category.league_id == context.league_id)
    if category_count >= MAX_CATEGORIES_PER_LEAGUE:
        raise ConflictError(
            ErrorCode.CATEGORY_LIMIT_REACHED,
            f"A league has at most {MAX_CATEGORIES_PER_LEAGUE} categories",
        )
    return await save_category(context, Category(league_id=context.league_id, name=name))


async def rename_category(context: LeagueContext, category_id: UUID, name: str) -> CategoryView:
    category = await context.db.get_one(Category, category_id)
    category.name = name
    return await save_category(context, category)


async def save_category(context: LeagueContext, category: Category) -> CategoryView:
    context.db.add(category)
    duplicate = ConflictError(
        ErrorCode.DUPLICATE_CATEGORY, "A category with this name exists", "name"
    )
    with translate_integrity_error(duplicate):
        await context.db.flush()
    await publish_change(context.db, context.league_id, Topic.LEAGUE)
    return CategoryView.model_validate(category)


async def delete_category(context: LeagueContext, category_id: UUID) -> None:
    in_use = ConflictError(
        ErrorCode.CATEGORY_IN_USE, f"Category {category_id} is used by a coupon or a cup"
    )
    with translate_integrity_error(in_use):
        await context.db.execute(delete(Category).where(Category.id == category_id))
    await publish_change(context.db, context.league_id, Topic.LEAGUE)
