import { Platform, Share } from 'react-native';
import { nativeSharing } from './sharing';

// Importing it requires its native module.
jest.mock('react-native-view-shot', () => ({}));

describe('nativeSharing', () => {
  it('passes the link in the field that the platform reads', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await nativeSharing.shareLink({ message: 'Run', url: 'https://streetball.example' });

    expect(share).toHaveBeenCalledWith(
      Platform.OS === 'ios'
        ? { message: 'Run', url: 'https://streetball.example' }
        : { message: 'Run https://streetball.example' },
    );
  });
});
