// First, because Hermes has no crypto.getRandomValues, from which ids are made.
import 'react-native-get-random-values';
import './global.css';
import { createElement, useEffect, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/core/App';
import { Runtime } from './src/core/Runtime';
import { createNativeDevice } from './src/native/nativeDevice';
import { NotificationCenter } from './src/native/NotificationCenter';

const notificationCenter = new NotificationCenter();
notificationCenter.register();
const device = createNativeDevice(notificationCenter);

// Outside React, because calls and Stay connected outlive Android's activity.
const runtime = new Runtime(device);

function Root(): ReactElement {
  // The root unmounts when Android destroys the activity, as on swiping the app away in a call.
  useEffect(() => () => device.calls.audio.restore(), []);
  return createElement(App, { runtime });
}

AppRegistry.registerComponent(name, () => Root);
