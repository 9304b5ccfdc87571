import { ListRow } from '../layout/ListRow';
import { RowGroup } from '../layout/RowGroup';
import { Icon } from '../theme/Icon';
import { BottomSheet } from './BottomSheet';

/** A sheet that picks one of `options`, each `{ value, label, detail?, icon? }`, and closes. */
export function OptionSheet({ title, options, value, onChange, onClose, footer }) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      <RowGroup isRaised>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            icon={option.icon}
            label={option.label}
            detail={option.detail}
            onPress={() => selectOption(option)}
          >
            {option.value === value && <Icon name="checkmark" color="accentColor" />}
          </ListRow>
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
