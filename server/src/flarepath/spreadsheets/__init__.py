"""CSV and XLSX output in which text never becomes a formula."""
