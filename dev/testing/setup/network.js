// A phone has a global WebSocket, and Node 20 has none.
global.WebSocket = require('ws');
