const MARK_WIDTH = 72;
const NEEDLE_WIDTH = 10;

export function createStyles({ colors, radius, tones }) {
  return {
    gauge: { height: 72, paddingTop: 8 },
    track: { height: 14, borderRadius: radius.full, overflow: 'hidden', backgroundColor: colors.divider },
    band: { position: 'absolute', top: 0, bottom: 0, backgroundColor: tones.success.solid },
    mark: {
      position: 'absolute',
      top: 26,
      width: MARK_WIDTH,
      marginLeft: -MARK_WIDTH / 2,
      alignItems: 'center',
    },
    tick: { width: 1, height: 7, marginBottom: 2, backgroundColor: colors.outline },
    needle: {
      position: 'absolute',
      top: 0,
      width: NEEDLE_WIDTH,
      height: 30,
      marginLeft: -NEEDLE_WIDTH / 2,
      borderWidth: 2,
      borderColor: colors.card,
      borderRadius: radius.full,
      backgroundColor: colors.primary,
    },
  };
}
