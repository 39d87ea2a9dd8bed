import { mapColors } from '@themes/map';

export function createStyles({ colors, radius, spacing }) {
  return {
    overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    inset: { pointerEvents: 'none' },
    visibleArea: {
      flex: 1,
      flexDirection: 'row',
      justifyContent: 'space-between',
      padding: spacing.sm,
      pointerEvents: 'box-none',
    },
    column: { gap: spacing.xs, pointerEvents: 'box-none' },
    spacer: { flex: 1, pointerEvents: 'none' },
    button: { borderWidth: 1, borderColor: mapColors.controlOutline },
    compass: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.brand,
    },
    needle: { position: 'absolute' },
    scale: {
      alignSelf: 'flex-end',
      padding: spacing.xxs,
      borderRadius: spacing.xxs,
      backgroundColor: mapColors.backdrop,
      pointerEvents: 'none',
    },
    scaleRule: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: mapColors.secondaryText },
  };
}
