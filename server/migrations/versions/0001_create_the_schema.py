"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("privacy_policy_url", sa.Text(), nullable=True),
        sa.Column("gtm_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("thank_you_text", sa.Text(), nullable=False),
        sa.Column("is_acknowledgement_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_photo_upload_enabled", sa.Boolean(), nullable=False),
        sa.Column("slot_minutes", sa.Integer(), nullable=False),
        sa.Column("buffer_minutes", sa.Integer(), nullable=False),
        sa.Column("is_self_booking_enabled", sa.Boolean(), nullable=False),
        sa.Column("self_booking_title", sa.Text(), nullable=False),
        sa.Column("self_booking_duration_minutes", sa.Integer(), nullable=False),
        sa.Column("minimum_notice_hours", sa.Integer(), nullable=False),
        sa.Column("booking_window_days", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
        sa.UniqueConstraint("slug", name=op.f("uq_businesses_slug")),
    )
    op.create_table(
        "email_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "magic_link",
                "verification",
                "account_deletion",
                name="tokenpurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_tokens")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_email_tokens_token_hash")),
    )
    op.create_index(op.f("ix_email_tokens_email"), "email_tokens", ["email"], unique=False)
    op.create_table(
        "retired_slugs",
        sa.Column("slug", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("slug", name=op.f("pk_retired_slugs")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("is_email_verified", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "form_fields",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "text", "longtext", "select", "date", name="fieldtype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("required", sa.Boolean(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("is_address", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_form_fields_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_form_fields")),
    )
    op.create_index(
        op.f("ix_form_fields_business_id"), "form_fields", ["business_id"], unique=False
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "staff", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "invited", "active", "removed", name="memberstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "calendar_status",
            sa.Enum(
                "disconnected",
                "connected",
                "reconnect_required",
                name="calendarstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("invitation_token_hash", sa.Text(), nullable=True),
        sa.Column("invitation_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_members_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_members_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("invitation_token_hash", name=op.f("uq_members_invitation_token_hash")),
        sa.UniqueConstraint("user_id", name=op.f("uq_members_user_id")),
    )
    op.create_index(op.f("ix_members_business_id"), "members", ["business_id"], unique=False)
    op.create_index(op.f("ix_members_email"), "members", ["email"], unique=False)
    op.create_table(
        "message_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_message_templates_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message_templates")),
    )
    op.create_index(
        op.f("ix_message_templates_business_id"), "message_templates", ["business_id"], unique=False
    )
    op.create_table(
        "store_purchases",
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("next_refresh_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_store_purchases_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store", "purchase_id", name=op.f("pk_store_purchases")),
    )
    op.create_index(
        op.f("ix_store_purchases_business_id"), "store_purchases", ["business_id"], unique=False
    )
    op.create_index(
        op.f("ix_store_purchases_next_refresh_at"),
        "store_purchases",
        ["next_refresh_at"],
        unique=False,
    )
    op.create_table(
        "subscriptions",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("entitlement", sa.Text(), nullable=False),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("grant_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="store", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("renews_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_subscriptions_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", name=op.f("pk_subscriptions")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("is_from_email_link", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_user_sessions_token_hash")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "calendar_authorizations",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("state_hash", sa.Text(), nullable=False),
        sa.Column("encrypted_code_verifier", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_calendar_authorizations_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_calendar_authorizations")),
    )
    op.create_table(
        "calendar_connections",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.LargeBinary(), nullable=False),
        sa.Column("should_block_busy_times", sa.Boolean(), nullable=False),
        sa.Column("busy_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("busy_times_expire_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_refresh_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_calendar_connections_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_calendar_connections")),
    )
    op.create_index(
        op.f("ix_calendar_connections_next_refresh_at"),
        "calendar_connections",
        ["next_refresh_at"],
        unique=False,
    )
    op.create_table(
        "devices",
        sa.Column("installation_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("installation_id", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_session_id"), "devices", ["session_id"], unique=False)
    op.create_table(
        "leads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "replace(translate(regexp_replace(lower(normalize(name || ' ' || coalesce(email, '') || ' ' || coalesce(address, '') || ' ' || regexp_replace(coalesce(phone, ''), '[a-z#].*|[^0-9]', '', 'gi'), NFKD)), '[̀-ͯ''’]', '', 'g'), 'øłđı', 'oldi'), 'ß', 'ss')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "embed", "page", "link", "manual", name="leadsource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("utm", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("submission_digest", sa.Text(), nullable=True),
        sa.Column(
            "stage",
            sa.Enum(
                "new", "contacted", "followup", "booked", name="stage", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("stage_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("stage_changed_by_id", sa.Uuid(), nullable=True),
        sa.Column("first_response_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_response_reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("awaiting_reply_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reply_token", sa.Text(), nullable=False),
        sa.Column("email_references", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "archive_reason",
            sa.Enum("done", "lost", "spam", name="archivereason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["members.id"], name=op.f("fk_leads_assignee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_leads_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leads")),
        sa.UniqueConstraint(
            "business_id", "submission_digest", name=op.f("uq_leads_business_id_submission_digest")
        ),
        sa.UniqueConstraint("reply_token", name=op.f("uq_leads_reply_token")),
    )
    op.create_index(
        op.f("ix_leads_assignee_id_created_at_id"),
        "leads",
        ["assignee_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leads_assignee_id_id_business_id"),
        "leads",
        ["assignee_id", "id", "business_id"],
        unique=False,
        postgresql_where="deleted_at IS NULL",
    )
    op.create_index(
        op.f("ix_leads_assignee_id_stage_created_at_id"),
        "leads",
        ["assignee_id", "stage", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL AND archived_at IS NULL"),
    )
    op.create_index(
        op.f("ix_leads_business_id_archived_at_id"),
        "leads",
        ["business_id", "archived_at", "id"],
        unique=False,
        postgresql_where="archived_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_leads_business_id_created_at_id"),
        "leads",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leads_business_id_deleted_at_id"),
        "leads",
        ["business_id", "deleted_at", "id"],
        unique=False,
        postgresql_where="deleted_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_leads_business_id_email"), "leads", ["business_id", "email"], unique=False
    )
    op.create_index(
        op.f("ix_leads_business_id_stage_assignee_id"),
        "leads",
        ["business_id", "stage", "assignee_id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL AND archived_at IS NULL"),
    )
    op.create_index(
        op.f("ix_leads_business_id_stage_created_at_id"),
        "leads",
        ["business_id", "stage", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL AND archived_at IS NULL"),
    )
    op.create_index(
        op.f("ix_leads_first_response_reminder_due_at"),
        "leads",
        ["first_response_reminder_due_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leads_search_text"),
        "leads",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_table(
        "time_off",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint('start < "end"', name=op.f("ck_time_off_positive_duration")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_time_off_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_off")),
    )
    op.create_index(
        op.f("ix_time_off_member_id_end"), "time_off", ["member_id", "end"], unique=False
    )
    op.create_table(
        "acknowledgements",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_acknowledgements_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["lead_id"],
            ["leads.id"],
            name=op.f("fk_acknowledgements_lead_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("business_id", "email", name=op.f("pk_acknowledgements")),
    )
    op.create_index(
        op.f("ix_acknowledgements_lead_id"), "acknowledgements", ["lead_id"], unique=False
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("scheduled", "dismissed", name="bookingstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("icalendar_sequence", sa.Integer(), nullable=False),
        sa.Column("reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("gcal_event_id", sa.Text(), nullable=True),
        sa.Column("gcal_member_id", sa.Uuid(), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("member_id"), "="),
            (sa.text('tstzrange(start, "end")'), "&&"),
            where=sa.text("status = 'scheduled'"),
            using="gist",
            name="ex_bookings_overlap",
        ),
        sa.CheckConstraint(
            '"end" - start <= make_interval(mins => 720)', name=op.f("ck_bookings_max_duration")
        ),
        sa.CheckConstraint('start < "end"', name=op.f("ck_bookings_positive_duration")),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_bookings_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_bookings_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_bookings_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
    )
    op.create_index(
        op.f("ix_bookings_business_id_start_id"),
        "bookings",
        ["business_id", "start", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_bookings_lead_id"), "bookings", ["lead_id"], unique=False)
    op.create_index(
        op.f("ix_bookings_member_id_start"), "bookings", ["member_id", "start"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_reminder_due_at"),
        "bookings",
        ["reminder_due_at"],
        unique=False,
        postgresql_where=sa.text("reminder_due_at IS NOT NULL"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("out", "in", name="direction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "sent",
                "failed",
                "received",
                name="messagestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("email_message_id", sa.Text(), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("sender_address", sa.Text(), nullable=True),
        sa.Column("email_digest", sa.Text(), nullable=True),
        sa.Column("is_automatic", sa.Boolean(), nullable=False),
        sa.Column("full_text", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["members.id"], name=op.f("fk_messages_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_messages_lead_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "lead_id", "email_digest", name=op.f("uq_messages_lead_id_email_digest")
        ),
    )
    op.create_index(
        op.f("ix_messages_author_id_sent_at"), "messages", ["author_id", "sent_at"], unique=False
    )
    op.create_index(
        op.f("ix_messages_body"),
        "messages",
        ["body"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"body": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_index(
        op.f("ix_messages_lead_id_sent_at_id"),
        "messages",
        ["lead_id", "sent_at", "id"],
        unique=False,
    )
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("is_sent", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_reminders_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_reminders_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
    )
    op.create_index(
        op.f("ix_reminders_due_at"),
        "reminders",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("NOT done AND NOT is_sent"),
    )
    op.create_index(op.f("ix_reminders_lead_id"), "reminders", ["lead_id"], unique=False)
    op.create_index(
        op.f("ix_reminders_member_id_done_due_at_id"),
        "reminders",
        ["member_id", "done", "due_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_reminders_open",
        "reminders",
        ["lead_id"],
        unique=True,
        postgresql_where=sa.text("NOT done"),
    )
    op.create_table(
        "scheduling_links",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_scheduling_links_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_scheduling_links_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_scheduling_links")),
    )
    op.create_index(
        op.f("ix_scheduling_links_lead_id"), "scheduling_links", ["lead_id"], unique=False
    )
    op.create_index(
        op.f("ix_scheduling_links_member_id"), "scheduling_links", ["member_id"], unique=False
    )
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("filename", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_attachments_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_attachments_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(op.f("ix_attachments_lead_id"), "attachments", ["lead_id"], unique=False)
    op.create_index(op.f("ix_attachments_message_id"), "attachments", ["message_id"], unique=False)
    op.create_table(
        "booking_management_links",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("fk_booking_management_links_booking_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_booking_management_links")),
    )
    op.create_index(
        op.f("ix_booking_management_links_booking_id"),
        "booking_management_links",
        ["booking_id"],
        unique=False,
    )
    op.create_table(
        "calendar_syncs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("fk_calendar_syncs_booking_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_calendar_syncs_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_syncs")),
        sa.UniqueConstraint(
            "booking_id", "member_id", name=op.f("uq_calendar_syncs_booking_id_member_id")
        ),
    )
    op.create_index(
        op.f("ix_calendar_syncs_member_id"), "calendar_syncs", ["member_id"], unique=False
    )
    op.create_index(
        op.f("ix_calendar_syncs_next_attempt_at"),
        "calendar_syncs",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_unread_reply", sa.Boolean(), nullable=False),
        sa.Column("unread_email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_conversations_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["last_message_id"],
            ["messages.id"],
            name=op.f("fk_conversations_last_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_conversations_lead_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("lead_id", name=op.f("uq_conversations_lead_id")),
    )
    op.create_index(
        op.f("ix_conversations_business_id_last_message_at_id"),
        "conversations",
        ["business_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_last_message_id"), "conversations", ["last_message_id"], unique=False
    )
    op.create_index(
        "ix_conversations_unread",
        "conversations",
        ["business_id", "last_message_at", "id"],
        unique=False,
        postgresql_include=["lead_id"],
        postgresql_where=sa.text("has_unread_reply"),
    )
    op.create_index(
        op.f("ix_conversations_unread_email_due_at"),
        "conversations",
        ["unread_email_due_at"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "new_lead",
                "reply",
                "assignment",
                "reminder",
                "first_response_reminder",
                "message_failure",
                "booking",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("fk_notifications_booking_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_notifications_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_notifications_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_booking_id"), "notifications", ["booking_id"], unique=False
    )
    op.create_index(op.f("ix_notifications_lead_id"), "notifications", ["lead_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_member_id_created_at"),
        "notifications",
        ["member_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "outgoing_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("encrypted_content", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_outgoing_emails_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_outgoing_emails_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_emails")),
    )
    op.create_index(
        op.f("ix_outgoing_emails_lead_id"), "outgoing_emails", ["lead_id"], unique=False
    )
    op.create_index(
        op.f("ix_outgoing_emails_message_id"), "outgoing_emails", ["message_id"], unique=False
    )
    op.create_index(
        op.f("ix_outgoing_emails_next_attempt_at"),
        "outgoing_emails",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "attachment_contents",
        sa.Column("attachment_id", sa.Uuid(), nullable=False),
        sa.Column("data", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["attachment_id"],
            ["attachments.id"],
            name=op.f("fk_attachment_contents_attachment_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("attachment_id", name=op.f("pk_attachment_contents")),
    )
    op.create_table(
        "notification_receipts",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("installation_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["installation_id"],
            ["devices.installation_id"],
            name=op.f("fk_notification_receipts_installation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_notification_receipts_notification_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "notification_id", "installation_id", name=op.f("pk_notification_receipts")
        ),
    )
    op.create_index(
        op.f("ix_notification_receipts_installation_id"),
        "notification_receipts",
        ["installation_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_notification_receipts_installation_id"), table_name="notification_receipts"
    )
    op.drop_table("notification_receipts")
    op.drop_table("attachment_contents")
    op.drop_index(op.f("ix_outgoing_emails_next_attempt_at"), table_name="outgoing_emails")
    op.drop_index(op.f("ix_outgoing_emails_message_id"), table_name="outgoing_emails")
    op.drop_index(op.f("ix_outgoing_emails_lead_id"), table_name="outgoing_emails")
    op.drop_table("outgoing_emails")
    op.drop_index(op.f("ix_notifications_member_id_created_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_lead_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_booking_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_conversations_unread_email_due_at"), table_name="conversations")
    op.drop_index(
        "ix_conversations_unread",
        table_name="conversations",
        postgresql_include=["lead_id"],
        postgresql_where=sa.text("has_unread_reply"),
    )
    op.drop_index(op.f("ix_conversations_last_message_id"), table_name="conversations")
    op.drop_index(
        op.f("ix_conversations_business_id_last_message_at_id"), table_name="conversations"
    )
    op.drop_table("conversations")
    op.drop_index(op.f("ix_calendar_syncs_next_attempt_at"), table_name="calendar_syncs")
    op.drop_index(op.f("ix_calendar_syncs_member_id"), table_name="calendar_syncs")
    op.drop_table("calendar_syncs")
    op.drop_index(
        op.f("ix_booking_management_links_booking_id"), table_name="booking_management_links"
    )
    op.drop_table("booking_management_links")
    op.drop_index(op.f("ix_attachments_message_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_lead_id"), table_name="attachments")
    op.drop_table("attachments")
    op.drop_index(op.f("ix_scheduling_links_member_id"), table_name="scheduling_links")
    op.drop_index(op.f("ix_scheduling_links_lead_id"), table_name="scheduling_links")
    op.drop_table("scheduling_links")
    op.drop_index("uq_reminders_open", table_name="reminders", postgresql_where=sa.text("NOT done"))
    op.drop_index(op.f("ix_reminders_member_id_done_due_at_id"), table_name="reminders")
    op.drop_index(op.f("ix_reminders_lead_id"), table_name="reminders")
    op.drop_index(
        op.f("ix_reminders_due_at"),
        table_name="reminders",
        postgresql_where=sa.text("NOT done AND NOT is_sent"),
    )
    op.drop_table("reminders")
    op.drop_index(op.f("ix_messages_lead_id_sent_at_id"), table_name="messages")
    op.drop_index(
        op.f("ix_messages_body"),
        table_name="messages",
        postgresql_using="gin",
        postgresql_ops={"body": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_index(op.f("ix_messages_author_id_sent_at"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(
        op.f("ix_bookings_reminder_due_at"),
        table_name="bookings",
        postgresql_where=sa.text("reminder_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_bookings_member_id_start"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_lead_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_business_id_start_id"), table_name="bookings")
    op.drop_table("bookings")
    op.drop_index(op.f("ix_acknowledgements_lead_id"), table_name="acknowledgements")
    op.drop_table("acknowledgements")
    op.drop_index(op.f("ix_time_off_member_id_end"), table_name="time_off")
    op.drop_table("time_off")
    op.drop_index(
        op.f("ix_leads_search_text"),
        table_name="leads",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_index(op.f("ix_leads_first_response_reminder_due_at"), table_name="leads")
    op.drop_index(
        op.f("ix_leads_business_id_stage_created_at_id"),
        table_name="leads",
        postgresql_where=sa.text("deleted_at IS NULL AND archived_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_leads_business_id_stage_assignee_id"),
        table_name="leads",
        postgresql_where=sa.text("deleted_at IS NULL AND archived_at IS NULL"),
    )
    op.drop_index(op.f("ix_leads_business_id_email"), table_name="leads")
    op.drop_index(
        op.f("ix_leads_business_id_deleted_at_id"),
        table_name="leads",
        postgresql_where="deleted_at IS NOT NULL",
    )
    op.drop_index(op.f("ix_leads_business_id_created_at_id"), table_name="leads")
    op.drop_index(
        op.f("ix_leads_business_id_archived_at_id"),
        table_name="leads",
        postgresql_where="archived_at IS NOT NULL",
    )
    op.drop_index(
        op.f("ix_leads_assignee_id_stage_created_at_id"),
        table_name="leads",
        postgresql_where=sa.text("deleted_at IS NULL AND archived_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_leads_assignee_id_id_business_id"),
        table_name="leads",
        postgresql_where="deleted_at IS NULL",
    )
    op.drop_index(op.f("ix_leads_assignee_id_created_at_id"), table_name="leads")
    op.drop_table("leads")
    op.drop_index(op.f("ix_devices_session_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(
        op.f("ix_calendar_connections_next_refresh_at"), table_name="calendar_connections"
    )
    op.drop_table("calendar_connections")
    op.drop_table("calendar_authorizations")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_store_purchases_next_refresh_at"), table_name="store_purchases")
    op.drop_index(op.f("ix_store_purchases_business_id"), table_name="store_purchases")
    op.drop_table("store_purchases")
    op.drop_index(op.f("ix_message_templates_business_id"), table_name="message_templates")
    op.drop_table("message_templates")
    op.drop_index(op.f("ix_members_email"), table_name="members")
    op.drop_index(op.f("ix_members_business_id"), table_name="members")
    op.drop_table("members")
    op.drop_index(op.f("ix_form_fields_business_id"), table_name="form_fields")
    op.drop_table("form_fields")
    op.drop_table("users")
    op.drop_table("retired_slugs")
    op.drop_index(op.f("ix_email_tokens_email"), table_name="email_tokens")
    op.drop_table("email_tokens")
    op.drop_table("businesses")
