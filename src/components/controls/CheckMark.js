import { Icon } from '../theme/Icon';

/** The selection state of a row. `isChecked` may be 'mixed'. */
export function CheckMark({ isChecked }) {
  if (!isChecked) return <Icon name="ellipse-outline" size={24} color="tertiaryTextColor" />;
  const name = isChecked === 'mixed' ? 'remove-circle' : 'checkmark-circle';
  return <Icon name={name} size={24} color="accentColor" />;
}
