import { InteractionManager } from 'react-native';

const TASK_DEADLINE_MS = 8;

/**
 * Without a deadline, react-native-web renders each `FlatList` batch in `requestIdleCallback`,
 * which Chromium can defer until the next input event. With one, it uses `setTimeout`.
 */
export function configureListScheduling(): void {
  InteractionManager.setDeadline(TASK_DEADLINE_MS);
}
