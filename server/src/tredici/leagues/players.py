from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.auth.models import User
from tredici.leagues.models import Player
from tredici.leagues.schemas import PlayerReference


async def list_player_references(
    db: AsyncSession, *conditions: ColumnElement[bool]
) -> list[PlayerReference]:
    """Return the players that match `conditions` in alphabetical order, deleted accounts last."""
    rows = await db.execute(
        select(Player.id, User.display_name)
        .outerjoin(User)
        .where(*conditions)
        .order_by(User.display_name, Player.id)
    )
    return [PlayerReference(player_id=player_id, display_name=name) for player_id, name in rows]
