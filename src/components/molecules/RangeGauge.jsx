import { View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './RangeGauge.styles';

/**
 * A horizontal scale with a green `passRange` and a needle at `value`. It repeats figures that the screen
 * also gives as text, so screen readers skip it and its labels keep their size.
 *
 * @param {object} props
 * @param {[number, number]} props.scaleRange
 * @param {[number, number]} props.passRange
 * @param {number | null} props.value
 * @param {{ value: number, label: string, caption: string }[]} props.marks
 */
export function RangeGauge({ scaleRange, passRange, value, marks }) {
  const styles = useStyles(createStyles);
  const [minimum, maximum] = scaleRange;
  const getPercentage = (point) =>
    Math.max(0, Math.min(100, (100 * (point - minimum)) / (maximum - minimum)));
  const getPosition = (point) => ({ left: `${getPercentage(point)}%` });
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.track}>
        <View
          style={[styles.band, getPosition(passRange[0]), { right: `${100 - getPercentage(passRange[1])}%` }]}
        />
      </View>
      {marks.map((mark) => (
        <View key={mark.caption} style={[styles.mark, getPosition(mark.value)]}>
          <View style={styles.tick} />
          <Text variant="label" weight="bold" allowFontScaling={false}>
            {mark.label}
          </Text>
          <Text variant="caption" color="textSecondary" allowFontScaling={false}>
            {mark.caption}
          </Text>
        </View>
      ))}
      {value !== null && <View style={[styles.needle, getPosition(value)]} />}
    </View>
  );
}
