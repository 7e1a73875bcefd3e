import { act, screen } from '@testing-library/react-native';

import * as optionList from '../../../src/components/exercise/OptionList';
import { tapControl } from '../../acceptance/support/renderApp';
import { getCurrentItem, getGeneratedItems, selectChoice } from '../../acceptance/support/session';
import { advanceClock, answerTimedItems, startTimedRun } from '../../acceptance/support/timedRun';
import { readStoredRecord } from '../../fakes';

const setAppActive = ({ appState }, isActive) => act(async () => appState.setActive(isActive));
const getStoredAttempts = ({ storage }) => Object.values(readStoredRecord(storage, 'attempts') ?? {}).flat();
const queryTimer = (seconds) => screen.queryByRole('timer', { name: `${seconds} seconds left` });

describe('answering', () => {
  test('one tap answers, and the next item follows', async () => {
    const services = await startTimedRun();
    await answerTimedItems(services, '+-');

    expect(screen.getByText('1 correct')).toBeOnTheScreen();
    expect(getGeneratedItems()).toHaveLength(3);
  });

  test('a wrong answer shows the correct option', async () => {
    const services = await startTimedRun();
    await advanceClock(services, 1000);
    const { correctOptionIndex } = getCurrentItem();
    selectChoice((correctOptionIndex + 1) % 4);
    await advanceClock(services, 0);

    expect(screen.getAllByRole('radio')[correctOptionIndex]).toHaveAccessibleName(/Correct answer$/);
  });

  test('a double tap records one attempt and skips no item', async () => {
    const services = await startTimedRun();
    await advanceClock(services, 1000);
    const { correctOptionIndex } = getCurrentItem();
    selectChoice(correctOptionIndex);
    await advanceClock(services, 150);
    selectChoice(correctOptionIndex);
    await advanceClock(services, 2000);

    expect(getStoredAttempts(services)).toHaveLength(1);
    expect(getGeneratedItems()).toHaveLength(2);
  });

  test('an answer in the last millisecond counts', async () => {
    const services = await startTimedRun();
    await advanceClock(services, 89_999);
    selectChoice(getCurrentItem().correctOptionIndex);
    await advanceClock(services, 1);

    expect(screen.getByText('1 correct of 1 answered')).toBeOnTheScreen();
  });

  test('an answer after expiry is ignored, even before the expiry timer runs', async () => {
    const services = await startTimedRun();
    services.clock.setTime(services.clock.now() + 90_000);
    selectChoice(getCurrentItem().correctOptionIndex);
    await advanceClock(services, 0);

    expect(screen.getByText('No answers this time, so this run wasn’t saved.')).toBeOnTheScreen();
    expect(getStoredAttempts(services)).toEqual([]);
  });
});

describe('the countdown', () => {
  test('follows the clock when ticks are missed', async () => {
    const services = await startTimedRun();
    services.clock.setTime(services.clock.now() + 38_000);
    await advanceClock(services, 0);

    expect(screen.getByText('0:52')).toBeOnTheScreen();
  });

  test('does not re-render the item', async () => {
    const renderOptionList = jest.spyOn(optionList, 'default');
    const services = await startTimedRun();
    const renderCount = renderOptionList.mock.calls.length;
    await advanceClock(services, 5000);

    expect(queryTimer(85)).toBeOnTheScreen();
    expect(renderCount).toBeGreaterThan(0);
    expect(renderOptionList).toHaveBeenCalledTimes(renderCount);
  });
});

describe('pausing', () => {
  test('a return from the background shows the paused screen without the item', async () => {
    const services = await startTimedRun();
    await setAppActive(services, false);
    await setAppActive(services, true);

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  test('time in the background does not count', async () => {
    const services = await startTimedRun();
    await advanceClock(services, 30_000);
    await setAppActive(services, false);
    await advanceClock(services, 600_000);
    await setAppActive(services, true);
    await tapControl('Resume');
    await advanceClock(services, 10_000);

    expect(queryTimer(50)).toBeOnTheScreen();
  });

  test('resuming returns to the same item', async () => {
    await startTimedRun();
    await tapControl('Pause');
    await tapControl('Resume');

    expect(screen.getAllByRole('radio')).toHaveLength(4);
    expect(getGeneratedItems()).toHaveLength(1);
  });

  test('the screen is kept awake only while the clock runs', async () => {
    const services = await startTimedRun();
    const { isActive } = services.keepAwake;
    const states = { running: isActive() };
    await tapControl('Pause');
    states.paused = isActive();
    await tapControl('Resume');
    states.resumed = isActive();
    await advanceClock(services, 90_000);
    states.finished = isActive();

    expect(states).toEqual({ running: true, paused: false, resumed: true, finished: false });
  });
});

describe('leaving', () => {
  test('the clock stops while the confirmation is open', async () => {
    const services = await startTimedRun();
    await tapControl('Leave run');
    await advanceClock(services, 120_000);
    await tapControl('Keep going');

    expect(queryTimer(90)).toBeOnTheScreen();
  });

  test('keeps the attempts and records no best', async () => {
    const services = await startTimedRun();
    await answerTimedItems(services, '++');
    await tapControl('Leave run');
    await tapControl('Leave');
    await advanceClock(services, 90_000);

    expect(getStoredAttempts(services)).toHaveLength(2);
    expect(readStoredRecord(services.storage, 'timedBests')).toBeUndefined();
  });
});
