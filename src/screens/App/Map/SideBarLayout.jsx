import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { useBottomInset } from '@hooks/useBottomInset';
import { useStyles } from '@hooks/useStyles';
import { radius, spacing } from '@themes/tokens';

import { HANDLE_HEIGHT, useSheetHeights } from './useSheetHeights';

function createStyles({ colors }) {
  return {
    fill: { flex: 1 },
    sheet: {
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.page,
      boxShadow: `0 -1px 0 ${colors.divider}`,
    },
    handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
    handleIndicator: { width: 36, height: 4, borderRadius: radius.full, backgroundColor: colors.outline },
    options: { paddingTop: spacing.xxs },
    section: { gap: spacing.xs, paddingHorizontal: spacing.md },
  };
}

/** Unlike the library's handle, it is hidden from screen readers, which use the arrow. */
function Handle() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

/**
 * Places a map above its side bar: a bottom sheet that always shows `header` and `legend`, and whose
 * arrow reveals `children` and `footer`.
 *
 * @param {object} props
 * @param {number} props.minMapHeight The open sheet leaves this much of the map visible; `children` scroll.
 * @param {(bottomInset: number) => import('react').ReactNode} props.renderMap Receives the height of
 *   the map that the sheet covers.
 */
export function SideBarLayout({
  isOpen,
  onOpenChange,
  minMapHeight,
  renderMap,
  header,
  legend,
  footer,
  children,
}) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const sectionStyle = [styles.section, { paddingBottom: Math.max(spacing.sm, useBottomInset()) }];
  const sheetRef = useRef(null);
  const { closedHeight, revealedHeight, createLayoutHandler } = useSheetHeights(minMapHeight);
  const snapPoints = useMemo(
    () => [closedHeight, closedHeight + revealedHeight],
    [closedHeight, revealedHeight],
  );

  useEffect(() => {
    sheetRef.current.snapToIndex(isOpen ? 1 : 0);
  }, [isOpen]);

  return (
    <View onLayout={createLayoutHandler('container')} style={styles.fill}>
      <View style={[styles.fill, { marginBottom: closedHeight - radius.sheet }]}>
        {renderMap(radius.sheet + (isOpen ? revealedHeight : 0))}
      </View>
      <BottomSheet
        // An accessible sheet would hide its controls from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        ref={sheetRef}
        onChange={(index) => onOpenChange(index === 1)}
        snapPoints={snapPoints}
        animateOnMount={false}
        enableDynamicSizing={false}
        backgroundComponent={null}
        handleComponent={Handle}
        style={styles.sheet}
      >
        <View onLayout={createLayoutHandler('summary')} style={sectionStyle}>
          <Row>
            <View style={styles.fill}>{header}</View>
            <IconButton
              variant="primary"
              icon={isOpen ? 'chevron-down' : 'chevron-up'}
              label={t(isOpen ? 'hideOptions' : 'showOptions')}
              aria-expanded={isOpen}
              onPress={() => onOpenChange(!isOpen)}
            />
          </Row>
          {legend}
        </View>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            aria-hidden={!isOpen}
            onLayout={createLayoutHandler('options')}
            style={[sectionStyle, styles.options]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
        <View aria-hidden={!isOpen} onLayout={createLayoutHandler('footer')} style={sectionStyle}>
          {footer}
        </View>
      </BottomSheet>
    </View>
  );
}
