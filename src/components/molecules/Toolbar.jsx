import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { BAR_FONT_SCALE_LIMIT, sizes, spacing } from '@themes/tokens';

const TITLE_CHARACTER_WIDTH = 11;
const BUTTONS_WIDTH = 2 * (sizes.touchTarget + spacing.xs);

/** A long title shrinks and wraps instead of being truncated, because light codes differ at their ends. */
function getTitleVariant(title, windowWidth) {
  return title.length * TITLE_CHARACTER_WIDTH > windowWidth - BUTTONS_WIDTH ? 'subtitle' : 'title';
}

function createStyles({ colors }) {
  return {
    background: { backgroundColor: colors.toolbar },
    bar: { minHeight: sizes.toolbar, columnGap: 0, padding: spacing.xxs },
    titles: { flex: 1, paddingHorizontal: spacing.xxs },
  };
}

/** `navigationAction` holds the props of the leading IconButton; `children` follow the titles. */
export function Toolbar({ title, subtitle, navigationAction, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.background, { paddingTop: insets.top }]}>
      <Row style={styles.bar}>
        <IconButton variant="toolbar" {...navigationAction} />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={getTitleVariant(title, width)}
            weight="bold"
            color="onBrand"
            numberOfLines={3}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="label"
              color="onBrandSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {children}
      </Row>
    </View>
  );
}
