const CATEGORY_ICONS = {
  lamp_out: 'lightbulb-off-outline',
  damaged: 'image-broken-variant',
  dim: 'brightness-6',
  water_ingress: 'water-outline',
  loose: 'screw-machine-flat-top',
  other: 'help-circle-outline',
};

const STATUS_APPEARANCES = {
  open: { tone: 'danger', icon: 'alert' },
  in_progress: { tone: 'warning', icon: 'progress-wrench' },
  resolved: { tone: 'success', icon: 'check' },
  closed: { tone: 'neutral', icon: 'lock-check-outline' },
};

/** @returns {{ icon: string, label: string }} */
export function describeFaultCategory(t, category) {
  return { icon: CATEGORY_ICONS[category], label: t(`history:faultCategory.${category}`) };
}

/** Returns a text such as "High severity". */
export function describeFaultSeverity(t, severity) {
  return t(`history:faultSeverity.${severity}`);
}

/** Returns the StatusPill props of a fault's `status`. */
export function getFaultStatusPill(t, status) {
  return { ...STATUS_APPEARANCES[status], label: t(`history:faultStatus.${status}`) };
}
