import PQueue from 'p-queue';
import {tryAgainLater} from '../http/ApiError';

const MAX_WAITING_TILES = 2000;

/**
 * Tiles wait here rather than in the worker pool, so that a search never queues
 * behind a screenful of them, and those that a map has panned past are not drawn.
 */
export const createDrawingQueue = (threads: number) => {
  const turns = new PQueue({concurrency: threads + 1});
  return async (draw: () => Promise<Uint8Array>, wanted: AbortSignal) => {
    if (turns.size >= MAX_WAITING_TILES) {
      throw tryAgainLater('busy', 'Too many tiles are being drawn.', 1);
    }
    return Buffer.from(
      await turns.add(() => {
        wanted.throwIfAborted();
        return draw();
      }),
    );
  };
};

export type DrawingQueue = ReturnType<typeof createDrawingQueue>;
