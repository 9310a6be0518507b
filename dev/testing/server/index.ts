export { serverForEachTest, type ClockedServer } from './serverForEachTest';
export { startTestServer } from './startTestServer';
export { bodyOf, TestCaller, TestMember, type Method } from './TestMember';
export { TEST_PASSWORD, type TestServer, type TestServerOptions } from './TestServer';
export { TestSocket } from './TestSocket';
