"""The audit pack: records are loaded once, assessed, and rendered as a PDF or a workbook."""
