"""Reads the emails that customers and their mail servers send to a reply address."""
