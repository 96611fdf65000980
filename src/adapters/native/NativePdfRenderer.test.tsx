import {fireEvent, renderAsync, screen} from '@testing-library/react-native';
import {Image, Linking} from 'react-native';
import {NativePdfRenderer} from './NativePdfRenderer';

// react-native-pdf publishes no mock, so its real JavaScript runs on stubs of its native parts.
jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {CacheDir: '/cache'}, unlink: jest.fn()},
}));
jest.mock(
  'react-native-pdf/fabric/RNPDFPdfNativeComponent',
  () => 'RNPDFPdfView',
);

const CALLBACKS = {
  onLoad: jest.fn(),
  onPageChange: jest.fn(),
  onError: jest.fn(),
};

async function renderNativeView() {
  jest.spyOn(Image, 'resolveAssetSource').mockImplementation(source => source);
  await renderAsync(
    <NativePdfRenderer
      fileUri="file:///documents/pdfs/1.pdf"
      initialPageNumber={3}
      zoom={1.5}
      {...CALLBACKS}
    />,
  );
  return screen.root.findByType('RNPDFPdfView');
}

async function emitNativeMessage(message) {
  fireEvent(await renderNativeView(), 'change', {nativeEvent: {message}});
}

it('passes the local path, page and zoom to the native view', async () => {
  const nativeView = await renderNativeView();

  expect(nativeView.props).toMatchObject({
    path: '/documents/pdfs/1.pdf',
    page: 3,
    scale: 1.5,
  });
});

it.each([
  ['loadComplete|42|595|842', 'onLoad', 42],
  ['pageChanged|7|42', 'onPageChange', 7],
  ['error|Password required', 'onError', expect.any(Error)],
])('reports the native message %s', async (message, callbackName, expected) => {
  await emitNativeMessage(message);

  expect(CALLBACKS[callbackName]).toHaveBeenCalledWith(expected);
});

it.each([
  ['https://gh.test/', 1],
  ['file:///data/1.pdf', 0],
])('opens the link %s only if it is a web link', async (url, expectedCount) => {
  await emitNativeMessage(`linkPressed|${url}`);

  expect(Linking.openURL).toHaveBeenCalledTimes(expectedCount);
});
