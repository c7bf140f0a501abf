import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Row } from './Row';

/** A row that opens another screen or sheet. */
export function NavigationRow(rowProps) {
  return <Row trailingIcon={ChevronRight} {...rowProps} />;
}
