import { EVENT_TOPICS, MAX_WAIT_MS, TOPICS, type Topic } from '@/domain/run/announcementTopics';
import { describeEvent } from '@/domain/run/describeEvent';
import type { RunEvent } from '@/domain/run/runState';
import type { CueSpeaker } from '../audio/cueSpeaker';
import type { CoreServices } from '../core';
import { getHapticEvent } from './hapticEvents';

/** The events of one topic that occurred together. They are spoken as one utterance. */
interface Announcement {
  topic: Topic;
  events: RunEvent[];
  expiresAt: number;
}

export interface Announcer {
  /** Vibrates, and speaks unless the voice is off or muted. */
  announceEvents: (events: RunEvent[]) => void;
  /** Stops the current utterance and drops the waiting ones. */
  stopSpeech: () => void;
}

/**
 * Speaks one announcement at a time. A new one interrupts those of its own topic and of lower priority,
 * and otherwise waits until it expires. At most one waits per topic.
 */
export function createAnnouncer(
  { adapters: { clock }, settings, playHaptic }: CoreServices,
  cues: CueSpeaker,
  isMuted: () => boolean,
): Announcer {
  const waitingAnnouncements = new Map<Topic, Announcement>();
  let currentAnnouncement: Announcement | null = null;

  function speakAnnouncement(announcement: Announcement): void {
    const { units } = settings.getProfileSettings();
    const text = announcement.events.map((event) => describeEvent(event, units)).join('. ');
    currentAnnouncement = announcement;
    void cues.speakCue(text).then(() => {
      if (currentAnnouncement === announcement) speakNextAnnouncement();
    });
  }

  function speakNextAnnouncement(): void {
    currentAnnouncement = null;
    for (const topic of TOPICS) {
      const announcement = waitingAnnouncements.get(topic);
      waitingAnnouncements.delete(topic);
      if (announcement && clock.now() <= announcement.expiresAt) return speakAnnouncement(announcement);
    }
  }

  function submitAnnouncement(announcement: Announcement): void {
    const { topic } = announcement;
    if (currentAnnouncement && currentAnnouncement.topic !== topic) {
      if (TOPICS.indexOf(currentAnnouncement.topic) < TOPICS.indexOf(topic)) {
        waitingAnnouncements.set(topic, announcement);
        return;
      }
      waitingAnnouncements.set(currentAnnouncement.topic, currentAnnouncement);
    }
    speakAnnouncement(announcement);
  }

  function isSpoken(topic: Topic): boolean {
    const isVoiceOn = settings.getProfileSettings().voiceCues && !isMuted();
    return isVoiceOn && (topic !== 'split' || settings.getPreferences().spokenSplits);
  }

  return {
    announceEvents(events) {
      // Two patterns at once would blur into one.
      const hapticEvent = events.map(getHapticEvent).find((candidate) => candidate !== null);
      if (hapticEvent) playHaptic(hapticEvent);

      for (const topic of TOPICS) {
        const topicEvents = events.filter(({ type }) => EVENT_TOPICS[type] === topic);
        if (topicEvents.length === 0 || !isSpoken(topic)) continue;
        submitAnnouncement({ topic, events: topicEvents, expiresAt: clock.now() + MAX_WAIT_MS[topic] });
      }
    },

    stopSpeech() {
      waitingAnnouncements.clear();
      if (currentAnnouncement) void cues.stopCue();
      currentAnnouncement = null;
    },
  };
}
