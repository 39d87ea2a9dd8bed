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
import { sizes, spacing } from '@themes/tokens';

import { createStyles } from './MapControls.styles';

const BUTTON_PITCH = sizes.touchTarget + spacing.xs;
const BUTTON_SLOT_COUNTS = { fit: 1, locate: 1, layers: 1, zoom: 2, compass: 1 };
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

function MapCaption({ children }) {
  const styles = useStyles(createStyles);
  return (
    <Text
      variant="caption"
      color={mapColors.text}
      allowFontScaling={false}
      numberOfLines={2}
      style={styles.caption}
    >
      {children}
    </Text>
  );
}

function ScaleBar({ cameraStore, attribution }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { metres, width } = useStore(cameraStore, useShallow(getScaleBar));
  return (
    <View aria-hidden style={styles.scale}>
      {attribution ? <MapCaption>{attribution}</MapCaption> : null}
      <MapCaption>{t('controls.scale', { metres })}</MapCaption>
      <View style={[styles.scaleRule, { width }]} />
    </View>
  );
}

function MapButton({ isActive, ...props }) {
  const styles = useStyles(createStyles);
  return <IconButton variant="brand" style={[styles.button, isActive && styles.activeButton]} {...props} />;
}

/** Returns the names of the buttons that fit a column of `height`, by priority. */
function selectButtons(height) {
  let slotCount = Math.floor((height - spacing.xs) / BUTTON_PITCH);
  const names = new Set();
  for (const [name, count] of Object.entries(BUTTON_SLOT_COUNTS)) {
    if (count > slotCount) continue;
    slotCount -= count;
    names.add(name);
  }
  return names;
}

/**
 * Lays the controls over a map, above its `bottomInset`. The zoom buttons replace pinching in gloves.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('./useMapCamera').useMapCamera>} props.camera
 */
export function MapControls({ camera, bottomInset, attribution, onPressLayers, onPressLocate }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const insetStyle = useAnimatedStyle(() => ({ height: withTiming(bottomInset) }));
  const { size, store, moveCamera, fitLights, zoomBy, isFollowing } = camera;
  const buttons = selectButtons(size.height - bottomInset);
  return (
    <View style={styles.overlay}>
      <View style={styles.visibleArea}>
        {buttons.size >= 2 && <ScaleBar cameraStore={store} attribution={attribution} />}
        <View style={styles.column}>
          {buttons.has('compass') && (
            <Compass cameraStore={store} onPress={() => moveCamera({ bearing: 0 })} />
          )}
          {buttons.has('layers') && (
            <MapButton icon="layers-outline" label={t('layers.title')} onPress={onPressLayers} />
          )}
          <View style={styles.spacer} />
          {buttons.has('zoom') && (
            <>
              <MapButton icon="plus" label={t('controls.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
              <MapButton icon="minus" label={t('controls.zoomOut')} onPress={() => zoomBy(-ZOOM_STEP)} />
            </>
          )}
          {buttons.has('fit') && (
            <MapButton icon="fit-to-screen-outline" label={t('controls.fit')} onPress={fitLights} />
          )}
          {buttons.has('locate') && (
            <MapButton
              icon="crosshairs-gps"
              label={t(isFollowing ? 'controls.following' : 'controls.locate')}
              isActive={isFollowing}
              onPress={onPressLocate}
            />
          )}
        </View>
      </View>
      <Animated.View style={[styles.inset, insetStyle]} />
    </View>
  );
}
