// Every test starts on a Tuesday morning, and time passes only when the test advances it.
const START_TIME = new Date('2027-01-12T09:41:00Z');

jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

beforeEach(() => {
  jest.setSystemTime(START_TIME);
});
