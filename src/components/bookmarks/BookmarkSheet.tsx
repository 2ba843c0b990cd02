import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { bookmarkFormSchema, type BookmarkDetails } from '@/domain/bookmarks/bookmarkDetails';
import { BookmarkTypePicker } from './BookmarkTypePicker';

interface BookmarkSheetProps {
  /** The bookmark to edit. Without it the sheet adds one. */
  bookmark?: BookmarkDetails;
  isSaving: boolean;
  /** The caller closes the sheet once the save has succeeded, so that a failure loses no text. */
  onSave: (details: BookmarkDetails) => void;
  onClose: () => void;
}

/** The type picker and the optional note. `children` follow the Save button. */
export function BookmarkSheet({
  bookmark,
  isSaving,
  onSave,
  onClose,
  children,
}: PropsWithChildren<BookmarkSheetProps>): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(bookmarkFormSchema),
    defaultValues: { type: bookmark?.type ?? 'water', note: bookmark?.note ?? '' },
    mode: 'onChange',
  });
  const { field: typeField } = useController({ control, name: 'type' });
  const submitForm = (): void => void handleSubmit((details) => onSave(details))();

  return (
    <Sheet
      title={bookmark ? 'Edit bookmark' : 'Add a bookmark'}
      onClose={onClose}
      hasUnsavedChanges={formState.dirtyFields.note}
    >
      <BookmarkTypePicker value={typeField.value} onChange={typeField.onChange} />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        enterKeyHint="done"
        onSubmitEditing={isSaving ? undefined : submitForm}
      />
      <Button label="Save bookmark" icon="checkmark" isLoading={isSaving} onPress={submitForm} />
      {children}
    </Sheet>
  );
}
