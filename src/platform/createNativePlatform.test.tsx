import { render, screen } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';

import { createNativePlatform } from './createNativePlatform';

jest.mock('react-native-maps', () => ({ Marker: 'NativeMarker' }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('./native/googleTokenProvider', () => ({}));
jest.mock('./native/networkStatus', () => ({ createNetworkStatus: jest.fn() }));
jest.mock('./native/photoSource', () => ({}));

test('gives a marker its image as a child view on iOS and as a prop on Android', () => {
  const { Marker } = createNativePlatform('https://api.example').map;
  const image = { uri: 'marker.png' };

  render(<Marker testID="marker" coordinate={{ latitude: 46, longitude: 11 }} image={image} />);

  const sources = {
    prop: screen.getByTestId('marker').props.image,
    child: screen.UNSAFE_queryByType(Image)?.props.source,
  };
  expect(sources).toEqual({ android: { prop: image }, ios: { child: image } }[Platform.OS]);
});
