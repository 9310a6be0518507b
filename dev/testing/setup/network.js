// A phone has a global WebSocket, and Node 20 has none.
global.WebSocket = require('ws');

// This flag promises React that every update comes inside `act`. Here real sockets and timers
// update the screens whenever they like, so a test awaits what they bring with `findBy`.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
