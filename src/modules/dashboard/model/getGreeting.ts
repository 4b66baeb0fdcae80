import type { ClockTime } from '@/lib/clockTime';

export function getGreeting(time: ClockTime): string {
  if (time < '05:00' || time >= '18:00') {
    return 'Good evening';
  }
  return time < '12:00' ? 'Good morning' : 'Good afternoon';
}
