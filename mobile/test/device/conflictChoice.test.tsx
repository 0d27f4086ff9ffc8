import { fireEvent, render, screen } from '@testing-library/react-native';
import { ConflictChoice } from '@/components/kit/conflicts/ConflictChoice';

it('preselects nothing, marks the words that differ, and combines both texts', () => {
  const onPick = jest.fn();
  const [mine, server] = [{ text: 'Door seal is torn' }, { text: 'Door seal is worn' }];
  render(<ConflictChoice label="Finding" prose pick={null} {...{ mine, server, onPick }} />);
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(screen.getByText('torn')).toHaveStyle({ textDecorationLine: 'underline' });
  fireEvent.press(screen.getByText('Combine both'));
  expect(onPick).toHaveBeenCalledWith({ side: 'combined', text: `${mine.text}\n\n${server.text}` });
});
