/** A plot, or a certificate that has none. The lowest key comes first. */
export type Match = {key: number; id: number; isUnresolved: boolean};

const compare = (one: Match, other: Match) =>
  one.key - other.key ||
  Number(one.isUnresolved) - Number(other.isUnresolved) ||
  one.id - other.id;

/** The best `size` matches so far, in order. */
export const createShortlist = (size: number) => {
  const matches: Match[] = [];
  return {
    size,
    matches,
    /** Nothing with a higher key can enter. */
    worstKey: () => matches[size - 1]?.key ?? Infinity,
    admits: (match: Match) => {
      const worst = matches[size - 1];
      return !worst || compare(match, worst) < 0;
    },
    add: (match: Match) => {
      let [low, high] = [0, matches.length];
      while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (compare(matches[middle]!, match) < 0) {
          low = middle + 1;
        } else {
          high = middle;
        }
      }
      matches.splice(low, 0, match);
      if (matches.length > size) {
        matches.pop();
      }
    },
  };
};

export type Shortlist = ReturnType<typeof createShortlist>;
