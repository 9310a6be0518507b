import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

export function mount(app: ReactElement): void {
  AppRegistry.registerComponent('Porchlight', () => () => app);
  AppRegistry.runApplication('Porchlight', { rootTag: document.getElementById('root') });
}
