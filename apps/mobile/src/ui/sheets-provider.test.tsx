import { act, render, renderHook, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Modal, Platform } from 'react-native';
import { Sheet } from './sheet';
import { SheetsProvider, useSheets } from './sheets-provider';

// The sheets render here without a navigator.
jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

beforeEach(() => useIsFocused.mockReturnValue(true));

describe('SheetsProvider', () => {
  it('shows a confirmation over an open sheet without a second iOS modal', () => {
    const OpenSheet = ({ children }) => (
      <SheetsProvider>
        <Sheet title="Lineup">{children}</Sheet>
      </SheetsProvider>
    );
    const { result } = renderHook(useSheets, { wrapper: OpenSheet });

    act(() => result.current.showConfirmation({ title: 'Leave?', message: '', confirmLabel: 'Leave' }));

    expect(screen.getByText('Leave?')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  });
});

describe('Sheet', () => {
  it('is hidden while another screen covers its own', () => {
    useIsFocused.mockReturnValue(false);

    render(<Sheet title="Lineup" />);

    expect(screen.queryByText('Lineup')).toBeNull();
  });
});
