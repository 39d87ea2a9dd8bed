import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@components/atoms/IconButton';
import { Logo } from '@components/atoms/Logo';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { BAR_FONT_SCALE_LIMIT, radius, sizes, spacing } from '@themes/tokens';

import { RunwayArtwork } from './RunwayArtwork';

const FULL_BRAND_MIN_HEIGHT = 340;
const ARTWORK_MIN_HEIGHT = 150;

function createStyles({ colors }) {
  return {
    // The header extends behind the rounded corners of the sheet.
    header: { flex: 1, marginBottom: -radius.sheet, overflow: 'hidden', backgroundColor: colors.brandDeep },
    withoutArtwork: { paddingBottom: radius.sheet },
    brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xs },
    compactBrand: { flexDirection: 'row', gap: spacing.sm },
    nameBelowLogo: { marginTop: spacing.sm },
    closeButton: { position: 'absolute', left: 0, margin: spacing.xxs },
    artwork: { flexGrow: 4, flexBasis: 0, maxHeight: 208 },
  };
}

/** Fills the height that the form leaves, and sheds detail as the keyboard or large text takes more. */
export function SignInHeader({ onClose }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('signIn');
  const topInset = useSafeAreaInsets().top;
  const [availableHeight, setAvailableHeight] = useState(FULL_BRAND_MIN_HEIGHT);
  const isCompact = availableHeight < FULL_BRAND_MIN_HEIGHT;
  const hasArtwork = availableHeight >= ARTWORK_MIN_HEIGHT;
  const insetStyle = { paddingTop: topInset, minHeight: topInset + sizes.toolbar + radius.sheet };

  return (
    <View
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height - topInset)}
      style={[styles.header, insetStyle, !hasArtwork && styles.withoutArtwork]}
    >
      <View style={[styles.brand, isCompact && styles.compactBrand]}>
        <Logo size={isCompact ? 40 : 96} />
        <Text
          variant="headline"
          weight="bold"
          color="onBrand"
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={!isCompact && styles.nameBelowLogo}
        >
          {t('common:appName')}
        </Text>
        {!isCompact && (
          <Text color="onBrandSecondary" align="center" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
            {t('tagline')}
          </Text>
        )}
      </View>
      {hasArtwork && <RunwayArtwork style={styles.artwork} />}
      {onClose && (
        <IconButton
          variant="toolbar"
          icon="close"
          label={t('navigation:close')}
          onPress={onClose}
          style={[styles.closeButton, { top: topInset }]}
        />
      )}
    </View>
  );
}
