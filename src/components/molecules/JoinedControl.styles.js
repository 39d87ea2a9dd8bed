/** The outlined row of cells that SegmentedControl and Stepper share. */
export function createStyles({ colors, radius, spacing }) {
  return {
    // The 1 pt gaps show the background as dividers, also between rows when the cells wrap.
    group: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 1,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.control,
      overflow: 'hidden',
      backgroundColor: colors.outline,
    },
    cell: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
      padding: spacing.xxs,
      backgroundColor: colors.page,
    },
    stackedCell: { flexDirection: 'column', gap: 0 },
  };
}
