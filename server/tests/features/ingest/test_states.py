from keepsight.features.devices.models import DeviceState
from keepsight.features.ingest.states import COLUMN_NAMES


def test_state_row_has_every_column_of_the_model():
    assert sorted(COLUMN_NAMES) == sorted(DeviceState.__table__.columns.keys())
