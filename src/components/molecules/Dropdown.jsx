import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';

import { useTheme } from '@context/ThemeContext';
import { sizes } from '@themes/tokens';

const FILL = { width: '100%', height: '100%' };
const CONTAINER_STYLE = { maxWidth: '100%' };

// The platform's picker lies invisibly over the caller's own rendering of the value.
const pickerStyles = {
  viewContainer: FILL,
  headlessAndroidContainer: FILL,
  inputWeb: { ...FILL, opacity: 0 },
  chevronContainer: { opacity: 0 },
  modalViewMiddle: { height: sizes.mainButton },
};

const DONE_BUTTON_STYLE = { minWidth: sizes.mainButton, height: sizes.mainButton, justifyContent: 'center' };

/**
 * Opens the platform's picker when `children` are pressed. `label` is read by screen readers only.
 *
 * @param {object} props
 * @param {{ value: unknown, label: string }[]} props.options Values may be of any type, null included.
 */
export function Dropdown({ label, options, value, onChange, children }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View style={CONTAINER_STYLE}>
      <View aria-hidden>{children}</View>
      <View style={StyleSheet.absoluteFill}>
        <PickerSelect
          // Native pickers convert values to text, so they receive indexes.
          items={options.map((option, index) => ({
            key: String(index),
            value: String(index),
            label: option.label,
          }))}
          value={String(Math.max(selectedIndex, 0))}
          onValueChange={(_value, index) => index !== selectedIndex && onChange(options[index].value)}
          placeholder={{}}
          darkTheme={isDark}
          doneText={t('done')}
          fixAndroidTouchableBug
          pickerProps={{ 'aria-label': label, accessibilityLabel: label }}
          // These reach a TouchableOpacity, which ignores `role`.
          touchableDoneProps={{ accessibilityRole: 'button', style: DONE_BUTTON_STYLE }}
          touchableWrapperProps={{
            accessibilityRole: 'combobox',
            'aria-label': `${label}: ${options[selectedIndex]?.label ?? ''}`,
            style: FILL,
          }}
          style={pickerStyles}
        >
          <View />
        </PickerSelect>
      </View>
    </View>
  );
}
