import { act, renderHook } from '@testing-library/react-native';
import { useVisibleRows } from './useVisibleRows';

function checkRowDuringTouch() {
  const { result, rerender } = renderHook(rows => useVisibleRows(rows, true), {
    initialProps: [{ id: 'milk', checked: false }],
  });
  act(() => result.current.touchHandlers.onTouchStart());
  rerender([{ id: 'milk', checked: true }]);
  return result;
}

beforeEach(() => jest.useFakeTimers());

it('keeps a checked row while the list is touched', () => {
  const result = checkRowDuringTouch();

  act(() => jest.advanceTimersByTime(10_000));

  expect(result.current.visibleRows).toHaveLength(1);
});

it('hides it shortly after the touch ends', () => {
  const result = checkRowDuringTouch();

  act(() => result.current.touchHandlers.onTouchEnd());
  act(() => jest.advanceTimersByTime(1200));

  expect(result.current.visibleRows).toEqual([]);
});
