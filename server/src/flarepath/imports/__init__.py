"""File imports. The pipeline is: reader -> column mapping -> value parsers -> set-based writer."""
