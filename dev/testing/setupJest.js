import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// expo-router/testing-library replaces Reanimated with this mock, which cannot present a sheet.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Metro loads this component's source; the worklets of its CommonJS build do not run.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

configure({ asyncUtilTimeout: 5000 });
