require('react-native-reanimated').setUpTests();

// Its first import installs the fake timers again at the real time, which would date any scenario
// that a test or story builds at module level.
const startTime = Date.now();
require('@testing-library/react-native');
jest.setSystemTime(startTime);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
