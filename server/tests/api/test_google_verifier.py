"""Runs the real verifier on a generated key, with a loopback server in place of Google's certificate endpoint."""

import json
import time
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest
import trustme
from google.auth import crypt, jwt
from google.oauth2 import id_token

from caposaldo.auth.google import GoogleIdentity, create_google_verifier
from caposaldo.core.errors import CodedError

GOOGLE_KEY = trustme.CA(key_type=trustme.KeyType.RSA)


class CertificateHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_count += 1
        body = json.dumps({"key-1": GOOGLE_KEY.cert_pem.bytes().decode()}).encode()
        self.send_response(self.server.status_code)
        self.send_header("Cache-Control", "public, max-age=3600")
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)


@pytest.fixture
def certificate_server(monkeypatch):
    with HTTPServer(("127.0.0.1", 0), CertificateHandler) as server:
        server.request_count = 0
        server.status_code = 200
        Thread(target=server.serve_forever, args=[0.01]).start()
        monkeypatch.setattr(id_token, "_GOOGLE_OAUTH2_CERTS_URL", f"http://127.0.0.1:{server.server_port}/certs")
        yield server
        server.shutdown()


@pytest.fixture
def verify_token(certificate_server):
    return create_google_verifier(["android-client", "ios-client"])


def build_id_token(key=GOOGLE_KEY, age_seconds=0, **overrides):
    issued_at = int(time.time()) - age_seconds
    claims = {
        "iss": "https://accounts.google.com",
        "aud": "ios-client",
        "sub": "1234",
        "email": "olga@acme.example",
        "email_verified": True,
        "iat": issued_at,
        "exp": issued_at + 3600,
    }
    return jwt.encode(crypt.RSASigner.from_string(key.private_key_pem.bytes(), "key-1"), claims | overrides).decode()


def test_valid_token_returns_the_identity(verify_token):
    assert verify_token(build_id_token()) == GoogleIdentity("1234", "olga@acme.example")


def test_token_from_a_slightly_faster_clock_is_accepted(verify_token):
    assert verify_token(build_id_token(age_seconds=-10)).subject == "1234"


@pytest.mark.parametrize(
    "token",
    [
        pytest.param(build_id_token(aud="another-app"), id="audience"),
        pytest.param(build_id_token(iss="https://issuer.example"), id="issuer"),
        pytest.param(build_id_token(email_verified=False), id="unverified email"),
        pytest.param(build_id_token(age_seconds=7200), id="expired"),
        pytest.param(build_id_token(key=trustme.CA(key_type=trustme.KeyType.RSA)), id="signature"),
        pytest.param("not a token", id="malformed"),
    ],
)
def test_invalid_token_is_unauthenticated(token, verify_token):
    with pytest.raises(CodedError) as error:
        verify_token(token)

    assert error.value.status_code == 401


def test_certificates_are_fetched_once(verify_token, certificate_server):
    verify_token(build_id_token())
    verify_token(build_id_token())

    assert certificate_server.request_count == 1


def test_failing_certificate_endpoint_is_503_so_that_nobody_is_signed_out(verify_token, certificate_server):
    certificate_server.status_code = 500

    with pytest.raises(CodedError) as error:
        verify_token(build_id_token())

    assert error.value.status_code == 503
