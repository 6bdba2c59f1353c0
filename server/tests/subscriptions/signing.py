"""Generates keys, and certificate chains of the App Store's form."""

import base64
import datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

NOW = datetime.datetime(2027, 1, 8, 12, tzinfo=datetime.UTC)
YESTERDAY = NOW - datetime.timedelta(days=1)
TOMORROW = NOW + datetime.timedelta(days=1)


def serialize_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def decode_assertion(token, private_key, algorithm):
    """Checks the signature only, because the claims are dated by NOW."""
    options = {"verify_exp": False, "verify_iat": False, "verify_aud": False}
    return jwt.decode(token, jwt.Key.load(private_key.public_key(), algorithm), options=options)


class CertifiedKey:
    def __init__(self, name, issuer=None, oid=None, is_authority=True, valid_until=TOMORROW):
        self.key = ec.generate_private_key(ec.SECP256R1() if name == "Leaf" else ec.SECP384R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={name}")
        issuer = issuer or self
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(NOW - datetime.timedelta(days=365))
            .not_valid_after(valid_until)
            .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        )
        if oid:
            extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
            builder = builder.add_extension(extension, critical=False)
        self.certificate_der = builder.sign(issuer.key, hashes.SHA384()).public_bytes(Encoding.DER)


class SigningChain:
    def __init__(self, root, intermediate=(), leaf=()):
        """`intermediate` and `leaf` override the arguments of their CertifiedKey."""
        intermediate_options = {"oid": "1.2.840.113635.100.6.2.1", **dict(intermediate)}
        leaf_options = {"oid": "1.2.840.113635.100.6.11.1", "is_authority": False, **dict(leaf)}
        self.root = root
        self.intermediate = CertifiedKey("Intermediate", root, **intermediate_options)
        self.leaf = CertifiedKey("Leaf", self.intermediate, **leaf_options)

    def sign_payload(self, payload, key=None):
        members = (self.leaf, self.intermediate, self.root)
        x5c = [base64.b64encode(member.certificate_der).decode() for member in members]
        return jwt.encode(
            payload, jwt.Key.load(key or self.leaf.key, "ES256"), headers={"x5c": x5c}
        )
