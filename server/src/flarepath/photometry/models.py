from datetime import date

from sqlalchemy.orm import Mapped

from flarepath.records.models import LightEntry


class PhotometricReading(LightEntry):
    """An imported measurement. It has no author."""

    __tablename__ = "photometric_readings"

    measured_on: Mapped[date]
    intensity_cd: Mapped[float]
