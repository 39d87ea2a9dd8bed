import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useTheme } from '@context/ThemeContext';
import { getScaleBar } from '@domain/map/scaleBar';
import { useStyles } from '@hooks/useStyles';
import { mapColors } from '@themes/map';

import { createStyles } from './MapControls.styles';

const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 260;
const ZOOM_STEP = 1.5;

function Compass({ cameraStore, onPress }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const bearing = useStore(cameraStore, (camera) => Math.round(camera.bearing));
  return (
    <Touchable aria-label={t('controls.faceNorth')} onPress={onPress} style={[styles.button, styles.compass]}>
      <View style={[styles.needle, { transform: [{ rotate: `${-bearing}deg` }] }]}>
        <Svg width={44} height={44}>
          <Path d="M22 2l5.5 10h-11z" fill={colors.accent} />
        </Svg>
      </View>
      <Text weight="bold" color="onBrand" allowFontScaling={false}>
        {t('controls.north')}
      </Text>
    </Touchable>
  );
}

function ScaleBar({ cameraStore }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { metres, width } = useStore(cameraStore, useShallow(getScaleBar));
  return (
    <View aria-hidden style={styles.scale}>
      <Text variant="caption" color={mapColors.secondaryText} allowFontScaling={false}>
        {t('controls.scale', { metres })}
      </Text>
      <View style={[styles.scaleRule, { width }]} />
    </View>
  );
}

function MapButton(props) {
  const styles = useStyles(createStyles);
  return <IconButton variant="brand" style={styles.button} {...props} />;
}

/** Lays the controls over a map, above its `bottomInset`. The zoom buttons replace pinching in gloves. */
export function MapControls({ mapHeight, bottomInset, cameraStore, onMoveCamera, onFit }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const insetStyle = useAnimatedStyle(() => ({ height: withTiming(bottomInset) }));
  const zoomBy = (step) => onMoveCamera({ zoom: cameraStore.getState().zoom + step });
  return (
    <View style={styles.overlay}>
      <View style={styles.visibleArea}>
        <ScaleBar cameraStore={cameraStore} />
        <View style={styles.column}>
          <Compass cameraStore={cameraStore} onPress={() => onMoveCamera({ bearing: 0 })} />
          <View style={styles.spacer} />
          {mapHeight - bottomInset >= MIN_HEIGHT_FOR_ZOOM_BUTTONS && (
            <>
              <MapButton icon="plus" label={t('controls.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
              <MapButton icon="minus" label={t('controls.zoomOut')} onPress={() => zoomBy(-ZOOM_STEP)} />
            </>
          )}
          <MapButton icon="fit-to-screen-outline" label={t('controls.fit')} onPress={onFit} />
        </View>
      </View>
      <Animated.View style={[styles.inset, insetStyle]} />
    </View>
  );
}
