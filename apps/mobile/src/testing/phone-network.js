// React Native's own XMLHttpRequest and FormData, over a stand-in for the native half. Import it before axios loads.
const { EventEmitter } = require('node:events');

const mockEvents = new EventEmitter().setMaxListeners(0);

/** `answer` gives a reply's JSON, or nothing for a request that cannot get through. */
const mockNetwork = { requests: [], answer: () => undefined };

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener(event, listener) {
      mockEvents.on(event, listener);
      return { remove: () => mockEvents.off(event, listener) };
    },
    abortRequest() {},
    async sendRequest(method, _name, url, headers, data, _type, _incremental, _timeout, onCreated) {
      const id = mockNetwork.requests.push({ method, url, headers, data });
      onCreated(id);
      const reply = await mockNetwork.answer({ method, url });
      if (reply) {
        mockEvents.emit('didReceiveNetworkResponse', [id, 200, { 'content-type': 'application/json' }, url]);
        mockEvents.emit('didReceiveNetworkData', [id, JSON.stringify(reply)]);
      }
      mockEvents.emit('didCompleteNetworkResponse', [id, reply ? '' : 'No connection', false]);
    },
  },
}));

globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
require('expo/src/winter/FormData').installFormDataPatch(FormData);

exports.network = mockNetwork;
