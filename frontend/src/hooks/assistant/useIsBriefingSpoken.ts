import { z } from 'zod';
import { useDraft } from '../common/useDraft';

const preferenceSchema = z.boolean();

/** Whether waking the assistant reads the briefing aloud on this device. On by default. */
export function useIsBriefingSpoken(): [boolean, (isSpoken: boolean) => void] {
  const [isSpoken = true, setIsSpoken] = useDraft('assistant.isBriefingSpoken', preferenceSchema);
  return [isSpoken, setIsSpoken];
}
