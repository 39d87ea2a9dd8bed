import { mapColors } from '@themes/map';

export function createStyles({ colors, radius, spacing }) {
  return {
    overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    inset: { pointerEvents: 'none' },
    visibleArea: {
      flex: 1,
      flexDirection: 'row',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      pointerEvents: 'box-none',
    },
    column: { marginLeft: 'auto', gap: spacing.xs, pointerEvents: 'box-none' },
    spacer: { flex: 1, marginTop: -spacing.xs, pointerEvents: 'none' },
    button: { borderWidth: 1, borderColor: mapColors.controlOutline },
    activeButton: { borderWidth: 2, borderColor: mapColors.ring, backgroundColor: mapColors.ownPosition },
    compass: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.brand,
    },
    needle: { position: 'absolute' },
    scale: { flexShrink: 1, alignSelf: 'flex-end', alignItems: 'flex-start', gap: 2, pointerEvents: 'none' },
    caption: {
      paddingHorizontal: spacing.xxs,
      borderRadius: spacing.xxs,
      backgroundColor: mapColors.backdrop,
    },
    scaleRule: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: mapColors.secondaryText },
  };
}
