import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { EmptyState } from '@components/molecules/EmptyState';
import { LoadingState } from '@components/molecules/LoadingState';
import { Toolbar } from '@components/molecules/Toolbar';
import { ZoomableView } from '@components/molecules/ZoomableView';
import { ThemeContext } from '@context/ThemeContext';
import { usePhoto } from '@hooks/usePhoto';
import { darkTheme } from '@themes/themes';
import { spacing } from '@themes/tokens';

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: darkTheme.colors.page },
  unavailable: { marginHorizontal: spacing.md, marginVertical: 'auto' },
  controls: { padding: spacing.md },
});

function FullSizePhoto({ airportId, photoKey, label }) {
  const { t } = useTranslation('photos');
  const { status, uri, reload } = usePhoto(airportId, photoKey);
  if (status === 'loading') return <LoadingState />;
  if (status === 'unavailable') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('unavailable')}
        message={t('unavailableHint')}
        action={{ icon: 'refresh', label: t('common:retry'), onPress: reload }}
        style={styles.unavailable}
      />
    );
  }
  return (
    <ZoomableView>
      <Image
        source={{ uri }}
        alt={label}
        contentFit="contain"
        cachePolicy="none"
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    </ZoomableView>
  );
}

/** A record's photos, one at a time, full screen and dark in both themes. Open while mounted. */
export function PhotoViewer({ airportId, photoKeys, initialIndex, onClose }) {
  const { t } = useTranslation('photos');
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const total = photoKeys.length;
  const title = t('photo', { number: index + 1, total });

  function renderStepButton(step, icon, label) {
    return (
      total > 1 && (
        <IconButton
          variant="brand"
          icon={icon}
          label={label}
          onPress={() => setIndex((index + step + total) % total)}
        />
      )
    );
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={t('title')} onRequestClose={onClose}>
      <ThemeContext value={darkTheme}>
        {/* On Android a modal is outside the app's gesture root. */}
        <GestureHandlerRootView style={[styles.page, { paddingBottom: insets.bottom }]}>
          <Toolbar title={title} navigationAction={{ icon: 'close', label: t('close'), onPress: onClose }} />
          <FullSizePhoto key={index} airportId={airportId} photoKey={photoKeys[index]} label={title} />
          <Row isSpread style={styles.controls}>
            {renderStepButton(-1, 'chevron-left', t('previous'))}
            {renderStepButton(1, 'chevron-right', t('next'))}
          </Row>
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}
