from alembic import context
from sqlalchemy import NullPool, create_engine

from santaku.config import StorageConfig
from santaku.database import get_driver_url
from santaku.models import metadata

database_url = context.config.attributes.get("database_url") or StorageConfig().database_url

with create_engine(get_driver_url(database_url), poolclass=NullPool).begin() as connection:
    context.configure(connection, target_metadata=metadata, compare_server_default=True)
    context.run_migrations()
