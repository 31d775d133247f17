"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "chapters",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("is_edited", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("chapters_pkey")),
        sa.UniqueConstraint("order", name=op.f("chapters_order_key")),
    )
    op.create_table(
        "content_revision",
        sa.Column("id", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("id", name=op.f("content_revision_single_row_check")),
        sa.PrimaryKeyConstraint("id", name=op.f("content_revision_pkey")),
    )
    op.create_table(
        "editors",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("editors_pkey")),
        sa.UniqueConstraint("email", name=op.f("editors_email_key")),
    )
    op.create_table(
        "email_codes",
        sa.Column("target_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("target_hash", name=op.f("email_codes_pkey")),
    )
    op.create_table(
        "rate_counters",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("subject_hash", sa.LargeBinary(), nullable=False),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", "subject_hash", name=op.f("rate_counters_pkey")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
        sa.UniqueConstraint("email", name=op.f("users_email_key")),
    )
    op.create_table(
        "apple_tokens",
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("apple_tokens_user_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("refresh_token", name=op.f("apple_tokens_pkey")),
    )
    op.create_index(op.f("apple_tokens_user_id_index"), "apple_tokens", ["user_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("auth_sessions_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("auth_sessions_pkey")),
    )
    op.create_index(
        op.f("auth_sessions_expires_at_index"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("auth_sessions_user_id_index"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "editor_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("editor_id", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["editor_id"],
            ["editors.id"],
            name=op.f("editor_sessions_editor_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("editor_sessions_pkey")),
    )
    op.create_index(
        op.f("editor_sessions_editor_id_index"), "editor_sessions", ["editor_id"], unique=False
    )
    op.create_table(
        "entitlements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("trial_used", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("granted_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("entitlements_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("entitlements_pkey")),
    )
    op.create_table(
        "identities",
        sa.Column("provider", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "provider IN ('apple', 'google')", name=op.f("identities_provider_check")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("identities_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("identities_pkey")),
    )
    op.create_index(op.f("identities_user_id_index"), "identities", ["user_id"], unique=False)
    op.create_table(
        "notification_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("notification_records_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "local_date", name=op.f("notification_records_pkey")),
    )
    op.create_table(
        "pending_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("editor_id", sa.Integer(), nullable=False),
        sa.Column("filename", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["editor_id"],
            ["editors.id"],
            name=op.f("pending_imports_editor_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pending_imports_pkey")),
    )
    op.create_index(
        op.f("pending_imports_editor_id_index"), "pending_imports", ["editor_id"], unique=False
    )
    op.create_table(
        "sections",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("chapter_id", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("is_edited", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["chapter_id"], ["chapters.id"], name=op.f("sections_chapter_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("sections_pkey")),
    )
    op.create_table(
        "study_days",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("study_days_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "day", name=op.f("study_days_pkey")),
    )
    op.create_table(
        "subscriptions",
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("receipt", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("period_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_verify_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "state IN ('trial', 'active', 'grace', 'expired')",
            name=op.f("subscriptions_state_check"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("subscriptions_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("transaction_id", name=op.f("subscriptions_pkey")),
    )
    op.create_index(
        op.f("subscriptions_next_verify_at_index"),
        "subscriptions",
        ["next_verify_at"],
        unique=False,
    )
    op.create_index(op.f("subscriptions_user_id_index"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "user_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("show_translation", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("timer_seconds", sa.Integer(), nullable=True),
        sa.Column("autoplay_audio", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("notify_enabled", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("notify_time", sa.Time(), server_default="07:00", nullable=False),
        sa.Column("timezone", sa.Text(), server_default="Asia/Tokyo", nullable=False),
        sa.Column("locale", sa.Text(), server_default="ja", nullable=False),
        sa.Column("language", sa.Text(), server_default="system", nullable=False),
        sa.Column("theme", sa.Text(), server_default="system", nullable=False),
        sa.Column("next_notify_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "language IN ('system', 'ja', 'en')", name=op.f("user_settings_language_check")
        ),
        sa.CheckConstraint("locale IN ('ja', 'en')", name=op.f("user_settings_locale_check")),
        sa.CheckConstraint(
            "theme IN ('system', 'light', 'dark')", name=op.f("user_settings_theme_check")
        ),
        sa.CheckConstraint(
            "timer_seconds BETWEEN 3 AND 10", name=op.f("user_settings_timer_seconds_check")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("user_settings_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("user_settings_pkey")),
    )
    op.create_index(
        op.f("user_settings_next_notify_at_index"),
        "user_settings",
        ["next_notify_at"],
        unique=False,
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "platform IN ('ios', 'android')", name=op.f("device_tokens_platform_check")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("device_tokens_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("device_tokens_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("device_tokens_pkey")),
        sa.UniqueConstraint("session_id", name=op.f("device_tokens_session_id_key")),
    )
    op.create_index(op.f("device_tokens_user_id_index"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "questions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("section_id", sa.Text(), nullable=True),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("sentence", sa.Text(), nullable=False),
        sa.Column("choices", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("correct_index", sa.Integer(), nullable=False),
        sa.Column("choice_notes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "full_sentence",
            sa.Text(),
            sa.Computed("replace(sentence, '___', choices[correct_index + 1])", persisted=True),
            nullable=False,
        ),
        sa.Column("translation_ja", sa.Text(), nullable=False),
        sa.Column("explanation", sa.Text(), nullable=False),
        sa.Column("grammar_point", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=True),
        sa.Column("publish_date", sa.Date(), nullable=True),
        sa.Column("was_shown", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("choices_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("audio_filename", sa.Text(), nullable=True),
        sa.Column("audio_sentence", sa.Text(), nullable=True),
        sa.Column("audio_version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("is_edited", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.CheckConstraint(
            "(kind = 'topic') = (section_id IS NOT NULL)", name=op.f("questions_section_check")
        ),
        sa.CheckConstraint(
            "kind = 'daily' OR publish_date IS NULL", name=op.f("questions_publish_date_check")
        ),
        sa.CheckConstraint(
            "kind = 'topic' OR source IS NOT NULL", name=op.f("questions_source_check")
        ),
        sa.CheckConstraint("kind IN ('topic', 'daily')", name=op.f("questions_kind_check")),
        sa.CheckConstraint(
            "status IN ('draft', 'published', 'archived')", name=op.f("questions_status_check")
        ),
        sa.CheckConstraint(
            "cardinality(choice_notes) = 3", name=op.f("questions_choice_notes_check")
        ),
        sa.CheckConstraint("cardinality(choices) = 3", name=op.f("questions_choices_check")),
        sa.CheckConstraint(
            "correct_index BETWEEN 0 AND 2", name=op.f("questions_correct_index_check")
        ),
        sa.ForeignKeyConstraint(
            ["section_id"], ["sections.id"], name=op.f("questions_section_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("questions_pkey")),
        sa.UniqueConstraint("publish_date", name=op.f("questions_publish_date_key")),
    )
    op.create_table(
        "attempts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Text(), nullable=False),
        sa.Column("chosen_index", sa.SmallInteger(), nullable=True),
        sa.Column("correct", sa.Boolean(), nullable=False),
        sa.Column("ms_taken", sa.Integer(), nullable=False),
        sa.Column("mode", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "mode IN ('order', 'random', 'review', 'daily')", name=op.f("attempts_mode_check")
        ),
        sa.CheckConstraint(
            "chosen_index BETWEEN 0 AND 2", name=op.f("attempts_chosen_index_check")
        ),
        sa.CheckConstraint(
            "chosen_index IS NOT NULL OR NOT correct", name=op.f("attempts_timeout_is_wrong_check")
        ),
        sa.CheckConstraint("ms_taken >= 0", name=op.f("attempts_ms_taken_check")),
        sa.ForeignKeyConstraint(
            ["question_id"], ["questions.id"], name=op.f("attempts_question_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("attempts_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("attempts_pkey")),
    )
    op.create_index(
        op.f("attempts_question_id_user_id_created_at_index"),
        "attempts",
        ["question_id", "user_id", "created_at"],
        unique=False,
        postgresql_include=["chosen_index", "correct"],
    )
    op.create_table(
        "question_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Text(), nullable=False),
        sa.Column("chosen_index", sa.SmallInteger(), nullable=True),
        sa.Column("correct", sa.Boolean(), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_in_order_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_correct_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["question_id"], ["questions.id"], name=op.f("question_progress_question_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("question_progress_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "question_id", name=op.f("question_progress_pkey")),
    )
    op.create_table(
        "question_reports",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "category IN ('answer', 'explanation', 'translation', 'audio', 'other')",
            name=op.f("question_reports_category_check"),
        ),
        sa.ForeignKeyConstraint(
            ["question_id"], ["questions.id"], name=op.f("question_reports_question_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("question_reports_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("question_reports_pkey")),
    )
    op.create_index(
        op.f("question_reports_question_id_index"),
        "question_reports",
        ["question_id"],
        unique=False,
    )
    op.create_index(
        op.f("question_reports_user_id_index"), "question_reports", ["user_id"], unique=False
    )
    op.create_table(
        "review_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("scheduled_attempt_count", sa.Integer(), nullable=True),
        sa.CheckConstraint("reason IN ('wrong', 'lucky')", name=op.f("review_items_reason_check")),
        sa.ForeignKeyConstraint(
            ["question_id"], ["questions.id"], name=op.f("review_items_question_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("review_items_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "question_id", name=op.f("review_items_pkey")),
    )


def downgrade() -> None:
    op.drop_table("review_items")
    op.drop_index(op.f("question_reports_user_id_index"), table_name="question_reports")
    op.drop_index(op.f("question_reports_question_id_index"), table_name="question_reports")
    op.drop_table("question_reports")
    op.drop_table("question_progress")
    op.drop_index(
        op.f("attempts_question_id_user_id_created_at_index"),
        table_name="attempts",
        postgresql_include=["chosen_index", "correct"],
    )
    op.drop_table("attempts")
    op.drop_table("questions")
    op.drop_index(op.f("device_tokens_user_id_index"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_index(op.f("user_settings_next_notify_at_index"), table_name="user_settings")
    op.drop_table("user_settings")
    op.drop_index(op.f("subscriptions_user_id_index"), table_name="subscriptions")
    op.drop_index(op.f("subscriptions_next_verify_at_index"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_table("study_days")
    op.drop_table("sections")
    op.drop_index(op.f("pending_imports_editor_id_index"), table_name="pending_imports")
    op.drop_table("pending_imports")
    op.drop_table("notification_records")
    op.drop_index(op.f("identities_user_id_index"), table_name="identities")
    op.drop_table("identities")
    op.drop_table("entitlements")
    op.drop_index(op.f("editor_sessions_editor_id_index"), table_name="editor_sessions")
    op.drop_table("editor_sessions")
    op.drop_index(op.f("auth_sessions_user_id_index"), table_name="auth_sessions")
    op.drop_index(op.f("auth_sessions_expires_at_index"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("apple_tokens_user_id_index"), table_name="apple_tokens")
    op.drop_table("apple_tokens")
    op.drop_table("users")
    op.drop_table("rate_counters")
    op.drop_table("email_codes")
    op.drop_table("editors")
    op.drop_table("content_revision")
    op.drop_table("chapters")
