export interface Speech {
  /** Says `text` now, discarding whatever is being said or queued. */
  interruptWith(text: string): void;
  /** Says `text` after whatever is being said. */
  enqueueText(text: string): void;
  stopSpeaking(): void;
}
