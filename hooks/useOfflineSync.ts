export function useOfflineSync(): void {}
