import { renderHook } from '@testing-library/react-native';
import { advanceTime } from '../../../dev/testing/time';
import { useMarkerCoordinate } from '../useMarkerCoordinate';

function moveMarker(transitionMs?: number) {
  const { result, rerender } = renderHook(useMarkerCoordinate, {
    initialProps: { coordinate: { lat: 45, lon: 5 }, transitionMs },
  });
  rerender({ coordinate: { lat: 46, lon: 7 }, transitionMs });
  return result;
}

it.each([
  [500, { lat: 45.5, lon: 6 }],
  [5000, { lat: 46, lon: 7 }],
])('is, %i ms into a transition of 1 s, at %j', async (elapsedMs, expected) => {
  const result = moveMarker(1000);

  await advanceTime(elapsedMs);

  expect(result.current).toEqual(expected);
});

it('moves at once without transitionMs', () => {
  expect(moveMarker().current).toEqual({ lat: 46, lon: 7 });
});
