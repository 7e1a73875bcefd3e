import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component } from 'react';

import ErrorScreen from '../screens/error/ErrorScreen';
import RootNavigator from './RootNavigator';

/**
 * The error boundary of all screens. Progress lives in the providers above it and survives an error.
 * Recovery mounts a new navigator without initialState, so that it opens on the Map.
 */
export default class RecoverableNavigator extends Component {
  state = { hasError: false, initialState: this.props.initialState };

  static getDerivedStateFromError() {
    return { hasError: true, initialState: undefined };
  }

  componentDidCatch() {
    // An error in the first screen precedes the navigator's onReady.
    hideSplashScreen();
  }

  render() {
    if (this.state.hasError) {
      return <ErrorScreen onRecover={() => this.setState({ hasError: false })} />;
    }
    return <RootNavigator initialState={this.state.initialState} onReady={hideSplashScreen} />;
  }
}
