import pytest

TOKEN = "ExponentPushToken[AbC-123_x]"


def test_token_registered_twice_is_stored_once(client, list_tokens):
    responses = [client.post("/push-tokens", json={"token": TOKEN}) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert list_tokens() == [TOKEN]


def test_removal_deletes_only_the_given_token(client, list_tokens):
    client.post("/push-tokens", json={"token": TOKEN})
    client.post("/push-tokens", json={"token": "ExpoPushToken[other]"})

    client.post("/push-tokens/removal", json={"token": TOKEN})

    assert list_tokens() == ["ExpoPushToken[other]"]


def test_removing_an_unknown_token_succeeds(client):
    assert client.post("/push-tokens/removal", json={"token": TOKEN}).status_code == 204


@pytest.mark.parametrize(
    "token", ["", "abc", "ExponentPushToken[]", f"{TOKEN}\n", f"ExpoPushToken[{'x' * 255}]"]
)
def test_malformed_token_is_rejected(client, token):
    assert client.post("/push-tokens", json={"token": token}).status_code == 422


def test_token_cannot_be_linked_to_an_anon_id(client):
    body = {"token": TOKEN, "anonId": "7b0f3c1e-5d0a-4c58-9a43-2f6f1d0c8e11"}

    assert client.post("/push-tokens", json=body).status_code == 422
