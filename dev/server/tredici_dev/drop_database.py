"""Drops the database of DATABASE_URL."""

import asyncio
import os

from tredici_dev.databases import drop_database

if __name__ == "__main__":
    asyncio.run(drop_database(os.environ["DATABASE_URL"]))
