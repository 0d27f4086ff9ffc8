import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { ResumeInterruptedPhoto } from '@/components/kit/photos/devicePhotos';
import { device } from '@/stores/device';
import { answerTo, ids, newPhone, showVisit } from './downloadedVisit';

let mockPath;
jest.mock('expo-router', () => ({
  router: { push: jest.fn(), setParams: jest.fn() },
  useLocalSearchParams: () => ({}),
  usePathname: () => mockPath,
  useFocusEffect: () => undefined,
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const mockTakePicture = jest.fn();
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera becomes ready once
      useEffect(() => onCameraReady(), []);
      return null;
    },
  };
});

// A "picture" here is a file that spells out its upright size, such as 3000x4000.
jest.mock('expo-image-manipulator', () => {
  const disk = jest.requireActual('expo-file-system');
  function manipulate(uri) {
    let size = new disk.File(uri).textSync().split('x').map(Number);
    async function saveAsync({ format }) {
      const saved = new disk.File(`${uri}.saved`);
      saved.write(`${format} ${size.join('x')}`);
      return saved;
    }
    const context = {
      release() {},
      resize({ width, height }) {
        size = [width, height];
        return context;
      },
      async renderAsync() {
        if (!size[1]) throw new Error('Could not load the image');
        return { width: size[0], height: size[1], saveAsync, release() {} };
      },
    };
    return context;
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

let phone;
const press = (name) => act(async () => fireEvent.press(screen.getByLabelText(name)));
const storedPhotos = () =>
  device()
    .view.all('photo')
    .map(({ values }) => String.fromCharCode(...phone.files.get(values.fileKey)));

function temporary(fileName, content, mimeType = 'image/jpeg') {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return { uri: file.uri, fileName, mimeType };
}

beforeEach(async () => {
  jest.clearAllMocks();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  mockPath = `/visits/${ids.visit}`;
  phone = newPhone();
  await phone.launch();
  await phone.receive();
  showVisit();
  await press('Next step');
});

test('a failed check opens the camera, and the shot is scaled, stored and captioned', async () => {
  const shot = temporary('shot.jpg', '3000x4000');
  mockTakePicture.mockResolvedValue(shot);
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Fail' })));
  await press('Add photo: Door seal');
  await press('Take photo');
  await screen.findByText('1 photo added');

  expect(storedPhotos()).toEqual(['jpeg 1200x1600']);
  expect(device().view.all('photo')).toMatchObject([
    { values: { ownerId: ids.visit, equipmentId: ids.unit, caption: 'Door seal' } },
  ]);
  expect(new File(shot.uri).exists).toBe(false);
});

test('a denied camera is explained, and the picker is offered', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockResolvedValue({ assets: [temporary('small.jpg', '800x600')] });
  await press('Add photo');
  await press('Open camera');
  expect(screen.getByText('Camera access is turned off')).toBeOnTheScreen();
  expect(screen.getByLabelText('Open Settings')).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getAllByLabelText('Choose photos').at(-1)));
  await screen.findByLabelText('Open photo 1');
  expect(storedPhotos()).toEqual(['jpeg 800x600']);
});

test('each bad file is refused with its cause, and blocks no other', async () => {
  const assets = [
    temporary('empty.jpg', ''),
    temporary('torn.jpg', 'noise'),
    temporary('huge.jpg', new Uint8Array(25 * 2 ** 20 + 1)),
    temporary('scan.tiff', 'noise', 'image/tiff'),
    temporary('good.jpg', '4000x3000'),
  ];
  launchImageLibraryAsync.mockResolvedValue({ assets });
  await press('Add photo');
  await press('Choose photos');
  await screen.findByText('1 photo added, 4 not added');
  expect(screen.getByText(/^empty.jpg/).props.children.split('\n')).toEqual([
    'empty.jpg is empty.',
    'torn.jpg is damaged and cannot be opened as a picture.',
    'huge.jpg is larger than the limit of 25 MB.',
    'scan.tiff is not a supported kind of picture. Use JPEG, PNG or WebP.',
  ]);
  expect(storedPhotos()).toEqual(['jpeg 1600x1200']);
});

test('field case 13: killed behind the picker, the same visit reopens with all of its work', async () => {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Air'), '-19'));
  launchImageLibraryAsync.mockReturnValue(new Promise(() => undefined));
  await press('Add photo');
  await press('Choose photos');

  // A killed app runs no clean-up, so nothing that unmounting writes may reach storage.
  phone.isFull = true;
  await screen.unmountAsync();
  phone.isFull = false;
  await phone.launch();
  mockPath = '/day';
  getPendingResultAsync.mockResolvedValue({ assets: [temporary('late.jpg', '1600x900')] });
  render(<ResumeInterruptedPhoto />);
  await act(async () => undefined);
  expect(router.push).toHaveBeenCalledWith(`/visits/${ids.visit}`);

  showVisit();
  await screen.findByLabelText('Open photo 1');
  expect(answerTo(ids.temperature)).toBe('-19');
  expect(storedPhotos()).toEqual(['jpeg 1600x900']);
});

test('a photo sheet that was closed does not reopen its visit at the next launch', async () => {
  await press('Add photo');
  await press('Close');
  await phone.launch();
  mockPath = '/day';
  render(<ResumeInterruptedPhoto />);
  await act(async () => undefined);
  expect(router.push).not.toHaveBeenCalled();
});
