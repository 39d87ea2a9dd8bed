const APPEARANCES = {
  below: { tone: 'danger', icon: 'alert', iconColor: 'danger' },
  meets: { tone: 'success', icon: 'check-circle', iconColor: 'success' },
  not_assessed: { tone: 'neutral', icon: 'help-circle-outline', iconColor: 'textSecondary' },
};

/** Returns the StatusPill props of a serviceability `status`. */
export function getStatusPill(t, status) {
  return { tone: APPEARANCES[status].tone, label: t(`objectives:status.${status}`) };
}

/** Returns a SegmentedControl option that shows `status` as an icon, and names it to screen readers. */
export function createStatusOption(t, { value, label, status }) {
  const { icon, iconColor } = APPEARANCES[status];
  return {
    value,
    label,
    icon,
    iconColor,
    accessibilityLabel: `${label}: ${t(`objectives:status.${status}`)}`,
  };
}
