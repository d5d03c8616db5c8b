export const buildRoads = async (
  _osmFiles: string[],
  _stateDir: string,
): Promise<void> => {};
