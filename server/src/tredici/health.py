from fastapi import APIRouter
from sqlalchemy import text

from tredici.runtime import Database

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health(db: Database) -> dict[str, str]:
    await db.execute(text("SELECT 1"))
    return {"status": "ok"}
