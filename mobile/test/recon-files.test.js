import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FilesPane } from '@/domain/files/FilesPane';
import { http } from '@/lib/api/client';
import { renderScreen } from './support/render';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LINK = 'https://payments.example/api/recon-files/file-1/download?signature=abc';
const LISTED = {
  id: 'file-1',
  branchId: null,
  from: '2026-03-01',
  to: '2026-03-31',
  format: 'csv',
  status: 'ready',
  url: null,
  unavailable: null,
  fileName: 'march.csv',
  sizeBytes: 2000,
  requestedByName: 'Kế toán',
  createdAt: '2026-04-01T02:00:00Z',
  expiresAt: '2026-04-02T02:00:00Z',
};

/** Shows the ready file, and presses Share once the server's record of it has become `now`. */
async function share(now) {
  let file = LISTED;
  http.defaults.adapter = async (config) => {
    const list = { items: config.url.endsWith('/recon-files') ? [file] : [], nextCursor: null };
    return { status: 200, data: config.url.endsWith(file.id) ? file : list, config };
  };
  renderScreen(() => <FilesPane onRequest={() => undefined} />);
  const button = await screen.findByText('Share');
  file = { ...LISTED, ...now };
  fireEvent.press(button);
}

beforeEach(() => jest.clearAllMocks());

test('check 9: on a phone, a ready file is fetched from its link and opens the share sheet', async () => {
  await share({ url: LINK });
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(File.downloadFileAsync).toHaveBeenCalledWith(LINK, expect.anything(), {});
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/shared/march.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('a file that expired after the list was loaded offers to be requested again', async () => {
  await share({ unavailable: 'expired' });
  expect(await screen.findByText('Request again')).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});
