import Check from 'lucide-react-native/icons/check';
import { Icon } from './Icon';
import { Row } from './Row';

/** One option of a list in which a single option is selected. */
export function ChoiceRow({ isSelected, ...rowProps }) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon icon={Check} size={20} />}
      {...rowProps}
    />
  );
}
