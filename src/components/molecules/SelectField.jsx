import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';

import { Dropdown } from './Dropdown';
import { createStyles as createTextFieldStyles } from './TextField.styles';

function createStyles(theme) {
  const { sizes, spacing } = theme;
  return {
    box: { ...createTextFieldStyles(theme).box, minHeight: sizes.touchTarget, paddingRight: spacing.xs },
    value: { flex: 1, paddingVertical: spacing.xs },
  };
}

/** A Dropdown that looks like a form field. */
export function SelectField({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <Dropdown label={label} options={options} value={value} onChange={onChange}>
      <Row style={styles.box}>
        <Text style={styles.value}>{options.find((option) => option.value === value)?.label}</Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Row>
    </Dropdown>
  );
}
