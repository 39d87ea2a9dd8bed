export function createStyles({ colors, radius, sizes, spacing, typography }) {
  // An inset shadow thickens the border without moving the text.
  const createHighlight = (color) => ({ borderColor: color, boxShadow: `inset 0 0 0 1px ${color}` });
  return {
    field: { gap: spacing.xxs },
    box: {
      paddingLeft: spacing.sm,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.control,
      backgroundColor: colors.page,
    },
    focused: createHighlight(colors.primary),
    invalid: createHighlight(colors.danger),
    input: {
      flex: 1,
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      paddingLeft: 0,
      paddingRight: spacing.sm,
      fontSize: typography.subtitle.fontSize,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      minHeight: 80,
      paddingVertical: spacing.sm,
      textAlignVertical: 'top',
      ...typography.body,
    },
    suffix: { paddingRight: spacing.sm },
  };
}
