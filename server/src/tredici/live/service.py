from uuid import UUID

from sqlalchemy import select

from tredici.auth.sessions import authenticate_user
from tredici.auth.tokens import TokenClaims
from tredici.database import open_transaction
from tredici.leagues.models import Player, Role
from tredici.realtime.hub import Subscription
from tredici.runtime import Runtime


async def load_subscriptions(runtime: Runtime, claims: TokenClaims) -> dict[UUID, Subscription]:
    """Return a subscription for each active membership, or raise UnauthorizedError."""
    async with open_transaction(runtime.engine) as db:
        user = await authenticate_user(db, claims.session_id, runtime.clock.now())
        players = await db.scalars(select(Player).where(Player.user_id == user.id, Player.active))
        return {
            player.league_id: Subscription(player.id, player.role is Role.ORGANIZER)
            for player in players
        }
