from tests.support.factories import add_viewer, create_account


def create_invite(owner, device, address="other@example.com"):
    return owner.post(f"/devices/{device.id}/invites", json={"emailOrPhone": address})


def accept_invite(account, invite):
    return account.post(f"/invites/{invite['id']}/accept")


def request_access(account, imei):
    return account.post("/access-requests", json={"imei": imei})


def remove_viewer(caller, device, viewer):
    return caller.delete(f"/devices/{device.id}/shares/{viewer.user.id}")


def add_viewers(client, device, count):
    for index in range(count):
        add_viewer(device, create_account(client, f"viewer{index}@example.com"))


def add_address(account, outbox, address):
    account.post("/auth/code", json={"emailOrPhone": address})
    return account.post("/me/addresses", json={"emailOrPhone": address, "code": outbox.get_latest_code()})
