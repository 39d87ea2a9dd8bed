"""Imports every model module, so that `metadata` describes the whole schema."""

import flarepath.actions.models
import flarepath.airports.models
import flarepath.auth.models
import flarepath.exemptions.models
import flarepath.faults.models
import flarepath.inspections.models
import flarepath.lights.models
import flarepath.maps.models
import flarepath.organizations.models
import flarepath.photometry.models
import flarepath.photos.models
import flarepath.rounds.models
import flarepath.voids.models  # noqa: F401
from flarepath.database import Base

metadata = Base.metadata
