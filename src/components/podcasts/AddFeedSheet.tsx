import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { feedUrlSchema } from '@/domain/podcasts/urls';
import { useAddFeed } from '@/hooks/podcasts/useFeeds';
import { showToast } from '@/store/toastStore';
import { getErrorMessage } from '@/utils/errors';

const formSchema = z.object({ url: feedUrlSchema });

export function AddFeedSheet({ onClose }: { onClose: () => void }): ReactNode {
  const addFeed = useAddFeed();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { url: '' },
  });

  const submitForm = handleSubmit(({ url }) =>
    addFeed.mutate(url, {
      onSuccess({ feedId, isNew }) {
        if (!isNew) showToast('You already have this podcast', 'info');
        onClose();
        router.navigate(`/podcasts/${feedId}`);
      },
      onError: (error) =>
        setError('url', { message: getErrorMessage(error, "Couldn't save that podcast. Try again.") }),
    }),
  );

  return (
    <Sheet
      title="Add a podcast"
      hasUnsavedChanges={formState.isDirty && !addFeed.isPending}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="url"
        label="Feed address"
        hint="Look for the RSS link on the show's website or in your podcast app."
        placeholder="example.com/feed.xml"
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={addFeed.isPending ? undefined : () => submitForm()}
      />
      <Button icon="add" label="Subscribe" isLoading={addFeed.isPending} onPress={submitForm} />
    </Sheet>
  );
}
