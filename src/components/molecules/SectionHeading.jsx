import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';

function createStyles({ colors, radius, spacing }) {
  return {
    band: {
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radius.control,
      backgroundColor: colors.toolbar,
    },
    title: { flex: 1 },
  };
}

export function SectionHeading({ icon, title, caption, style }) {
  const styles = useStyles(createStyles);
  return (
    <Row style={[styles.band, style]}>
      <Icon name={icon} size={20} color="onBrand" />
      <Text role="heading" weight="bold" color="onBrand" style={styles.title}>
        {title}
      </Text>
      {caption && (
        <Text variant="label" color="onBrand">
          {caption}
        </Text>
      )}
    </Row>
  );
}
