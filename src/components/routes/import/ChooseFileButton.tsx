import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { usePickGpxFile } from '@/hooks/routes/useGpxImport';

export function ChooseFileButton({ label }: { label: string }): ReactNode {
  const pickGpxFile = usePickGpxFile();
  return (
    <Button
      label={label}
      icon="folder-open"
      isLoading={pickGpxFile.isPending}
      onPress={() => pickGpxFile.mutate()}
    />
  );
}
