"""Fictitious airfields and the seed that imports them."""
