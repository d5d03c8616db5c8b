import type {ListingFacts} from '@lopin/domain/listing';
import {workerAtlas} from '../../atlas/reader';
import {gatherProspects} from './gather';
import {rank} from './rank';

type Input = {communeCodes: string[]; facts: ListingFacts};

export default ({communeCodes, facts}: Input) =>
  rank(
    facts,
    communeCodes.flatMap(code =>
      gatherProspects(workerAtlas().db, code, facts),
    ),
  );
