import { formatDuration } from '@/lib/duration';

export function formatTargetStatus(loggedMinutes: number, targetMinutes: number): string {
  if (targetMinutes === 0) {
    return 'Set a weekly target';
  }
  if (loggedMinutes === targetMinutes) {
    return 'Target reached';
  }
  return loggedMinutes > targetMinutes
    ? `+${formatDuration(loggedMinutes - targetMinutes)} over target`
    : `${formatDuration(targetMinutes - loggedMinutes)} remaining`;
}
