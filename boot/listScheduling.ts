/** A phone's lists already schedule their batches with timers. */
export function configureListScheduling(): void {}
