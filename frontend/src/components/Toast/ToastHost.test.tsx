import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { ToastHost } from './ToastHost';

it('shows a toast without fading when the system reduces motion', async () => {
  jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockResolvedValue(true);

  render(<ToastHost />);
  await act(() => Promise.resolve());

  expect(screen.UNSAFE_getByType(Toast).props).toMatchObject({
    animationConfig: { duration: 0 },
  });
});
