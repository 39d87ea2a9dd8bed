import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { BAR_FONT_SCALE_LIMIT } from '@themes/tokens';

// A longer title takes a smaller size and a second line, because light codes differ at their ends.
const SINGLE_LINE_TITLE_LENGTH = 24;

function createStyles({ colors, sizes, spacing }) {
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
  return (
    <View style={[styles.background, { paddingTop: insets.top }]}>
      <Row style={styles.bar}>
        <IconButton variant="toolbar" {...navigationAction} />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={title.length > SINGLE_LINE_TITLE_LENGTH ? 'body' : 'title'}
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
              numberOfLines={1}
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
