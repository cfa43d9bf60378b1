import type { Services } from '@/services/Services';

/** The services that the stores depend on. */
export type StoreServices = Pick<Services, 'storage' | 'clock' | 'system'>;
