import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TREND_DAY_COUNT, type Trend, type TrendInput } from '@/domain/coach/trends';
import { useTodayKey } from '@/hooks/coach/useTodayKey';
import { useTrend } from '@/hooks/coach/useTrend';
import { useHealthAccess } from '@/hooks/health/useHealthAccess';
import { useUnits } from '@/hooks/useSettings';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Stat, StatCard } from '../ui/Stat';
import { TrendCard } from './TrendCard';
import { TREND_STYLES } from './trendStyles';

function TrendValues({ input, trend }: { input: TrendInput; trend: Trend }): ReactNode {
  const units = useUnits();
  const { title, chart, baselineName, formatValue, description, rules } = TREND_STYLES[input];
  const values = trend.values.map(({ value }) => value);
  return (
    <>
      <TrendCard
        label={`${title} by day`}
        trend={trend}
        chart={chart}
        baselineName={baselineName}
        formatValue={(value) => formatValue(value, units)}
      />
      <StatCard>
        <Stat label="Low" value={formatValue(Math.min(...values), units)} />
        <Stat label="High" value={formatValue(Math.max(...values), units)} />
        <Stat label="Days" value={String(values.length)} />
      </StatCard>
      <Section title="How it counts">
        <RowGroup>
          {rules.map(({ condition, effect }) => (
            <ListRow
              key={condition}
              label={condition}
              trailing={<AppText variant="numberSmall">{effect}</AppText>}
            />
          ))}
        </RowGroup>
        <AppText tone="secondary" className="px-1">
          {description}
        </AppText>
      </Section>
    </>
  );
}

function EmptyTrend({ input }: { input: TrendInput }): ReactNode {
  const { description, actionLabel, resolveAccess, isResolving } = useHealthAccess();
  const { icon } = TREND_STYLES[input];
  if (input === 'runs') {
    return (
      <EmptyState
        icon={icon}
        title="No recent runs"
        message="Each run that you save appears here and shapes your next plan."
      >
        <Button label="See today's plan" onPress={() => router.dismissTo('/coach')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={icon}
      title="No recent readings"
      message={`A watch or fitness band records this. ${description}`}
    >
      {actionLabel !== null && <Button label={actionLabel} isLoading={isResolving} onPress={resolveAccess} />}
    </EmptyState>
  );
}

export function InputTrend({ input }: { input: TrendInput }): ReactNode {
  const trendQuery = useTrend(input, useTodayKey());
  return (
    <>
      <Header overline={`Last ${TREND_DAY_COUNT} days`} title={TREND_STYLES[input].title} />
      <QueryState query={trendQuery} errorTitle="Couldn't load this trend" skeletonHeights={[270, 76, 140]}>
        {(trend) =>
          trend.values.length > 0 ? <TrendValues input={input} trend={trend} /> : <EmptyTrend input={input} />
        }
      </QueryState>
    </>
  );
}
