import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const pendingMessages: string[] = [];

function flushMessages(): void {
  AccessibilityInfo.announceForAccessibility(pendingMessages.splice(0).join('\n'));
}

/** Joins the messages of one commit, because a VoiceOver announcement interrupts the one before. */
function enqueueMessage(message: string): void {
  if (pendingMessages.length === 0) void Promise.resolve().then(flushMessages);
  pendingMessages.push(message);
}

/** Announces `message` to the screen reader whenever it changes to a non-null value. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) enqueueMessage(message);
  }, [message]);
}
