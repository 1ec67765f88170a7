import { dateOf } from '@nightjar/domain/time/zone';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';

/** Today's date where the company is. */
export const useToday = () => dateOf(useNow(), useSession().company.timeZone);
