import { App } from '../../src/core/App';
import { Runtime } from '../../src/core/Runtime';
import { createBrowserDevice } from './device/browserDevice';
import { mount } from './mount';

mount(<App runtime={new Runtime(createBrowserDevice())} />);
