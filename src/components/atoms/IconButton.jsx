import { useStyles } from '@hooks/useStyles';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { plain: 'textSecondary', toolbar: 'onBrand', primary: 'onPrimary', brand: 'onBrand' };

function createStyles({ colors, radius }) {
  return {
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
    primary: { backgroundColor: colors.primary },
    brand: { backgroundColor: colors.brand },
  };
}

/**
 * A round button whose `label` is read by screen readers only.
 *
 * @param {object} props
 * @param {keyof typeof ICON_COLORS} [props.variant] `brand` is navy in both themes, for the map.
 */
export function IconButton({ icon, label, variant = 'plain', style, ...touchableProps }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}
