import type { AppServices } from '@/services/appServices';

export function registerBackgroundSync(services: AppServices): void {}
