import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/Screen';

export default function NotFoundScreen(): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState icon="compass" title="Off the map" message="That link doesn't lead anywhere in Farstride.">
        <Button label="Go to Routes" onPress={() => router.replace('/')} />
      </EmptyState>
    </ScrollScreen>
  );
}
