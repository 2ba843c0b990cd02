import type { ReactNode } from 'react';
import { ListRow } from './ListRow';
import type { RowContentProps } from './RowContent';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface SheetAction extends RowContentProps {
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  /** Called before the chosen action's `onPress`. */
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
