import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { tones } from '@themes/colors';
import { radius, spacing } from '@themes/tokens';

const TONE_ICONS = {
  danger: 'alert-circle',
  warning: 'alert',
  success: 'check-circle',
  info: 'information',
  neutral: 'information-outline',
};

const styles = StyleSheet.create({
  box: { alignItems: 'flex-start', padding: spacing.sm, borderRadius: radius.control },
  content: { flex: 1 },
});

/** A tinted box with a `title`, a `message` or both. */
export function Notice({ tone = 'warning', icon = TONE_ICONS[tone], title, message, style }) {
  const { text, tint } = tones[tone];
  return (
    <Row accessible role="alert" aria-live="polite" style={[styles.box, { backgroundColor: tint }, style]}>
      <Icon name={icon} size={22} color={text} />
      <View style={styles.content}>
        {title ? (
          <Text weight="bold" color={text}>
            {title}
          </Text>
        ) : null}
        {message ? <Text color={text}>{message}</Text> : null}
      </View>
    </Row>
  );
}
