const { default: Sequencer } = require('@jest/test-sequencer');

const isSweep = (test) => test.path.endsWith('sweep.test.js');

/** Without cached timings Jest starts the largest files first, which leaves the short but slow sweep to run alone. */
module.exports = class SweepFirstSequencer extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => isSweep(second) - isSweep(first));
  }
};
