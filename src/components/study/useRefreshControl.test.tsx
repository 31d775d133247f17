import { act, renderHook } from '@testing-library/react-native';

import { useRefreshControl } from '@/components/study/useRefreshControl';

function pullToRefresh() {
  const refresh = { isPending: false, mutate: jest.fn() };
  const { result } = renderHook(() => useRefreshControl(refresh));
  act(() => result.current.props.onRefresh());
  return { result, settleRefresh: refresh.mutate.mock.lastCall[1].onSettled };
}

test('the spinner stays from the pull on, before the request reports as pending', () => {
  const { result } = pullToRefresh();

  expect(result.current.props.refreshing).toBe(true);
});

test('the spinner retracts when the request settles', () => {
  const { result, settleRefresh } = pullToRefresh();

  act(settleRefresh);

  expect(result.current.props.refreshing).toBe(false);
});
