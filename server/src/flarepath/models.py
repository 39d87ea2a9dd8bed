"""Imports every model module, so that `metadata` describes the whole schema."""

import flarepath.actions.models
import flarepath.airports.models
import flarepath.auth.models
import flarepath.lights.models
import flarepath.maps.models
import flarepath.organizations.models  # noqa: F401
from flarepath.database import Base

metadata = Base.metadata
