import pytest


@pytest.mark.parametrize("body", ["{", "[" * 100_000], ids=["unclosed", "deeply_nested"])
def test_malformed_json_is_400(client, body):
    response = client.post("/auth/login", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_form_body_on_json_route_is_415(client):
    response = client.post("/auth/login", data={"email": "dana@example.com"})

    assert response.status_code == 415


def test_oversized_body_is_413(client):
    response = client.post("/auth/login", json={"email": "a" * 2_000_000})

    assert (response.status_code, response.json["message"]) == (413, "That's too large to send.")


def test_invalid_fields_each_get_a_message(client):
    response = client.post("/auth/login", json={"email": "dana"})

    assert response.json["fields"] == {
        "email": "Enter an email address like name@example.com.",
        "password": "Fill this in.",
    }


@pytest.mark.parametrize("body", [[1], "text", 7])
def test_json_that_is_not_an_object_is_422(client, body):
    assert client.post("/auth/login", json=body).status_code == 422


def test_browser_gets_an_error_page(client):
    response = client.get("/missing", headers={"Accept": "text/html,*/*;q=0.8"})

    assert "<h1>Page not found</h1>" in response.text
