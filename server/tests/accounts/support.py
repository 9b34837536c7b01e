from flask import current_app

from tests.support.factories import PASSWORD
from tests.support.smtp_sink import extract_link_token


def sign_up(client, email="sam@example.com", password=PASSWORD):
    return client.post("/auth/signup", json={"email": email, "password": password})


def log_in(client, email="dana@example.com", password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def request_magic_link(client, email="dana@example.com", **fields):
    return client.post("/auth/magic", json={"email": email, **fields})


def redeem_token(client, token):
    return client.post("/auth/magic/verify", json={"token": token})


def get_latest_token(smtp_sink, email):
    return extract_link_token(smtp_sink.collect_emails(email)[-1])


def create_magic_link_token(smtp_sink, email="dana@example.com"):
    request_magic_link(current_app.test_client(), email)
    return get_latest_token(smtp_sink, email)


def create_business(client, **overrides):
    fields = {
        "name": "Birch Gardens",
        "ownerName": "Sam Whitlock",
        "timezone": "Europe/London",
        "slotMinutes": 90,
        "hours": {"mon": [["08:00", "16:00"]]},
    }
    return client.post("/business", json=fields | overrides)
