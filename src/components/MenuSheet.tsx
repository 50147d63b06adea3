import { RowCard } from './Card';
import type { IconComponent } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MenuAction {
  title: string;
  subtitle?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  actions: MenuAction[];
}

/** A sheet of actions. Choosing one closes the sheet, then runs the action. */
export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <RowCard>
        {actions.map(({ onPress, ...rowProps }) => (
          <Row
            key={rowProps.title}
            {...rowProps}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
