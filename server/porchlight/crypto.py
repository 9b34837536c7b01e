"""Token hashing, and encryption of values at rest."""

import base64
import hashlib
import hmac
import secrets

from cryptography.fernet import Fernet

from porchlight.settings import get_settings


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def encrypt_text(plaintext: str) -> bytes:
    return _create_cipher().encrypt(plaintext.encode())


def decrypt_text(ciphertext: bytes) -> str:
    return _create_cipher().decrypt(ciphertext).decode()


def _create_cipher() -> Fernet:
    secret_key = get_settings().secret_key.get_secret_value().encode()
    return Fernet(base64.urlsafe_b64encode(hmac.digest(secret_key, b"encryption", "sha256")))
