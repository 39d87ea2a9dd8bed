import { StyleSheet } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Touchable } from '@components/atoms/Touchable';
import { Notice } from '@components/molecules/Notice';
import { tones } from '@themes/colors';
import { spacing } from '@themes/tokens';

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  notice: { paddingRight: spacing.xxl },
  chevron: { position: 'absolute', right: spacing.xs },
});

export function NoticeButton({ tone, icon, title, message, onPress }) {
  return (
    <Touchable aria-label={`${title}. ${message}`} onPress={onPress} style={styles.button}>
      <Notice tone={tone} icon={icon} title={title} message={message} style={styles.notice} />
      <Icon name="chevron-right" color={tones[tone].text} style={styles.chevron} />
    </Touchable>
  );
}
