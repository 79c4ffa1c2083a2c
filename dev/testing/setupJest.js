import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// expo-router/testing-library replaces Reanimated with this mock, which cannot present a sheet.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

configure({ asyncUtilTimeout: 5000 });
