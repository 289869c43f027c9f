import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { i18n } from '../i18n';
import ErrorBoundary from './ErrorBoundary';

test('reports a crash', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const onCrash = jest.fn();
  const Content = () => {
    throw new Error('render failed');
  };

  render(
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary onCrash={onCrash}>
        <Content />
      </ErrorBoundary>
    </I18nextProvider>,
  );

  expect(onCrash).toHaveBeenCalledTimes(1);
});

test('mounts a crashed tree again on Restart', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const renderContent = jest.fn(() => {
    throw new Error('render failed');
  });
  const Content = () => renderContent();
  render(
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </I18nextProvider>,
  );
  renderContent.mockReturnValue(<Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
