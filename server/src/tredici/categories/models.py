from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from tredici.database import ItalianText
from tredici.leagues.models import LeagueResource


class Category(LeagueResource):
    __tablename__ = "categories"
    __table_args__ = (Index("uq_categories_name", "league_id", text("lower(name)"), unique=True),)

    name: Mapped[ItalianText]
