"""Signs App Store payloads with a generated chain that has Apple's certificate extensions."""

import base64
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from porchlight.clock import get_current_time
from tests.support.clock import FROZEN_TIME

INTERMEDIATE_MARKER_OID = "1.2.840.113635.100.6.2.1"
LEAF_MARKER_OID = "1.2.840.113635.100.6.11.1"
ASN1_NULL = b"\x05\x00"
APPLE_APP_ID = 1234567890
APP_CLAIMS = {"bundleId": "com.porchlight.app", "environment": "Production"}


def compute_timestamp(*, days):
    """Return the epoch milliseconds of `days` after FROZEN_TIME."""
    return int((FROZEN_TIME + timedelta(days=days)).timestamp() * 1000)


class CertifiedKey:
    """A private key and its certificate, which is self-signed without `issuer`."""

    def __init__(self, common_name, *, is_authority, issuer=None, marker_oid=None):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={common_name}")
        self.key_id = x509.SubjectKeyIdentifier.from_public_key(self.private_key.public_key())
        issuer = issuer or self
        builder = x509.CertificateBuilder(
            issuer_name=issuer.name,
            subject_name=self.name,
            public_key=self.private_key.public_key(),
            serial_number=x509.random_serial_number(),
        )
        builder = builder.not_valid_before(FROZEN_TIME - timedelta(days=365))
        builder = builder.not_valid_after(FROZEN_TIME + timedelta(days=365))
        builder = builder.add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        for extension in self._generate_extensions(issuer, is_authority, marker_oid):
            builder = builder.add_extension(extension, critical=False)
        certificate = builder.sign(issuer.private_key, hashes.SHA256())
        self.certificate_der = certificate.public_bytes(Encoding.DER)

    def _generate_extensions(self, issuer, is_authority, marker_oid):
        yield self.key_id
        yield x509.AuthorityKeyIdentifier.from_issuer_subject_key_identifier(issuer.key_id)
        yield x509.KeyUsage(
            digital_signature=not is_authority,
            key_cert_sign=is_authority,
            crl_sign=is_authority,
            content_commitment=False,
            key_encipherment=False,
            data_encipherment=False,
            key_agreement=False,
            encipher_only=False,
            decipher_only=False,
        )
        if marker_oid:
            yield x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL)


class AppStoreSigner:
    def __init__(self):
        self.root = CertifiedKey("Root", is_authority=True)
        self.intermediate = CertifiedKey(
            "Intermediate", is_authority=True, issuer=self.root, marker_oid=INTERMEDIATE_MARKER_OID
        )
        self.leaf = CertifiedKey(
            "Leaf", is_authority=False, issuer=self.intermediate, marker_oid=LEAF_MARKER_OID
        )

    def sign_transaction(self, *, period_index=0, **overrides):
        """Sign the transaction of a 30-day billing period. Period 0 starts at FROZEN_TIME."""
        claims = {
            "productId": "pro_monthly",
            "originalTransactionId": "1000",
            "purchaseDate": compute_timestamp(days=30 * period_index),
            "expiresDate": compute_timestamp(days=30 * (period_index + 1)),
        }
        return self._sign_claims(APP_CLAIMS | claims | overrides)

    def sign_notification(self, notification_type, signed_transaction=None, **renewal_overrides):
        data = APP_CLAIMS | {"appAppleId": APPLE_APP_ID}
        if signed_transaction:
            renewal_info = {"environment": "Production", "autoRenewStatus": 1} | renewal_overrides
            data["signedTransactionInfo"] = signed_transaction
            data["signedRenewalInfo"] = self._sign_claims(renewal_info)
        return self._sign_claims({"notificationType": notification_type, "data": data})

    def _sign_claims(self, claims):
        chain = [self.leaf, self.intermediate, self.root]
        return jwt.encode(
            claims | {"signedDate": int(get_current_time().timestamp() * 1000)},
            jwt.Key.load(self.leaf.private_key, "ES256"),
            algorithm="ES256",
            headers={"x5c": [base64.b64encode(key.certificate_der).decode() for key in chain]},
        )
