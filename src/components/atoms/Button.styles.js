export function createStyles({ colors, radius, sizes, spacing }) {
  const outline = { borderWidth: 1, backgroundColor: colors.page };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xxs,
      borderRadius: radius.control,
    },
    label: { flexShrink: 1 },

    main: { minHeight: sizes.mainButton },
    compact: { minHeight: sizes.touchTarget },
    stacked: { minHeight: sizes.mainButton, flexDirection: 'column', gap: 0, paddingHorizontal: spacing.xxs },

    primary: { backgroundColor: colors.primary },
    danger: { backgroundColor: colors.danger },
    outline: { ...outline, borderColor: colors.outline },
    dangerOutline: { ...outline, borderColor: colors.danger },
  };
}
