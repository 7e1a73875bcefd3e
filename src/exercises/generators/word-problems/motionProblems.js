import { createGroup, createLinearTerms, createTerm } from '../../steps/terms';
import { createFactStep, createFraction, formatMath, getGcd, isInteger } from '../../toolkit';
import {
  createModelStatement,
  createResultStatement,
  createVariableTerm,
  createWordProblem,
} from './createWordProblem';

const MINUTES_PER_HOUR = 60;
const MINUTE_COUNTS = [15, 20, 30, 40, 45];

// The plausible speeds of each kind of traveler, in km/h.
const SPEEDS = {
  walking: [3, 4, 5, 6],
  running: [8, 9, 10, 12, 15],
  cycling: [12, 14, 15, 16, 18, 20, 24],
  boat: [6, 8, 9, 10, 12, 15, 16, 18],
  road: [40, 45, 48, 50, 60, 72, 75, 80, 90],
};

/** Draws one of situations, which are keys of SPEEDS, and two different speeds for it. */
function drawSpeeds(random, situations) {
  const situation = random.drawMember(situations);
  const [speed, otherSpeed] = random.shuffle(SPEEDS[situation]);
  return { situation, speed, slow: Math.min(speed, otherSpeed), fast: Math.max(speed, otherSpeed) };
}

const createMotionProblem = (definition) => createWordProblem({ allowsFractions: true, ...definition });

/** Returns minutes as a Fraction of hours, and the step that converts it. */
function convertMinutes(minutes, makesMistake) {
  const exactHours = createFraction(minutes, MINUTES_PER_HOUR);
  const dividesByHundred = makesMistake('divideByHundred', { minutes, hours: exactHours });
  const hours = dividesByHundred ? createFraction(minutes, 100) : exactHours;
  const math = formatMath`${minutes}/${MINUTES_PER_HOUR} = ${dividesByHundred ? Number(hours) : hours}`;
  return { hours, conversionStep: createFactStep('convertMinutes', math) };
}

function drawTime(random) {
  const { situation, speed } = drawSpeeds(random, ['walking', 'cycling', 'boat']);
  const distance = speed * random.drawExcluding(2, 6, [speed]);
  return createMotionProblem({
    structure: 'findTime',
    situation,
    values: { distance, speed },
    isDetailed: true,
    createModel: () => ({
      equation: [[createVariableTerm(speed)], [createTerm(distance)]],
      flawedEquations: {
        swapSpeedAndDistance: [[createVariableTerm(distance)], [createTerm(speed)]],
        multiplyByDistance: [[createVariableTerm()], [createGroup(speed, [createTerm(distance)])]],
        addSpeedAndTime: [[createTerm(speed), createVariableTerm()], [createTerm(distance)]],
      },
    }),
  });
}

function drawSpeed(random) {
  const { situation, speed } = drawSpeeds(random, ['running', 'cycling', 'road']);
  const minutes = random.drawMember(MINUTE_COUNTS);
  const distance = (speed * minutes) / MINUTES_PER_HOUR;
  if (!isInteger(distance)) return null;

  function createModel(makesMistake) {
    const { hours, conversionStep } = convertMinutes(minutes, makesMistake);
    const right = [createTerm(distance)];
    return {
      conversionStep,
      equation: [[createVariableTerm(hours)], right],
      flawedEquations: {
        useMinutesAsHours: [[createVariableTerm(minutes)], right],
        multiplyByTime: [[createVariableTerm()], [createGroup(hours, right)]],
        swapTimeAndDistance: [[createVariableTerm(distance)], [createTerm(minutes)]],
      },
      textValues: { hours },
    };
  }

  return createMotionProblem({ structure: 'findSpeed', situation, values: { distance, minutes }, createModel });
}

function drawMeeting(random) {
  const { situation, slow, fast } = drawSpeeds(random, ['walking', 'cycling', 'road']);
  const distance = (slow + fast) * random.drawInteger(2, 4);
  const right = [createTerm(distance)];
  return createMotionProblem({
    structure: 'meeting',
    situation,
    values: { distance, slow, fast },
    createModel: () => ({
      equation: [[createVariableTerm(slow), createVariableTerm(fast)], right],
      flawedEquations: {
        subtractSpeeds: [[createVariableTerm(fast), createVariableTerm(-slow)], right],
        moveOneTraveler: [[createVariableTerm(fast)], right],
        averageSpeeds: [[createVariableTerm((slow + fast) / 2)], right],
      },
    }),
  });
}

function drawRoundTrip(random) {
  const { situation, slow, fast } = drawSpeeds(random, ['walking', 'boat', 'cycling']);
  const totalHours = (slow + fast) / getGcd(slow, fast);
  if (totalHours > 9) return null;
  const outboundDistance = [createVariableTerm(slow)];
  const returnTime = [createTerm(totalHours), createVariableTerm(-1)];
  return createMotionProblem({
    structure: 'roundTrip',
    situation,
    values: { slow, fast, totalHours },
    createModel: () => ({
      equation: [outboundDistance, [createGroup(fast, returnTime)]],
      flawedEquations: {
        assumeEqualTimes: [[createVariableTerm()], returnTime],
        useTotalTimeForReturn: [outboundDistance, [createGroup(fast, [createTerm(totalHours)])]],
        swapSpeeds: [[createVariableTerm(fast)], [createGroup(slow, returnTime)]],
      },
      askedQuantity: [slow, 0],
      otherQuantity: [2 * slow, 0],
    }),
  });
}

function drawCatchUp(random) {
  const { situation, slow, fast } = drawSpeeds(random, ['road', 'cycling', 'boat']);
  const isWorkable = (minutes) => {
    const lead = (slow * minutes) / MINUTES_PER_HOUR;
    const catchUpHours = lead / (fast - slow);
    return isInteger(lead) && isInteger(12 * catchUpHours) && catchUpHours <= 4 && fast !== 2 * slow;
  };
  const minutes = random.shuffle(MINUTE_COUNTS).find(isWorkable);
  if (!minutes) return null;

  function createModel(makesMistake) {
    const { hours, conversionStep } = convertMinutes(minutes, makesMistake);
    const [laterDistance, longerTime] = [[createVariableTerm(fast)], createLinearTerms(1, hours)];
    return {
      conversionStep,
      equation: [laterDistance, [createGroup(slow, longerTime)]],
      flawedEquations: {
        useMinutesAsHours: [laterDistance, [createGroup(slow, createLinearTerms(1, minutes))]],
        giveHeadStartToLater: [[createGroup(fast, longerTime)], [createVariableTerm(slow)]],
        stopFirstTraveler: [laterDistance, [createGroup(slow, [createTerm(hours)])]],
      },
      otherQuantity: [1, hours],
      textValues: { hours },
    };
  }

  const values = { slow, fast, minutes };
  return createMotionProblem({ structure: 'catchUp', situation, values, allowsNegatives: true, createModel });
}

export default {
  variables: [],

  problems: [drawTime, drawSpeed, drawMeeting, drawRoundTrip, drawCatchUp],

  statements: {
    minutesToHours(random, isTrue) {
      const minutes = random.drawMember([6, 12, 15, 24, 30, 36, 45]);
      const result = { value: minutes / MINUTES_PER_HOUR, flawedValue: minutes / 100, definition: `60x = ${minutes}` };
      return createResultStatement(isTrue, result, { minutes });
    },
    approaching(random, isTrue) {
      const { slow, fast } = drawSpeeds(random, ['cycling']);
      const result = { value: fast + slow, flawedValue: fast - slow, definition: `x - ${slow} = ${fast}` };
      return createResultStatement(isTrue, result, { slow, fast });
    },
    sameDirection(random, isTrue) {
      const { slow, fast } = drawSpeeds(random, ['road']);
      const result = { value: fast - slow, flawedValue: fast + slow, definition: `x + ${slow} = ${fast}` };
      return createResultStatement(isTrue, result, { slow, fast });
    },
    headStart(random, isTrue) {
      const { slow, fast } = drawSpeeds(random, ['road']);
      return createModelStatement(isTrue, `${fast}x = ${slow}(x + 1)`, `${fast}(x + 1) = ${slow}x`, { slow, fast });
    },
    averageSpeed(random, isTrue) {
      const slow = 6 * random.drawInteger(1, 3);
      const [fast, distance] = [2 * slow, 2 * slow];
      const definition = `x(${distance}/${slow} + ${distance}/${fast}) = ${2 * distance}`;
      const result = { value: (2 * distance) / 3, flawedValue: (slow + fast) / 2, definition };
      return createResultStatement(isTrue, result, { slow, fast, distance, totalDistance: 2 * distance });
    },
  },

  concepts: ['meaningOfSpeed', 'catchUpCondition', 'meetingCondition', 'doubleSpeed', 'matchingUnits'],
};
