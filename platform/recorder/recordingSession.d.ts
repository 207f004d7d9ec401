/** Configures the system's audio for recording. Rejects if a call is using it. */
export function acquireRecordingSession(): Promise<void>;
export function releaseRecordingSession(): Promise<void>;
