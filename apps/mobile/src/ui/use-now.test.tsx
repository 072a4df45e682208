import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { PlatformContext } from '../platform/platform';
import { useNow } from './use-now';

describe('useNow', () => {
  it('reads the clock when the app resumes', () => {
    const platform = { getNow: jest.fn(() => new Date('2027-01-09T10:00:00Z')) };
    const PlatformProvider = ({ children }) => <PlatformContext value={platform}>{children}</PlatformContext>;
    const { result } = renderHook(() => useNow(), { wrapper: PlatformProvider });
    platform.getNow.mockReturnValue(new Date('2027-01-09T18:00:00Z'));

    act(() => focusManager.setFocused(true));

    expect(result.current).toEqual(new Date('2027-01-09T18:00:00Z'));
  });
});
