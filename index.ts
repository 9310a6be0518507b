// First, because Hermes has no crypto.getRandomValues, from which ids are made.
import 'react-native-get-random-values';
import './global.css';
import { createElement, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/core/App';
import { Runtime } from './src/core/Runtime';
import { createNativeDevice } from './src/native/nativeDevice';
import { NotificationCenter } from './src/native/NotificationCenter';

const notificationCenter = new NotificationCenter();
notificationCenter.register();

// Outside React, because calls and Stay connected outlive Android's activity.
const runtime = new Runtime(createNativeDevice(notificationCenter));

function Root(): ReactElement {
  return createElement(App, { runtime });
}

AppRegistry.registerComponent(name, () => Root);
