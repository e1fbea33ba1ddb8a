import io

import pytest
from PIL import ExifTags, Image

from tests.support.factories import add_viewer
from tests.support.pets import create_photo, list_stored_file_names, upload_photo


def put_profile(account, device, *, name="Pixel", species="Dog"):
    return account.put(f"/devices/{device.id}/pet-profile", json={"petName": name, "species": species})


def upload_and_open(account, device, content):
    return Image.open(io.BytesIO(account.get(upload_photo(account, device, content).json()["photoUrl"]).content))


def test_new_collar_has_a_profile_with_its_name(owner, collar):
    profile = owner.get(f"/devices/{collar.id}/pet-profile").json()

    assert profile == {"deviceId": str(collar.id), "petName": "Test device", "species": "", "photoUrl": None}


def test_species_is_saved(owner, collar):
    put_profile(owner, collar, species=" Ferret ")

    assert owner.get(f"/devices/{collar.id}/pet-profile").json()["species"] == "Ferret"


def test_pet_name_is_the_device_name(owner, collar):
    put_profile(owner, collar, name="Шарик")

    assert owner.get(f"/devices/{collar.id}").json()["name"] == "Шарик"


def test_vehicle_has_no_pet_profile(owner, vehicle):
    assert owner.get(f"/devices/{vehicle.id}/pet-profile").json()["code"] == "unsupported_feature"


def test_viewer_cannot_change_the_profile(other_account, collar):
    add_viewer(collar, other_account)

    assert put_profile(other_account, collar).status_code == 403
    assert upload_photo(other_account, collar, create_photo()).status_code == 403


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_is_resized_to_a_jpeg(owner, collar, image_format):
    photo = upload_and_open(owner, collar, create_photo((2000, 1000), image_format=image_format))

    assert (photo.format, photo.size) == ("JPEG", (800, 400))


def test_photo_orientation_is_applied(owner, collar):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert upload_and_open(owner, collar, create_photo((40, 20), exif=exif)).size == (20, 40)


def test_photo_metadata_is_stripped(owner, collar):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (50.0, 0.0, 0.0)}

    photo = upload_and_open(owner, collar, create_photo(exif=exif, comment="Garden Street 1", xmp=b"<x/>"))

    assert [marker for marker, _ in photo.applist] == ["APP0"]


def test_transparent_pixels_become_white(owner, collar):
    photo = upload_and_open(owner, collar, create_photo(image_format="PNG", mode="RGBA"))

    assert photo.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"text", create_photo(image_format="TIFF"), create_photo(image_format="GIF"), create_photo((400, 400))[:900]],
    ids=["empty", "text", "tiff", "gif", "truncated"],
)
def test_unreadable_photo_is_refused(owner, collar, content):
    assert upload_photo(owner, collar, content).json()["code"] == "invalid_photo"


def test_photo_over_50_megapixels_is_refused_from_its_header(owner, collar):
    header = create_photo((10_000, 5001), image_format="PNG", mode="1")[:100]

    assert upload_photo(owner, collar, header).json()["code"] == "photo_too_large"


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 422), (10_000, 413)])
def test_photo_may_have_at_most_15_megabytes(owner, collar, excess_bytes, expected_status):
    content = create_photo().ljust(15 * 1024 * 1024 + excess_bytes, b"\0")

    assert upload_photo(owner, collar, content).status_code == expected_status


def test_new_photo_deletes_the_previous_one(owner, collar):
    previous_url = upload_photo(owner, collar, create_photo()).json()["photoUrl"]

    upload_photo(owner, collar, create_photo())

    assert (owner.get(previous_url).status_code, list_stored_file_names()) == (404, ["photo.jpg"])


def test_removed_photo_is_deleted(owner, collar):
    upload_photo(owner, collar, create_photo())

    owner.delete(f"/devices/{collar.id}/pet-profile/photo")

    assert (owner.get(f"/devices/{collar.id}").json()["photoUrl"], list_stored_file_names()) == (None, [])


def test_photo_is_served_to_a_viewer(owner, other_account, collar):
    add_viewer(collar, other_account)

    assert other_account.get(upload_photo(owner, collar, create_photo()).json()["photoUrl"]).status_code == 200


def test_photo_is_hidden_from_a_non_member(owner, other_account, collar):
    assert other_account.get(upload_photo(owner, collar, create_photo()).json()["photoUrl"]).status_code == 404
