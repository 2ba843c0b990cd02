import type { Speech } from '@/ports/audio';

export class FakeSpeech implements Speech {
  readonly spokenTexts: string[] = [];
  /** `manual` keeps an utterance pending until `finishUtterance` or `stop` is called. */
  behavior: 'immediate' | 'manual' | 'failing' = 'immediate';
  private resolveUtterance: (() => void) | null = null;

  async speak(text: string) {
    this.spokenTexts.push(text);
    if (this.behavior === 'failing') throw new Error('Speech engine failed');
    if (this.behavior === 'manual') await new Promise<void>((resolve) => (this.resolveUtterance = resolve));
  }

  async stop() {
    this.finishUtterance();
  }

  finishUtterance() {
    this.resolveUtterance?.();
    this.resolveUtterance = null;
  }
}
