import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useRouteNameForm } from '@/hooks/routes/useRouteNameForm';

interface RouteNameSheetProps {
  title: string;
  initialName?: string;
  isSaving: boolean;
  /** Receives a valid, trimmed name. The caller closes the sheet once the save has succeeded. */
  onSave: (name: string) => void;
  onClose: () => void;
}

export function RouteNameSheet({
  title,
  initialName = '',
  isSaving,
  onSave,
  onClose,
}: RouteNameSheetProps): ReactNode {
  const { control, isDirty, submitForm } = useRouteNameForm(initialName, onSave);
  return (
    <Sheet title={title} onClose={onClose} hasUnsavedChanges={isDirty}>
      <TextField
        control={control}
        name="name"
        label="Route name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={isSaving ? undefined : submitForm}
      />
      <Button label="Save route" icon="checkmark" isLoading={isSaving} onPress={submitForm} />
    </Sheet>
  );
}
