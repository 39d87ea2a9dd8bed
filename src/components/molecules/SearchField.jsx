import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@components/atoms/IconButton';
import { radius, typography } from '@themes/tokens';

import { TextField } from './TextField';

const styles = StyleSheet.create({
  box: { borderRadius: radius.full },
  input: { fontSize: typography.body.fontSize },
});

/** A pill-shaped TextField with a clear button. `label` is also its placeholder. */
export function SearchField({ label, value, onChangeText, ...fieldProps }) {
  const { t } = useTranslation();
  const clearButton = <IconButton icon="close" label={t('clearSearch')} onPress={() => onChangeText('')} />;
  return (
    <TextField
      icon="magnify"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailingButton={value === '' ? null : clearButton}
      boxStyle={styles.box}
      inputStyle={styles.input}
      {...fieldProps}
    />
  );
}
