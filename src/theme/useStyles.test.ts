import { renderHook } from '@testing-library/react-native';
import { useStyles } from './useStyles';

test('components with the same theme share one call of the style factory', () => {
  const createStyles = jest.fn(() => ({}));

  renderHook(() => useStyles(createStyles));
  renderHook(() => useStyles(createStyles));

  expect(createStyles).toHaveBeenCalledTimes(1);
});
