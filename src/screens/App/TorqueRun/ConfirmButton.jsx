import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useTheme } from '@context/ThemeContext';
import { hasUncheckedBolts } from '@domain/actions';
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

function getWarningKey(setting, light) {
  if (!isTorqueInRange(setting.torqueNm, light.requiredTorqueNm)) return 'confirmIncompleteHint';
  return hasUncheckedBolts(setting, light) ? 'confirmPartialHint' : null;
}

export function ConfirmButton({ light, setting, disabled, onPress }) {
  const { t } = useTranslation('torqueRun');
  const { colors, tones } = useTheme();
  const minHeight = useWindowDimensions().height * SHARE_OF_WINDOW_HEIGHT;
  const warningKey = getWarningKey(setting, light);
  const { text, tint } = warningKey ? tones.warning : { text: colors.onPrimary, tint: colors.primary };
  const label = t('confirm', { torque: useFormat().formatTorque(setting.torqueNm) });
  const hint = t(warningKey ?? 'confirmHint');
  const textProps = { color: text, align: 'center', maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT };
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      style={[BUTTON_STYLE, { minHeight, backgroundColor: tint }]}
    >
      <Icon name={warningKey ? 'alert' : 'check-circle'} size={minHeight / 3} color={text} />
      <Text variant="headline" weight="bold" {...textProps}>
        {label}
      </Text>
      <Text weight="medium" {...textProps}>
        {hint}
      </Text>
    </Touchable>
  );
}
