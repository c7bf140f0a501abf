import { Card } from './Card';
import { Row } from './Row';
import { Sheet } from './Sheet';

/** A sheet of `actions`, each `{ label, icon, value, isDestructive, onPress }`. Choosing one closes the sheet first. */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <Card>
        {actions.map((action) => (
          <Row
            key={action.label}
            title={action.label}
            titleColor={action.isDestructive ? 'danger' : undefined}
            icon={action.icon}
            value={action.value}
            onPress={() => runAction(action)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
