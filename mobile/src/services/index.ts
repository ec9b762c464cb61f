import { createRequiredContext } from '@/lib/createRequiredContext';

import type { Services } from './types';

export type { Services };
export const [ServicesProvider, useServices] = createRequiredContext<Services>('services');
