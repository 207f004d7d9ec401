import { useState } from 'react';

import { parseMinutes, PRESET_MINUTES } from '@/rules/sleepTimer';
import type { TimerChoice } from '@/types/sleepTimer';

import { useApp } from './useApp';

interface Fields extends TimerChoice {
  /** What is typed under Custom, or null while a preset is chosen. */
  typedMinutes: string | null;
}

export interface TimerForm extends Fields {
  /** Null while the typed minutes are not a number that a timer can have. */
  choice: TimerChoice | null;
  change(fields: Partial<Fields>): void;
}

/** The Sleep Timer sheet's fields, beginning at the last choice. */
export function useTimerForm(): TimerForm {
  const { timerChoice } = useApp().stores;
  const [fields, setFields] = useState<Fields>(() => {
    const last = timerChoice.getState();
    return {
      ...last,
      typedMinutes: PRESET_MINUTES.includes(last.minutes) ? null : String(last.minutes),
    };
  });
  const { mode, time, typedMinutes } = fields;
  const isTyped = mode === 'duration' && typedMinutes !== null;
  const minutes = isTyped ? parseMinutes(typedMinutes) : fields.minutes;

  return {
    ...fields,
    choice: minutes === null ? null : { mode, minutes, time },
    change: (changed) => setFields({ ...fields, ...changed }),
  };
}
