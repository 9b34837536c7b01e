"""Move the inbox state from the conversations table to leads."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # Locking leads first would deadlock with an inbox query of a process that still runs.
    op.execute("LOCK TABLE conversations, leads")
    op.add_column("leads", sa.Column("last_message_id", sa.Uuid()))
    op.add_column("leads", sa.Column("last_message_at", sa.DateTime(timezone=True)))
    op.add_column(
        "leads",
        sa.Column("has_unread_reply", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.add_column("leads", sa.Column("unread_email_due_at", sa.DateTime(timezone=True)))
    op.execute(
        """
        UPDATE leads
        SET last_message_id = conversations.last_message_id,
            last_message_at = conversations.last_message_at,
            has_unread_reply = conversations.has_unread_reply,
            unread_email_due_at = conversations.unread_email_due_at
        FROM conversations
        WHERE conversations.lead_id = leads.id
        """
    )
    op.drop_table("conversations")

    op.drop_index("ix_leads_assignee_id_id_business_id", "leads")
    for column_name in ("business_id", "assignee_id"):
        op.create_index(
            f"ix_leads_{column_name}_last_message_at_id",
            "leads",
            [column_name, "last_message_at", "id"],
            postgresql_where="last_message_at IS NOT NULL",
        )
    op.create_index(
        "ix_leads_unread",
        "leads",
        ["business_id", "assignee_id", "last_message_at", "id"],
        postgresql_where="has_unread_reply AND deleted_at IS NULL",
    )
    op.create_index(
        "ix_leads_unread_email_due_at",
        "leads",
        ["unread_email_due_at"],
        postgresql_where="unread_email_due_at IS NOT NULL",
    )
    # An assignee implies the business. Without this, the planner underestimates a staff inbox.
    op.execute(
        "CREATE STATISTICS st_leads_assignee (dependencies) ON assignee_id, business_id FROM leads"
    )
    op.execute("ANALYZE leads")


def downgrade() -> None:
    op.execute("DROP STATISTICS st_leads_assignee")
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _build_foreign_key_column("business_id", "businesses.id"),
        _build_foreign_key_column("lead_id", "leads.id"),
        _build_foreign_key_column("last_message_id", "messages.id"),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_unread_reply", sa.Boolean(), nullable=False),
        sa.Column("unread_email_due_at", sa.DateTime(timezone=True)),
        sa.UniqueConstraint("lead_id"),
        sa.Index(None, "business_id", "last_message_at", "id"),
        sa.Index(None, "last_message_id"),
        sa.Index(None, "unread_email_due_at"),
        sa.Index(
            "ix_conversations_unread",
            "business_id",
            "last_message_at",
            "id",
            postgresql_include=["lead_id"],
            postgresql_where="has_unread_reply",
        ),
    )
    op.execute(
        """
        INSERT INTO conversations
        SELECT id, business_id, id, last_message_id, last_message_at, has_unread_reply,
               unread_email_due_at
        FROM leads
        WHERE last_message_id IS NOT NULL
        """
    )
    # Dropping a column drops its indexes.
    op.drop_column("leads", "last_message_id")
    op.drop_column("leads", "last_message_at")
    op.drop_column("leads", "has_unread_reply")
    op.drop_column("leads", "unread_email_due_at")
    op.create_index(
        "ix_leads_assignee_id_id_business_id",
        "leads",
        ["assignee_id", "id", "business_id"],
        postgresql_where="deleted_at IS NULL",
    )


def _build_foreign_key_column(name: str, target: str) -> sa.Column:
    return sa.Column(name, sa.Uuid(), sa.ForeignKey(target, ondelete="CASCADE"), nullable=False)
