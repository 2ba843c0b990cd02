import type { StatusTone } from '@/constants/theme';
import { scoreSleep } from '@/domain/coach/readiness';
import type { TrendInput } from '@/domain/coach/trends';
import { formatDistance } from '@/utils/formatDistance';
import type { Units } from '@/utils/units';
import type { IconName } from '../ui/Icon';
import { formatBpm, formatHrv, formatSleep, formatVo2Max } from './describeInputs';
import type { ChartStyle } from './TrendCard';

interface TrendStyle {
  title: string;
  icon: IconName;
  chart: ChartStyle;
  baselineName: string;
  formatValue: (value: number, units: Units) => string;
  description: string;
  rules: { condition: string; effect: string }[];
}

function getSleepTone(sleepMin: number): StatusTone {
  const points = scoreSleep(sleepMin);
  if (points === 0) return 'info';
  return points > 0 ? 'accent' : 'warning';
}

export const TREND_STYLES: Record<TrendInput, TrendStyle> = {
  hrv: {
    title: 'HRV',
    icon: 'pulse',
    chart: { type: 'line', minYSpan: 20 },
    baselineName: '7-day avg',
    formatValue: formatHrv,
    description:
      'Heart rate variability tends to rise when you are rested. It is personal, so the coach compares you only with yourself, once three of the last seven days have a reading.',
    rules: [
      { condition: 'At or above your average', effect: '+15' },
      { condition: 'Up to 10% below it', effect: '0' },
      { condition: 'More than 10% below it', effect: '−15' },
    ],
  },
  sleep: {
    title: 'Sleep',
    icon: 'moon',
    chart: { type: 'bars', getTone: getSleepTone },
    baselineName: 'Goal',
    formatValue: formatSleep,
    description: 'This is time asleep, not time in bed. Each night is shown on the day that you woke up.',
    rules: [
      { condition: '7 hours or more', effect: '+10' },
      { condition: '6 to 7 hours', effect: '0' },
      { condition: 'Under 6 hours', effect: '−15' },
    ],
  },
  'resting-hr': {
    title: 'Resting heart rate',
    icon: 'heart',
    chart: { type: 'line', minYSpan: 12 },
    baselineName: 'Baseline',
    formatValue: formatBpm,
    description:
      'A higher pulse than usual often follows hard training or a poor night. Your baseline is the middle value of the last 28 days, once three of them have a reading.',
    rules: [
      { condition: 'Less than 5 bpm above baseline', effect: '0' },
      { condition: 'Each full 5 bpm above it', effect: '−10' },
    ],
  },
  'vo2-max': {
    title: 'VO2 Max',
    icon: 'speedometer',
    chart: { type: 'line', minYSpan: 4 },
    baselineName: 'Reference',
    formatValue: formatVo2Max,
    description:
      "Your watch's estimate of your aerobic fitness. It doesn't change your readiness. It sets how long your workouts are, by 1% for each point.",
    rules: [
      { condition: '55 or higher', effect: '+10%' },
      { condition: '45', effect: '±0%' },
      { condition: '35 or lower', effect: '−10%' },
    ],
  },
  runs: {
    title: 'Runs',
    icon: 'footsteps',
    chart: { type: 'bars', getTone: () => 'accent' },
    baselineName: 'Average',
    formatValue: formatDistance,
    description: 'You get fitter between runs, not during them. Tempo runs and intervals count as hard.',
    rules: [
      { condition: 'Each run in the last 48 hours', effect: '−10' },
      { condition: 'Hard runs in any 7 days', effect: 'Max 2' },
      { condition: 'Long run beyond your recent longest', effect: 'Max 10%' },
      { condition: 'For 48 hours after a very long run', effect: 'Easy' },
    ],
  },
};
