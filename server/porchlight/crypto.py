"""Token hashing, and encryption of values at rest."""

import base64
import hashlib
import hmac
import secrets
from functools import cache

from cryptography.fernet import Fernet
from pydantic import SecretStr

from porchlight.settings import get_settings


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def encrypt_text(plaintext: str) -> bytes:
    return _create_cipher(get_settings().secret_key).encrypt(plaintext.encode())


def decrypt_text(ciphertext: bytes) -> str:
    return _create_cipher(get_settings().secret_key).decrypt(ciphertext).decode()


@cache
def _create_cipher(secret_key: SecretStr) -> Fernet:
    key = hmac.digest(secret_key.get_secret_value().encode(), b"encryption", "sha256")
    return Fernet(base64.urlsafe_b64encode(key))
