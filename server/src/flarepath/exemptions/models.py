from sqlalchemy.orm import Mapped

from flarepath.records.models import LightRecord


class TorqueExemption(LightRecord):
    """Marks a light as never torqued, or lifts that mark."""

    __tablename__ = "torque_exemptions"

    torque_never: Mapped[bool]
    note: Mapped[str]
