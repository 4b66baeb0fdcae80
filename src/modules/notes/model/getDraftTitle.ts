import type { NoteDraft } from '@/domain/noteDraft';
import { normalizeLine } from '@/domain/validation';

export function getDraftTitle({ input }: NoteDraft): string {
  return normalizeLine(input.title) || 'Untitled';
}
