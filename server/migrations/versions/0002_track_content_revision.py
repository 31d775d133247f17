"""Increment the content revision on every write to a chapter, section or question."""

from alembic import op

revision = "0002"
down_revision = "0001"

CONTENT_TABLES = ("chapters", "sections", "questions")


def upgrade() -> None:
    op.execute("INSERT INTO content_revision (revision) VALUES (0)")
    op.execute(
        """
        CREATE FUNCTION increment_content_revision() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE content_revision SET revision = revision + 1;
            RETURN NULL;
        END $$
        """
    )
    # BEFORE makes every writer lock the revision first, so writers cannot deadlock.
    for table in CONTENT_TABLES:
        op.execute(
            f"""
            CREATE TRIGGER increment_content_revision
            BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON {table}
            FOR EACH STATEMENT EXECUTE FUNCTION increment_content_revision()
            """
        )


def downgrade() -> None:
    op.execute("DROP FUNCTION increment_content_revision CASCADE")
    op.execute("DELETE FROM content_revision")
