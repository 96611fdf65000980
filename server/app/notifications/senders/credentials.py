"""Loads the push credential files. An unusable file stops start-up and names its variable."""

from dataclasses import dataclass
from pathlib import Path

import jwt
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from pydantic import BaseModel, Field, HttpUrl

from app.config import ConfigurationError

CREDENTIAL_ERRORS = (OSError, ValueError, jwt.InvalidKeyError)


class ServiceAccount(BaseModel):
    """The fields of a Google service account's JSON key that FCM needs."""

    project_id: str
    client_email: str
    private_key: str = Field(repr=False)
    token_uri: HttpUrl

    def load_signing_key(self) -> jwt.Key:
        return load_private_key(self.private_key.encode(), "RS256")


@dataclass(frozen=True)
class ApnsKey:
    key_id: str
    team_id: str
    signing_key: jwt.Key


def load_service_account(key_file: Path) -> ServiceAccount:
    try:
        account = ServiceAccount.model_validate_json(key_file.read_bytes())
        account.load_signing_key()
    except CREDENTIAL_ERRORS as error:
        expected = "a service account's JSON key"
        raise create_file_error("FCM_SERVICE_ACCOUNT_FILE", expected, error) from None
    return account


def load_apns_key(key_file: Path, key_id: str, team_id: str) -> ApnsKey:
    try:
        signing_key = load_private_key(key_file.read_bytes(), "ES256")
    except CREDENTIAL_ERRORS as error:
        raise create_file_error("APNS_KEY_FILE", "an APNs .p8 key", error) from None
    return ApnsKey(key_id, team_id, signing_key)


def load_private_key(pem: bytes, algorithm: str) -> jwt.Key:
    """Raise one of `CREDENTIAL_ERRORS` unless `pem` is a private key for `algorithm`."""
    key = jwt.Key.load(pem, algorithm)
    if not isinstance(key.prepared, RSAPrivateKey | EllipticCurvePrivateKey):
        raise jwt.InvalidKeyError("pem is a public key")
    return key


def create_file_error(variable_name: str, expected: str, error: Exception) -> ConfigurationError:
    # The error's own message can quote the file, which is a secret.
    return ConfigurationError(
        f"{variable_name}: the file cannot be read as {expected} ({type(error).__name__})"
    )
