"""Serves DATABASE_URL and MEDIA_URL over TLS on a free port, until standard input closes."""

import json
import socket
import sys
from tempfile import NamedTemporaryFile
from threading import Thread

import trustme
import uvicorn

from caposaldo.core.settings import load_settings
from dev.server.app import create_dev_app
from dev.server.settings import DevSettings


def main():
    authority = trustme.CA()
    with NamedTemporaryFile() as certificate_file, socket.create_server(("127.0.0.1", 0)) as listener:
        authority.issue_cert("127.0.0.1").private_key_and_cert_chain_pem.write_to_path(certificate_file.name)
        app = create_dev_app(load_settings(DevSettings))
        config = uvicorn.Config(app, ssl_certfile=certificate_file.name, lifespan="off", log_level="warning")
        server = uvicorn.Server(config)
        api_url = f"https://127.0.0.1:{listener.getsockname()[1]}"
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        print(json.dumps({"apiUrl": api_url, "authorityPem": authority.cert_pem.bytes().decode()}), flush=True)
        sys.stdin.read()
        server.should_exit = server.force_exit = True
        thread.join()


if __name__ == "__main__":
    main()
