import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useTheme } from '@context/ThemeContext';
import { usePhoto } from '@hooks/usePhoto';
import { useStyles } from '@hooks/useStyles';
import { BAR_FONT_SCALE_LIMIT } from '@themes/tokens';

import { createStyles } from './PhotoGrid.styles';
import { PhotoViewer } from './PhotoViewer';

function Thumbnail({ airportId, photoKey }) {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const { status, uri } = usePhoto(airportId, photoKey);
  if (status === 'ready')
    return <Image source={{ uri }} alt="" cachePolicy="memory" style={StyleSheet.absoluteFill} />;
  if (status === 'loading') return <ActivityIndicator aria-hidden color={colors.primary} />;
  return (
    <>
      <Icon name="cloud-off-outline" />
      <Text variant="caption" align="center" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
        {t('unavailable')}
      </Text>
    </>
  );
}

function AddTile({ onPress }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('photos');
  return (
    <View style={styles.cell}>
      <Touchable aria-label={t('add')} onPress={onPress} style={[styles.tile, styles.addTile]}>
        <Icon name="camera-plus-outline" color="primary" />
        <Text variant="label" weight="medium" color="primary" align="center">
          {t('add')}
        </Text>
      </Touchable>
    </View>
  );
}

/** Three columns of photos that open full screen. `onAdd` and `onRemove(photoKey)` add their controls. */
export function PhotoGrid({ airportId, photoKeys, onAdd, onRemove }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('photos');
  const [openIndex, setOpenIndex] = useState(null);
  if (photoKeys.length === 0 && !onAdd) return null;

  return (
    <View style={styles.grid}>
      {photoKeys.map((photoKey, index) => (
        <View key={photoKey} style={styles.cell}>
          <Touchable
            aria-label={t('photo', { number: index + 1, total: photoKeys.length })}
            onPress={() => setOpenIndex(index)}
            style={[styles.tile, styles.photoTile]}
          >
            <Thumbnail airportId={airportId} photoKey={photoKey} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('remove', { number: index + 1 })}
              onPress={() => onRemove(photoKey)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={18} color="onBrand" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {onAdd && <AddTile onPress={onAdd} />}
      {openIndex !== null && (
        <PhotoViewer
          airportId={airportId}
          photoKeys={photoKeys}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}
