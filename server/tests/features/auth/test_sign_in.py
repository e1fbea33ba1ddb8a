ADDRESS = "parent@example.com"


def request_code(client, outbox, address=ADDRESS):
    client.post("/auth/code", json={"emailOrPhone": address})
    return outbox.get_latest_code()


def verify_code(client, code, address=ADDRESS):
    return client.post("/auth/verify", json={"emailOrPhone": address, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_correct_code_returns_a_working_token(client, outbox):
    token = verify_code(client, request_code(client, outbox)).json()["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()["email"] == ADDRESS


def test_wrong_code_is_refused(client, outbox):
    response = verify_code(client, get_wrong_code(request_code(client, outbox)))

    assert (response.status_code, response.json()["code"]) == (401, "wrong_code")


def test_five_wrong_codes_lock_the_address_for_15_minutes(client, outbox, clock):
    code = request_code(client, outbox)
    for _ in range(5):
        clock.advance(minutes=1)
        verify_code(client, get_wrong_code(code))

    response = verify_code(client, code)

    assert (response.status_code, response.json()["retryAfterS"]) == (429, 900)
