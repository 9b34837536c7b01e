"""Celery tasks. Each calls one operation; `integrations.task_queue` holds the beat schedule."""
