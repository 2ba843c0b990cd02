import { hasClockMovedBack } from '@/domain/recording/fixFilter';
import { extendLiveTrace } from '@/domain/recording/liveTrace';
import { addHeartRates } from '@/domain/recording/traceHeartRates';
import type { Fix, TracePoint } from '@/domain/recording/types';
import { advanceRun, advanceTime } from '@/domain/run/advanceRun';
import { dropStaleCues } from '@/domain/run/announcementTopics';
import { createUpdate, type RunContext, type RunUpdate } from '@/domain/run/runState';
import {
  applyEnd,
  applyPause,
  applyResume,
  applyReverse,
  restoreRunState,
} from '@/domain/run/runTransitions';
import { summarizeRun } from '@/domain/run/summarizeRun';
import type { AudioServices } from '../audio';
import type { CoreServices } from '../core';
import type { HealthServices } from '../health';
import { createAnnouncer, type Announcer } from './announcer';
import type { GuidedRoute, RunChange, RunData } from './runData';
import { createTraceWriter, type TraceWriter } from './traceWriter';

/** Applies fixes and commands to one run, then speaks, stores and reports each change. */
export class RunSession {
  readonly announcer: Announcer;
  readonly writer: TraceWriter;
  private lastFixReceivedAt = 0;

  constructor(
    private readonly core: CoreServices,
    private readonly features: { audio: AudioServices; health: HealthServices },
    readonly data: RunData,
    private readonly onChange: (change: RunChange) => void,
  ) {
    this.announcer = createAnnouncer(core, features.audio.cues, () => data.state.isMuted);
    this.writer = createTraceWriter(core, data, (hasFailed) => this.handleWriteResult(hasFailed));
    if (data.state.status === 'ended') this.updateTotals();
  }

  handleFix(fix: Fix): void {
    const now = this.core.adapters.clock.now();
    if (hasClockMovedBack(this.data.state.filter, fix, now)) {
      void this.commitUpdate(createUpdate(restoreRunState(this.data.state, this.lastFixReceivedAt, now)));
    }
    this.lastFixReceivedAt = now;
    const context = this.createContext();
    const { state, events, points } = advanceRun(this.data.state, fix, context);
    if (state !== this.data.state) {
      const currentEvents = dropStaleCues(events, now - fix.timestamp);
      const timeUpdate = advanceTime(state, fix.timestamp, context);
      this.data.hasTrackingFailed = false;
      this.applyUpdate({ state: timeUpdate.state, events: currentEvents.concat(timeUpdate.events), points });
    }
    this.writer.writeIfDue(now);
  }

  /** Keeps the time-based rules and the writes going while no fix arrives. */
  handleTick(): void {
    const now = this.core.adapters.clock.now();
    this.applyUpdate(advanceTime(this.data.state, now, this.createContext()));
    this.writer.writeIfDue(now);
  }

  pauseRun(): Promise<void> {
    this.announcer.stopSpeech();
    return this.commitUpdate(applyPause(this.data.state, this.core.adapters.clock.now()));
  }

  resumeRun(): Promise<void> {
    return this.commitUpdate(applyResume(this.data.state, this.core.adapters.clock.now()));
  }

  endRun(): Promise<void> {
    this.announcer.stopSpeech();
    return this.commitUpdate(applyEnd(this.data.state, this.core.adapters.clock.now()));
  }

  reverseRun(reversedRoute: GuidedRoute): Promise<void> {
    const { data } = this;
    this.announcer.stopSpeech();
    data.guidedRoute = reversedRoute;
    data.run = { ...data.run, isReversed: !data.run.isReversed };
    return this.commitUpdate(applyReverse(data.state, reversedRoute.course));
  }

  setMuted(isMuted: boolean): void {
    if (isMuted) this.announcer.stopSpeech();
    this.applyUpdate(createUpdate({ ...this.data.state, isMuted }));
  }

  setTrackingFailed(hasFailed: boolean): void {
    this.data.hasTrackingFailed = hasFailed;
    this.onChange('status');
  }

  showBatteryWarning(level: number): void {
    this.data.lowBatteryLevel = level;
    const state = { ...this.data.state, hasWarnedOfBattery: true };
    void this.commitUpdate(createUpdate(state, [{ type: 'battery_low', level }]));
  }

  dismissBatteryWarning(): void {
    this.data.lowBatteryLevel = null;
    this.onChange('status');
  }

  /** Adds the step count to an ended run and, when no sensor supplied one, the health store's heart rate. */
  async addHealthData(): Promise<void> {
    const { data } = this;
    const { startedAt, endedAt, avgHr } = data.run;
    if (endedAt === null) return;
    const [stepCount, readings] = await Promise.all([
      this.core.adapters.pedometer.getStepCount(startedAt, endedAt),
      avgHr === null ? this.features.health.readHeartRates(startedAt, endedAt) : [],
    ]);
    data.run = { ...data.run, stepCount };
    if (readings.length > 0) {
      data.trace = addHeartRates(data.trace, readings);
      this.updateTotals();
    }
    this.onChange('status');
  }

  private createContext(): RunContext {
    const { gpsMode, units } = this.core.settings.getProfileSettings();
    const { guidedRoute, run } = this.data;
    const heartRateBpm = this.features.health.sensor.getHeartRate();
    return { course: guidedRoute?.course ?? null, workout: run.workout, gpsMode, units, heartRateBpm };
  }

  private applyUpdate({ state, events, points }: RunUpdate): void {
    const { status, signal } = this.data.state;
    this.data.state = state;
    for (const point of points) this.appendPoint(point);
    if (state.status === 'ended') this.updateTotals();
    if (events.length > 0) this.announcer.announceEvents(events);
    this.onChange(
      events.length === 0 && state.status === status && state.signal === signal ? 'movement' : 'status',
    );
  }

  private async commitUpdate(update: RunUpdate): Promise<void> {
    if (update.state === this.data.state) return;
    this.applyUpdate(update);
    await this.writer.writeNow();
  }

  private appendPoint(point: TracePoint): void {
    const { trace, state, liveTrace } = this.data;
    const startsSegment = trace.length < state.recorder.segmentCount;
    if (startsSegment) trace.push([]);
    trace[trace.length - 1].push(point);
    this.data.liveTrace = extendLiveTrace(liveTrace, point, startsSegment);
  }

  private updateTotals(): void {
    const { run, state, trace, guidedRoute } = this.data;
    this.data.run = summarizeRun(run, state, trace, guidedRoute?.course ?? null);
  }

  private handleWriteResult(hasFailed: boolean): void {
    if (hasFailed === this.data.hasWriteFailed) return;
    this.data.hasWriteFailed = hasFailed;
    if (hasFailed) this.announcer.announceEvents([{ type: 'write_failed' }]);
    this.onChange('status');
  }
}
