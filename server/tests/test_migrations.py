from io import StringIO

from alembic import command
from sqlalchemy import text

from tredici.database import Model
from tredici_dev.databases import create_alembic_config

LIST_CONSTRAINTS_AND_INDEXES = text("""
    SELECT conname::text, pg_get_constraintdef(oid) FROM pg_constraint
    WHERE connamespace = 'public'::regnamespace
    UNION SELECT indexname::text, indexdef FROM pg_indexes WHERE schemaname = 'public'
""")


def test_alembic_detects_no_difference_from_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


async def test_migrations_and_models_define_the_same_constraints_and_indexes(api):
    """Alembic's comparison skips the expressions of CHECK constraints and partial indexes."""
    async with api.runtime.engine.connect() as connection:
        migrated_definitions = set(await connection.execute(LIST_CONSTRAINTS_AND_INDEXES))
        await connection.run_sync(Model.metadata.drop_all)
        await connection.run_sync(Model.metadata.create_all)
        model_definitions = set(await connection.execute(LIST_CONSTRAINTS_AND_INDEXES))
        await connection.rollback()

    assert migrated_definitions == model_definitions
