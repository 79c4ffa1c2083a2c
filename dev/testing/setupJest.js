import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// expo-router/testing-library replaces Reanimated with this mock, which cannot present a sheet.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Metro loads this component's source; the worklets of its CommonJS build do not run.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The test renderer has no native views, and a sheet warns when its scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

configure({ asyncUtilTimeout: 5000 });

// Jest raises Node's limit to 100. React captures a stack for each element, and jest-expo reads
// the file of each frame whenever a library asks for a native view.
Error.stackTraceLimit = 10;
