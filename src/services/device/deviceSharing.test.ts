import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { deviceSharing } from './deviceSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

describe('deviceSharing', () => {
  it.each([
    ['iOS', '/cache/card.png'],
    ['Android', 'file:///cache/card.png'],
  ])('shares the capture of %s as a file URI', async (_, capturePath) => {
    jest.mocked(captureRef).mockResolvedValue(capturePath);

    await deviceSharing.shareView({ current: null });

    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/card.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });
});
