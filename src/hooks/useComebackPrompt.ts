export function useComebackPrompt(): void {}
