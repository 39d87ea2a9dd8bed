export function createStyles({ colors, radius, spacing }) {
  const centered = { alignItems: 'center', justifyContent: 'center' };
  return {
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
    cell: { width: '33.33%', padding: spacing.xxs },
    tile: {
      ...centered,
      flexGrow: 1,
      gap: spacing.xxs,
      minHeight: 84,
      borderRadius: radius.control,
      overflow: 'hidden',
    },
    photoTile: { backgroundColor: colors.divider },
    addTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
    removeButton: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: spacing.xs },
    removeIcon: { padding: spacing.xxs, borderRadius: radius.full, backgroundColor: colors.scrim },
  };
}
