/** How long a count, a tapped arrival or a skip can be undone. */
export const UNDO_WINDOW_MS = 5_000;
