import type { ReactNode } from 'react';
import type { GpsMode } from '@/domain/profile/profile';
import { useServices } from '@/hooks/useServices';
import { usePreference, useProfileSetting, useUnits } from '@/hooks/useSettings';
import type { Units } from '@/utils/units';
import type { ChipOption } from '../ui/ChipGroup';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/Switch';
import { ChoiceRow } from './ChoiceRow';

const SAMPLE_CUES: Record<Units, string> = { km: 'In 100 metres, turn left', mi: 'In 330 feet, turn left' };

const GPS_MODE_OPTIONS: ChipOption<GpsMode>[] = [
  { value: 'high', label: 'High accuracy' },
  { value: 'saver', label: 'Battery saver' },
];

const GPS_MODE_DESCRIPTIONS: Record<GpsMode, string> = {
  high: 'A position every second. Best on twisty trails.',
  saver: 'A position about every 5 seconds. Lasts longer, with a coarser trace.',
};

export function RunSettings(): ReactNode {
  const { cues } = useServices().audio;
  const sampleCue = SAMPLE_CUES[useUnits()];
  const [voiceCues, setVoiceCues] = useProfileSetting('voiceCues');
  const [gpsMode, setGpsMode] = useProfileSetting('gpsMode');
  const [spokenSplits, setSpokenSplits] = usePreference('spokenSplits');
  const [haptics, setHaptics] = usePreference('haptics');
  const [keepScreenOn, setKeepScreenOn] = usePreference('keepScreenOn');

  return (
    <Section title="On the run">
      <RowGroup>
        <SwitchRow
          icon="volume-high"
          label="Voice cues"
          description="Turns, warnings and workout steps"
          value={voiceCues}
          onChange={setVoiceCues}
        />
        <ListRow
          icon="play"
          label="Play a sample"
          description={`“${sampleCue}”`}
          trailing={null}
          onPress={() => cues.speakCue(sampleCue)}
        />
        <SwitchRow
          icon="stopwatch"
          label="Spoken splits"
          description="Your pace at each kilometre or mile"
          value={spokenSplits}
          onChange={setSpokenSplits}
        />
        <SwitchRow
          icon="radio"
          label="Haptics"
          description="Two buzzes for left, three for right, four for off route"
          value={haptics}
          onChange={setHaptics}
        />
        <SwitchRow
          icon="sunny"
          label="Keep screen on"
          description="Uses more battery. Cues play either way."
          value={keepScreenOn}
          onChange={setKeepScreenOn}
        />
        <ChoiceRow
          icon="locate"
          label="GPS mode"
          description={GPS_MODE_DESCRIPTIONS[gpsMode]}
          options={GPS_MODE_OPTIONS}
          value={gpsMode}
          onChange={setGpsMode}
        />
      </RowGroup>
    </Section>
  );
}
