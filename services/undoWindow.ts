import { UNDO_WINDOW_MS } from '@/constants/timing';

/** Holds the latest undoable action until it is taken, replaced or `UNDO_WINDOW_MS` old. */
export function createUndoWindow<Action>(onChange: (action: Action | null) => void) {
  let current: Action | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function takeAction(): Action | null {
    const action = current;
    clearTimeout(timer);
    current = null;
    if (action) onChange(null);
    return action;
  }

  return {
    takeAction,
    offerAction(action: Action) {
      clearTimeout(timer);
      timer = setTimeout(takeAction, UNDO_WINDOW_MS);
      current = action;
      onChange(action);
    },
  };
}
