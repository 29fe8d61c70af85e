import { createRequiredContext } from '@/contexts/create-required-context';
import type { Services } from '@/services/types';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
