// Verifies generated items against the independent oracle, in every mode and difficulty.
// Usage: npm run sweep -- [level, topic or subtopic ids] [--seeds 200]
// With 200 seeds or more it also checks the variety of each subtopic.
import { parseArgs } from 'node:util';

import { sweepSubtopic } from '../test/exercises/sweep/sweepSubtopic';
import { selectSubtopics } from './selectSubtopics';

const MAX_PRINTED_FAULT_COUNT = 14;
const FAULT_KIND_LENGTH = 70;

const { values: options, positionals: ids } = parseArgs({
  allowPositionals: true,
  options: { seeds: { type: 'string', default: '200' } },
});

/** Groups faults whose descriptions start alike apart from their math, so that each kind prints once. */
function groupFaults(faults) {
  const groups = new Map();
  for (const fault of faults) {
    const words = fault.description.match(/[a-z]{3,}/gi) ?? [];
    const kind = fault.location === 'subtopic' ? fault.description : words.join(' ').slice(-FAULT_KIND_LENGTH);
    groups.set(kind, { ...(groups.get(kind) ?? fault), count: (groups.get(kind)?.count ?? 0) + 1 });
  }
  return [...groups.values()];
}

let totalItemCount = 0;
let totalFaultCount = 0;
for (const subtopic of selectSubtopics(ids)) {
  const { itemCount, faults } = sweepSubtopic(subtopic, Number(options.seeds));
  totalItemCount += itemCount;
  totalFaultCount += faults.length;
  console.log(`${subtopic.id}: ${itemCount} items, ${faults.length} faults`);
  for (const { count, location, description } of groupFaults(faults).slice(0, MAX_PRINTED_FAULT_COUNT)) {
    console.log(`  ${count}x ${location}: ${description}`);
  }
}
console.log(`${totalItemCount} items, ${totalFaultCount} faults`);
process.exitCode = totalFaultCount === 0 ? 0 : 1;
