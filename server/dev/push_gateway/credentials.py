"""Generates the credential files that the fake gateways accept."""

import json
from pathlib import Path

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import (
    Encoding,
    NoEncryption,
    PrivateFormat,
    PublicFormat,
    load_pem_private_key,
)

APNS_KEY_ID = "DEVKEY0001"
APNS_TEAM_ID = "DEVTEAM001"


def encode_private_key(key: rsa.RSAPrivateKey | ec.EllipticCurvePrivateKey) -> str:
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def derive_public_key(private_key_pem: str, algorithm: str) -> jwt.Key:
    public_key = load_pem_private_key(private_key_pem.encode(), password=None).public_key()
    public_key_pem = public_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
    return jwt.Key.load(public_key_pem, algorithm)


def write_service_account_file(directory: Path, gateway_url: str) -> Path:
    """Write a service account key whose OAuth endpoint is on the gateway at `gateway_url`."""
    private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    account = {
        "type": "service_account",
        "project_id": "jipkkachi-dev",
        "client_email": "push@jipkkachi-dev.test",
        "private_key": encode_private_key(private_key),
        "token_uri": f"{gateway_url.rstrip('/')}/token",
    }
    key_file = directory / "service-account.json"
    key_file.write_text(json.dumps(account), encoding="utf-8")
    return key_file


def write_apns_key_file(directory: Path) -> Path:
    key_file = directory / f"AuthKey_{APNS_KEY_ID}.p8"
    private_key = ec.generate_private_key(ec.SECP256R1())
    key_file.write_text(encode_private_key(private_key), encoding="utf-8")
    return key_file
