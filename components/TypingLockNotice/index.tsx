import { Notice } from '@/components/Notice';

export function TypingLockNotice() {
  return (
    <Notice tone="neutral" icon="keyboard-off-outline" title="Typing is locked while moving" />
  );
}
