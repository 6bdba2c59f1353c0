import json

import httpx

from studbook.push.expo import ExpoPushClient
from studbook.push.settings import PushSettings
from tests.sources.responses import skip_sleep


def build_token(name):
    return f"ExponentPushToken[{name}]"


def build_error_result(error_code):
    return {"status": "error", "message": "Not delivered", "details": {"error": error_code}}


class FakeExpo:
    """Expo's push service, as documented. A ticket's id is the token of its message."""

    def __init__(self):
        self.requests = []
        self.messages = []
        # Each is consumed by one request; None stands for the normal response.
        self.queued_responses = []
        self.ticket_errors = {}
        self.receipts = {}
        self.other_project_tokens = set()

    def create_client(self, **settings):
        http_client = httpx.Client(transport=httpx.MockTransport(self._handle_request))
        return ExpoPushClient(http_client, PushSettings(**settings), skip_sleep)

    def _handle_request(self, request):
        self.requests.append(request)
        if self.queued_responses and (response := self.queued_responses.pop(0)):
            return response
        body = json.loads(request.content)
        if request.url.path.endswith("/getReceipts"):
            receipts = {key: value for key, value in self.receipts.items() if key in body["ids"]}
            return httpx.Response(200, json={"data": receipts})
        return self._accept_messages(body)

    def _accept_messages(self, messages):
        tokens = [message["to"] for message in messages]
        own_tokens = [token for token in tokens if token not in self.other_project_tokens]
        if not own_tokens:
            return httpx.Response(401, json={"errors": [{"code": "UNAUTHORIZED"}]})
        if own_tokens != tokens:
            details = {"@other/app": list(self.other_project_tokens), "@own/app": own_tokens}
            error = {"code": "PUSH_TOO_MANY_EXPERIENCE_IDS", "details": details}
            return httpx.Response(400, json={"errors": [error]})
        self.messages += messages
        tickets = [self.ticket_errors.get(token, {"status": "ok", "id": token}) for token in tokens]
        return httpx.Response(200, json={"data": tickets})
