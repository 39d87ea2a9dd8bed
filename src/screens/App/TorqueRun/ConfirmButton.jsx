import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useTheme } from '@context/ThemeContext';
import { isTorqueInRange } from '@domain/torque';
import { useFormat } from '@hooks/useFormat';
import { BAR_FONT_SCALE_LIMIT, radius, spacing } from '@themes/tokens';

const SHARE_OF_WINDOW_HEIGHT = 0.16;
const BUTTON_STYLE = {
  alignItems: 'center',
  justifyContent: 'center',
  padding: spacing.xxs,
  borderRadius: radius.card,
};

export function ConfirmButton({ light, torqueNm, disabled, onPress }) {
  const { t } = useTranslation('torqueRun');
  const { colors, tones } = useTheme();
  const minHeight = useWindowDimensions().height * SHARE_OF_WINDOW_HEIGHT;
  const isInRange = isTorqueInRange(torqueNm, light.requiredTorqueNm);
  const { text, tint } = isInRange ? { text: colors.onPrimary, tint: colors.primary } : tones.warning;
  const label = t('confirm', { torque: useFormat().formatTorque(torqueNm) });
  const hint = t(isInRange ? 'confirmHint' : 'confirmIncompleteHint');
  const textProps = { color: text, align: 'center', maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT };
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      style={[BUTTON_STYLE, { minHeight, backgroundColor: tint }]}
    >
      <Icon name={isInRange ? 'check-circle' : 'alert'} size={minHeight / 3} color={text} />
      <Text variant="headline" weight="bold" {...textProps}>
        {label}
      </Text>
      <Text weight="medium" {...textProps}>
        {hint}
      </Text>
    </Touchable>
  );
}
