export function startPhone(): void {}
