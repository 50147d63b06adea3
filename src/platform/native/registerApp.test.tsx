import NetInfo from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Text } from 'react-native';
import { registerApp } from './registerApp';

function launchApp(serverUrl) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  registerApp(config => <Text>{config.serverUrl}</Text>);
  const Root = registerComponent.mock.lastCall[1]();
  render(<Root serverUrl={serverUrl} />);
}

it('passes the server address of the build to the app', () => {
  launchApp('https://punnet.test');

  expect(screen.getByText('https://punnet.test')).toBeOnTheScreen();
});

it('points the reachability probe at that server', () => {
  launchApp('https://punnet.test');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://punnet.test/health');
});
