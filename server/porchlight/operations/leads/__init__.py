"""Leads: queries, stages, assignment, removal and reports."""
