export function createStyles({ colors, radius, sizes, spacing }) {
  return {
    statusBarBackground: { backgroundColor: colors.brandDeep },
    header: { padding: spacing.md, backgroundColor: colors.brandDeep },
    brand: { columnGap: spacing.sm, marginBottom: spacing.lg },
    items: { gap: spacing.xxs, padding: spacing.xs },
    item: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.mainButton,
      paddingHorizontal: spacing.sm,
      borderRadius: radius.control,
    },
    activeItem: { backgroundColor: colors.primary },
    label: { flex: 1 },
  };
}
