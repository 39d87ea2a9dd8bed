import { ChipLabel } from '@components/atoms/Chip';
import { Dropdown } from '@components/molecules/Dropdown';

/** A chip that shows the selected option and opens the picker. It is filled while `isActive`. */
export function FilterDropdown({ isActive, ...dropdownProps }) {
  const { options, value } = dropdownProps;
  const selectedLabel = options.find((option) => option.value === value)?.label ?? value;
  return (
    <Dropdown {...dropdownProps}>
      <ChipLabel label={selectedLabel} trailingIcon="menu-down" isSelected={isActive} />
    </Dropdown>
  );
}
