import { act, render } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ScanScreen } from '@/components/kit/scan/ScanScreen';

const mockScreen = { report: (_text: string) => {}, focus: () => {} };

jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useLocalSearchParams: () => ({}),
  useFocusEffect(onFocus) {
    mockScreen.focus = onFocus;
    jest.requireActual('react').useEffect(onFocus, [onFocus]);
  },
}));
jest.mock('@/components/ui/Screen', () => ({ Screen: ({ children }) => children }));
jest.mock('@/components/kit/scan/findUnit', () => ({ findUnit: async (text) => `unit-${text}` }));
jest.mock('@/components/kit/scan/ScanCamera', () => ({
  ScanCamera({ onCode }) {
    mockScreen.report = onCode;
    return null;
  },
}));

async function reportFiveTimes(text: string) {
  await act(async () => [1, 2, 3].forEach(() => mockScreen.report(text)));
  await act(async () => [4, 5].forEach(() => mockScreen.report(text)));
}

test('field case 19: a code reported five times navigates once, and once more after Back', async () => {
  render(<ScanScreen />);
  await reportFiveTimes('A');
  expect(jest.mocked(router.push).mock.calls).toEqual([['/equipment/unit-A']]);

  act(() => void mockScreen.focus());
  await reportFiveTimes('A');
  expect(router.push).toHaveBeenCalledTimes(2);
});
