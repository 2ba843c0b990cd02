import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { WatchKind } from '@/ports/health';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';

const INSTRUCTIONS: Record<WatchKind, string[]> = {
  apple: [
    'In Coach, tap Send to watch and save the workout to Files.',
    'Open the file on this iPhone and add it to your watch.',
    'Start it from Outdoor Run in the Workout app.',
  ],
  garmin: [
    'In Coach, tap Send to watch and share the file with your computer.',
    "Plug in the watch and copy the file to Garmin/NewFiles. Garmin Connect can't import it.",
    "Unplug, then start it from the watch's Workouts list.",
  ],
  other: [
    "In your watch's own app, allow notifications from Farstride.",
    'In Coach, tap Send to watch.',
    "Read each step's time and heart-rate range on your wrist.",
  ],
};

export function WatchInstructions({ watch }: { watch: WatchKind }): ReactNode {
  return (
    <Section title="How a workout gets there">
      <Card className="gap-4">
        {INSTRUCTIONS[watch].map((instruction, index) => (
          <View key={instruction} className="flex-row items-center gap-3">
            <View className="h-9 w-9 items-center justify-center rounded-full bg-accent-tint">
              <AppText variant="numberSmall" tone="accent">
                {index + 1}
              </AppText>
            </View>
            <AppText className="flex-1">{instruction}</AppText>
          </View>
        ))}
      </Card>
      <Notice message="Farstride can't see your watch, so check that the workout has arrived before you head out." />
    </Section>
  );
}
