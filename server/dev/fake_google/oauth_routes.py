"""Google's consent page, token endpoint and revocation endpoint."""

from base64 import urlsafe_b64encode
from hashlib import sha256
from secrets import token_hex
from urllib.parse import urlencode

from flask import Blueprint, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.fake_google.state import AuthorizationCode, GoogleState, open_state

INVALID_GRANT_RESPONSE = {"error": "invalid_grant", "error_description": "Bad Request"}, 400

blueprint = Blueprint("oauth", __name__)


@blueprint.get("/auth")
def show_consent_page() -> str:
    return render_template("fake_google/consent.html")


@blueprint.post("/auth")
def submit_consent() -> ResponseReturnValue:
    query = {"state": request.args["state"]}
    if request.form["decision"] == "allow":
        query["code"] = f"4/{token_hex()}"
        with open_state() as state:
            state.events_by_account.setdefault(request.form["account"], {})
            state.authorization_codes[query["code"]] = AuthorizationCode(
                account=request.form["account"],
                scope=request.form.get("scope", request.args["scope"]),
                code_challenge=request.args["code_challenge"],
            )
    else:
        query["error"] = "access_denied"
    return redirect(f"{request.args['redirect_uri']}?{urlencode(query)}", 303)


@blueprint.post("/token")
def issue_token() -> ResponseReturnValue:
    with open_state() as state:
        if request.form["grant_type"] == "authorization_code":
            return _exchange_code(state)
        account = state.account_by_token.get(request.form["refresh_token"])
        return _issue_access_token(state, account) if account else INVALID_GRANT_RESPONSE


@blueprint.post("/revoke")
def revoke_token() -> ResponseReturnValue:
    with open_state() as state:
        account = state.account_by_token.get(request.form["token"])
        if account is None:
            return {"error": "invalid_token"}, 400
        state.revoke_tokens(account)
        return {}


def _exchange_code(state: GoogleState) -> ResponseReturnValue:
    code = state.authorization_codes.pop(request.form["code"], None)
    verifier_digest = sha256(request.form["code_verifier"].encode()).digest()
    code_challenge = urlsafe_b64encode(verifier_digest).decode().rstrip("=")
    if code is None or code.code_challenge != code_challenge:
        return INVALID_GRANT_RESPONSE
    refresh_token = f"refresh-{token_hex()}"
    state.account_by_token[refresh_token] = code.account
    grant = {"refresh_token": refresh_token, "scope": code.scope}
    return _issue_access_token(state, code.account) | grant


def _issue_access_token(state: GoogleState, account: str) -> dict[str, str | int]:
    access_token = f"access-{token_hex()}"
    state.account_by_token[access_token] = account
    return {"access_token": access_token, "token_type": "Bearer", "expires_in": 3599}
