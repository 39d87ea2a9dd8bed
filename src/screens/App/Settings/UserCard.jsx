import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { CardLine } from '@components/molecules/ListCard';
import { useStyles } from '@hooks/useStyles';

function createStyles({ colors, radius, spacing }) {
  return {
    avatar: { padding: spacing.xs, borderRadius: radius.full, backgroundColor: colors.primary },
    email: { flex: 1, minWidth: 0 },
    identity: { flex: 1, paddingLeft: spacing.xxs },
  };
}

export function UserCard({ user }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('navigation');
  return (
    <Card>
      <Row>
        <View style={styles.avatar}>
          <Icon name="account-hard-hat" size={32} color="onPrimary" />
        </View>
        <View style={styles.identity}>
          <Text variant="title" weight="bold">
            {user.displayName}
          </Text>
          <Text color="textSecondary">{t(user.isSupervisor ? 'supervisor' : 'engineer')}</Text>
        </View>
      </Row>
      <CardLine icon="email-outline" style={styles.email}>
        {user.email}
      </CardLine>
    </Card>
  );
}
