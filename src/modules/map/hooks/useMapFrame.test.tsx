import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useMapFrame } from './useMapFrame';

const NOTCH_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

function renderMapFrame() {
  const wrapper = ({ children }) => <SafeAreaInsetsContext value={NOTCH_INSETS}>{children}</SafeAreaInsetsContext>;
  return renderHook(useMapFrame, { wrapper }).result;
}

test('starts the map below the status bar on iOS only', () => {
  const frame = renderMapFrame();

  expect(frame.current.margins.marginTop).toBe({ ios: 59, android: 0 }[Platform.OS]);
});

test('ends the map at the top of the panel', () => {
  const frame = renderMapFrame();

  act(() => frame.current.handlePanelLayout({ nativeEvent: { layout: { height: 190 } } }));

  expect(frame.current.margins.marginBottom).toBe(190);
});
