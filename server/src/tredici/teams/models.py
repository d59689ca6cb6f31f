from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from tredici.database import ItalianText
from tredici.leagues.models import LeagueResource


class Team(LeagueResource):
    __tablename__ = "teams"
    __table_args__ = (Index("uq_teams_name", "league_id", text("lower(name)"), unique=True),)

    name: Mapped[ItalianText]
    primary_color: Mapped[str]
    secondary_color: Mapped[str]
