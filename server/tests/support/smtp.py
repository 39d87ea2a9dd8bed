"""A loopback SMTP server that keeps the messages it receives."""

import email
import email.policy
import re
from contextlib import suppress
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Thread

import pytest


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        self.send_reply("220 ready")
        with suppress(ConnectionError):
            for line in self.rfile:
                self.handle_command(line.decode(errors="replace").strip())

    def handle_command(self, command):
        self.server.commands.append(command)
        verb = command.partition(" ")[0].upper()
        if verb == "DATA":
            self.send_reply("354 continue")
            self.receive_message()
        self.send_reply(self.server.replies_by_verb.get(verb, "250 ok"))

    def receive_message(self):
        content = b"".join(iter(self.rfile.readline, b".\r\n"))
        self.server.messages.append(email.message_from_bytes(content, policy=email.policy.default))

    def send_reply(self, reply):
        self.wfile.write(f"{reply}\r\n".encode())


class SmtpServer(ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 64

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.address = f"127.0.0.1:{self.server_address[1]}"
        self.reset_state()

    def reset_state(self):
        self.commands = []
        self.messages = []
        self.replies_by_verb = {
            "EHLO": "250-hello\r\n250 AUTH PLAIN",
            "AUTH": "235 ok",
            "QUIT": "221 closing",
        }

    def get_latest_code(self):
        return re.search(r"\b\d{6}\b", self.messages[-1].get_content())[0]


@pytest.fixture(scope="session")
def shared_smtp_server():
    with SmtpServer() as server:
        Thread(target=server.serve_forever).start()
        yield server
        server.shutdown()


@pytest.fixture
def smtp_server(shared_smtp_server):
    shared_smtp_server.reset_state()
    return shared_smtp_server
