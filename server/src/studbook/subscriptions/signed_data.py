"""Verification of the JWS payloads that the App Store signs.

Certificate revocation (OCSP) is not checked, because the payloads come from Apple over TLS.
"""

import base64
import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification
from pydantic import BaseModel

from studbook.service_client import InvalidResponseError

# Apple's root also certifies other keys; these extensions mark the App Store's own chain.
LEAF_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

PayloadT = TypeVar("PayloadT", bound=BaseModel)


class _Header(BaseModel):
    x5c: tuple[str, str, str]


def decode_signed_data(
    signed_data: str,
    model: type[PayloadT],
    root_certificate: x509.Certificate,
    now: datetime.datetime,
) -> PayloadT:
    """Returns the payload if a chain to `root_certificate` signed it with ES256."""
    try:
        header = _Header.model_validate(jwt.get_unverified_header(signed_data))
        public_key = _verify_chain(header, root_certificate, now)
        return model.model_validate(jwt.decode(signed_data, jwt.Key.load(public_key, "ES256")))
    except (
        jwt.PyJWTError,
        verification.VerificationError,
        x509.ExtensionNotFound,
        ValueError,
    ) as error:
        # The cause is dropped because its message can quote the transaction id.
        raise InvalidResponseError(
            f"App Store signed data failed verification with {type(error).__name__}"
        ) from None


def _verify_chain(
    header: _Header, root_certificate: x509.Certificate, now: datetime.datetime
) -> EllipticCurvePublicKey:
    """Returns the leaf's public key. The root certificate in `header` is never trusted."""
    leaf, intermediate = (
        x509.load_der_x509_certificate(base64.b64decode(encoded)) for encoded in header.x5c[:2]
    )
    # The default extension policies are those of TLS, which these certificates are not for.
    any_extensions = verification.ExtensionPolicy.permit_all()
    authority_extensions = any_extensions.require_present(
        x509.BasicConstraints, verification.Criticality.AGNOSTIC, None
    )
    verifier = (
        verification.PolicyBuilder()
        .store(verification.Store([root_certificate]))
        .time(now)
        .extension_policies(ca_policy=authority_extensions, ee_policy=any_extensions)
        .build_client_verifier()
    )
    issuer = verifier.verify(leaf, [intermediate]).chain[1]
    leaf.extensions.get_extension_for_oid(LEAF_EXTENSION_OID)
    issuer.extensions.get_extension_for_oid(INTERMEDIATE_EXTENSION_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise ValueError("the leaf certificate has no elliptic-curve key")
    return public_key
