import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { PagedCard } from '../sheets/PagedCard';
import { isCheckable } from './getSubmissionUrl';

const CHECKED_ICONS = { checkbox: SquareCheck, radio: CircleCheck };
const UNCHECKED_ICONS = { checkbox: Square, radio: Circle };

/** One visible field of a page's form. `onChange` takes its changed properties. */
export function FormField({ field, onChange, onSubmit }) {
  if (isCheckable(field)) return <CheckableField field={field} onChange={onChange} />;
  if (field.kind === 'select') return <SelectField field={field} onChange={onChange} />;
  return (
    <TextField
      label={field.label || field.placeholder || field.name}
      placeholder={field.label ? field.placeholder : undefined}
      value={field.value}
      autoCapitalize="none"
      enterKeyHint={field.kind === 'search' ? 'search' : 'go'}
      onChangeText={(value) => onChange({ value })}
      onSubmitEditing={onSubmit}
    />
  );
}

function CheckableField({ field: { kind, label, name, value, isChecked }, onChange }) {
  return (
    <Touchable
      role={kind}
      aria-checked={isChecked}
      onPress={() => onChange({ isChecked: kind === 'radio' || !isChecked })}
      style={styles.checkable}
    >
      <Icon
        icon={(isChecked ? CHECKED_ICONS : UNCHECKED_ICONS)[kind]}
        color={isChecked ? 'accent' : 'textSecondary'}
      />
      <AppText style={styles.checkableLabel}>{label || (kind === 'radio' ? value : name)}</AppText>
    </Touchable>
  );
}

function SelectField({ field: { label, value, options }, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  // A select without a label names itself in its first option, such as "All categories".
  const title = label || selectedOption?.label;

  function chooseOption(option) {
    setIsOpen(false);
    onChange({ value: option.value });
  }

  return (
    <>
      <Card>
        <Row
          title={title}
          value={label && selectedOption?.label}
          trailingIcon={ChevronsUpDown}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <PagedCard
            items={options}
            renderItem={(option, index) => (
              <ChoiceRow
                key={index}
                title={option.label}
                isSelected={option === selectedOption}
                onPress={() => chooseOption(option)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  checkable: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginVertical: -2,
    paddingHorizontal: 4,
  },
  checkableLabel: { flex: 1 },
});
