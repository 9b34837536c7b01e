def send_invitation(client, email="mina@example.com"):
    return client.post("/members/invitations", json={"email": email})


def preview_invitation(client, token):
    return client.post("/auth/invitations/preview", json={"token": token})
