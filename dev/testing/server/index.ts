export { DatabaseProxy } from './DatabaseProxy';
export { outcomeOf } from './outcomeOf';
export { serverForEachTest, type ClockedServer } from './serverForEachTest';
export { stallWriter } from './stallWriter';
export { startTestServer } from './startTestServer';
export { bodyOf, TestCaller, TestMember, type Method } from './TestMember';
export { TEST_PASSWORD, type TestServer, type TestServerOptions } from './TestServer';
export { TestSocket } from './TestSocket';
export { until } from './until';
