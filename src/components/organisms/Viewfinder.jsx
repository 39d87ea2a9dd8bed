import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { useAdapters } from '@context/AdaptersContext';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/useStyles';

const PICTURE_HEIGHT = 252;
const TARGET_SIZE = 184;
const TARGET_CORNERS =
  'M2 22V8a6 6 0 0 1 6-6h14M78 2h14a6 6 0 0 1 6 6v14M98 78v14a6 6 0 0 1-6 6H78M22 98H8a6 6 0 0 1-6-6V78';

function createStyles({ colors, radius, spacing }) {
  return {
    frame: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.brandDeep },
    picture: { height: PICTURE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
    target: { pointerEvents: 'none' },
    torch: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
    caption: { padding: spacing.sm },
  };
}

/**
 * The camera's picture with a target and a torch button. A code that stays in view is reported once.
 *
 * @param {object} props
 * @param {'qr' | 'any'} [props.codeType] `any` adds the barcodes found on equipment labels.
 */
export function Viewfinder({ caption, codeType = 'qr', onScan }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation('camera');
  const { CodeScanner } = useAdapters().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  // A covered screen stays mounted, and its camera would keep scanning.
  const isFocused = useIsFocused();
  const lastTextRef = useRef(null);

  function handleScan(text) {
    if (text === lastTextRef.current) return;
    lastTextRef.current = text;
    onScan(text);
  }

  return (
    <View style={styles.frame}>
      <View style={styles.picture}>
        {isFocused && (
          <CodeScanner
            codeType={codeType}
            isTorchOn={isTorchOn}
            onScan={handleScan}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View aria-hidden style={styles.target}>
          <Svg width={TARGET_SIZE} height={TARGET_SIZE} viewBox="0 0 100 100">
            <Path
              d={TARGET_CORNERS}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <IconButton
          variant="brand"
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={t(isTorchOn ? 'torchOff' : 'torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torch}
        />
      </View>
      <Text aria-live="polite" weight="medium" color="onBrand" align="center" style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}
