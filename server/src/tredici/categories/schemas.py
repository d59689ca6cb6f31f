from uuid import UUID

from pydantic import Field

from tredici.schemas import Name, Schema


class CategoryUpdate(Schema):
    name: Name


class CategoryInput(CategoryUpdate):
    league_id: UUID


class CategoryView(Schema):
    id: UUID
    name: str


class CategoryListItem(CategoryView):
    coupon_count: int = Field(description="A category with coupons or cups cannot be deleted.")
