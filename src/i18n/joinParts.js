/** Joins the non-empty `parts` into one line: "Touchdown zone · Circuit TDZ-2". */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}
