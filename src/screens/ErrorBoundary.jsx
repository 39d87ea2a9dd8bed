import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@components/atoms/Text';
import { EmptyState } from '@components/molecules/EmptyState';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { useStyles } from '@hooks/useStyles';

function createStyles({ colors, spacing }) {
  return {
    page: { flex: 1, backgroundColor: colors.brandDeep },
    content: { gap: spacing.md, marginVertical: 'auto' },
    panel: { borderWidth: 0 },
  };
}

function CrashScreen({ error, onRestart }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('crash');
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <ScrollContent bottomInset={insets.bottom}>
        <View style={styles.content}>
          <EmptyState
            icon="alert-circle-outline"
            title={t('title')}
            message={t('message')}
            action={{ label: t('restart'), variant: 'primary', size: 'main', onPress: onRestart }}
            style={styles.panel}
          />
          <Text selectable variant="label" color="onBrandSecondary" align="center">
            {t('details', { details: String(error) })}
          </Text>
        </View>
      </ScrollContent>
    </View>
  );
}

/** Replaces `children` when they fail to render. React offers error boundaries only as classes. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (error === null) return this.props.children;
    return <CrashScreen error={error} onRestart={() => this.setState({ error: null })} />;
  }
}
