import {tryAgainLater} from '../http/ApiError';
import {PRIORITIES, type Loadable, type Priority} from './parts';

/**
 * For each part, hence each source, apart: a slow source fills only its own
 * places, and no other work can take those of taps.
 */
const RUNNING_AT_ONCE: Record<Priority, number> = {
  tap: 6,
  area: 2,
  background: 1,
};
const MAX_IN_A_LANE = 200;

type Entry = {part: Loadable; priority: Priority; start: (() => void) | null};

/** Gives loads their turn, in order of arrival within each part and priority. */
export const createLoadQueue = () => {
  const entries = new Map<string, Entry>();

  const laneOf = (part: Loadable, priority: Priority) =>
    [...entries.values()].filter(
      entry => entry.part === part && entry.priority === priority,
    );

  const advance = (part: Loadable) => {
    for (const priority of PRIORITIES) {
      const lane = laneOf(part, priority);
      const waiting = lane.filter(({start}) => start);
      const room = RUNNING_AT_ONCE[priority] - (lane.length - waiting.length);
      for (const entry of waiting.slice(0, Math.max(0, room))) {
        entry.start?.();
        entry.start = null;
      }
    }
  };

  return {
    add: async <Value>(
      key: string,
      part: Loadable,
      priority: Priority,
      work: () => Promise<Value>,
    ): Promise<Value> => {
      if (laneOf(part, priority).length >= MAX_IN_A_LANE) {
        throw tryAgainLater('busy', 'Too many municipalities are loading.');
      }
      await new Promise<void>(start => {
        entries.set(key, {part, priority, start});
        advance(part);
      });
      try {
        return await work();
      } finally {
        entries.delete(key);
        advance(part);
      }
    },

    /** Moves a load that still waits to another lane. */
    move: (key: string, priority: Priority) => {
      const entry = entries.get(key);
      if (entry?.start) {
        entry.priority = priority;
        advance(entry.part);
      }
    },
  };
};
