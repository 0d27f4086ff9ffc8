import { fireEvent, screen } from '@testing-library/react-native';
import { UnitPhotos } from '@/components/kit/equipment/UnitPhotos';
import { getJson } from '@/lib/api/json';
import { queryClient } from '@/lib/api/queryClient';
import { renderInApp } from './support/renderInApp';
import { ids, newPhone } from './visit/downloadedVisit';

jest.mock('@/lib/api/json');
jest.mock('@/lib/device/useFileUri', () => ({ useFileUri: () => ({ uri: 'file:///photo.jpg' }) }));
jest.mock('expo-router', () => ({ usePathname: () => '/', useFocusEffect: () => undefined }));

afterEach(() => queryClient.clear());

test("a technician may remove their own photo of a unit, and is not offered the office's", async () => {
  await newPhone().launch();
  const photoBy = (createdBy) => ({
    id: createdBy,
    createdBy,
    ownerType: 'equipment',
    fileKey: 'a',
  });
  getJson.mockResolvedValue({ items: [photoBy('office'), photoBy(ids.member)], next: null });
  renderInApp(<UnitPhotos unitId={ids.unit} downloaded={false} />);

  fireEvent.press(await screen.findByLabelText('Open photo 1'));
  await screen.findByText('Photo 1 of 2');
  expect(screen.queryByLabelText('Remove photo')).toBeNull();
  fireEvent.press(screen.getByLabelText('Next photo'));
  expect(await screen.findByLabelText('Remove photo')).toBeOnTheScreen();
});
