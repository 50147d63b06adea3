import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Jest has no layout, so FlashList is given a phone-sized viewport and rows of 64 pt.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// The library's own mock renders a sheet's content whether or not it is presented.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal: require('./FakeBottomSheetModal').FakeBottomSheetModal,
}));

// These two animate by setting state on every frame, outside `act`.
jest.mock('react-native-modal', () => props => (props.isVisible ? props.children : null));
jest.mock('react-native-countdown-circle-timer', () => ({ CountdownCircleTimer: () => null }));

// A toast that is queued or shown during unmounting would start a hide timer that outlives the test file.
jest.mock('react-native-notifier', () => {
  const { Notifier, NotifierWrapper } = jest.requireActual('react-native-notifier');
  const showNotification = params => Notifier.showNotification({ ...params, duration: 0 });
  return { NotifierWrapper, Notifier: { showNotification, hideNotification: () => Notifier.hideNotification() } };
});

require('react-native-reanimated').setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// The automatic cleanup yields to the event loop first, where a library's timer can set state outside `act`.
afterEach(cleanupAsync);

// The query cache's garbage-collection timers would keep Jest's process alive for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});
