import jwt
import pytest
from cryptography import x509
from pydantic import BaseModel

from studbook.service_client import InvalidResponseError
from studbook.subscriptions.signed_data import decode_signed_data
from tests.subscriptions.signing import NOW, YESTERDAY, CertifiedKey, SigningChain

ROOT = CertifiedKey("Root")
PAYLOAD = {"product": "investor_monthly"}


class Payload(BaseModel):
    product: str


def decode_payload(signed_data):
    root_certificate = x509.load_der_x509_certificate(ROOT.certificate_der)
    return decode_signed_data(signed_data, Payload, root_certificate, NOW)


def test_payload_of_a_valid_chain_is_decoded():
    assert decode_payload(SigningChain(ROOT).sign_payload(PAYLOAD)).product == "investor_monthly"


@pytest.mark.parametrize(
    "chain",
    [
        pytest.param(SigningChain(CertifiedKey("Root")), id="other root of the same name"),
        pytest.param(SigningChain(ROOT, leaf={"oid": None}), id="leaf without extension"),
        pytest.param(SigningChain(ROOT, leaf={"valid_until": YESTERDAY}), id="expired leaf"),
        pytest.param(SigningChain(ROOT, {"oid": None}), id="intermediate without extension"),
        pytest.param(SigningChain(ROOT, {"valid_until": YESTERDAY}), id="expired intermediate"),
        pytest.param(SigningChain(ROOT, {"is_authority": False}), id="intermediate is not a CA"),
    ],
)
def test_invalid_chain_is_rejected(chain):
    with pytest.raises(InvalidResponseError):
        decode_payload(chain.sign_payload(PAYLOAD))


def test_signature_of_another_key_is_rejected():
    signed_data = SigningChain(ROOT).sign_payload(PAYLOAD, key=CertifiedKey("Leaf").key)

    with pytest.raises(InvalidResponseError, match="InvalidSignatureError"):
        decode_payload(signed_data)


def test_unsigned_payload_with_a_valid_chain_is_rejected():
    x5c = jwt.get_unverified_header(SigningChain(ROOT).sign_payload(PAYLOAD))["x5c"]

    with pytest.raises(InvalidResponseError, match="InvalidAlgorithmError"):
        decode_payload(jwt.encode(PAYLOAD, None, "none", {"x5c": x5c}))


def test_text_that_is_not_a_jws_is_rejected():
    with pytest.raises(InvalidResponseError):
        decode_payload("<html>")
