export function useSkinScanRecovery(): void {}
